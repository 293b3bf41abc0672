import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CitySearch } from '../../components/CitySearch';
import { DeviceLocationButton } from '../../components/DeviceLocationButton';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { useActions, useAppState } from '../../stores/hooks';
import { ringColors } from '../../styles/palette';
import { useLayout } from '../../styles/useLayout';
import { StepFrame } from './StepFrame';

function RingIllustration({ icon, ...props }) {
  if (useLayout().isShort) return null;
  return (
    <View style={styles.illustration}>
      <ProgressRing size={168} {...props}>
        <Icon name={icon} size={64} />
      </ProgressRing>
    </View>
  );
}

export function LocationStep({ frameProps, onDone }) {
  const { selectCity } = useActions();
  // Null until the user asks for the city search or refuses the permission.
  const [searchReason, setSearchReason] = useState(null);

  function handleSelect(city) {
    selectCity(city);
    onDone();
  }

  if (searchReason) {
    return (
      <StepFrame
        {...frameProps}
        onBack={() => setSearchReason(null)}
        title="Which city are you in?"
        message={`${searchReason === 'denied' ? 'Location is off, and that’s fine. ' : ''}Pick a city to get its UV.`}
        footer={<Button label="Not now" variant="navy" onPress={onDone} />}
      >
        <CitySearch autoFocus onSelect={handleSelect} />
      </StepFrame>
    );
  }

  return (
    <StepFrame
      {...frameProps}
      illustration={<RingIllustration icon="navigate" percent={78} color={ringColors.green} />}
      title="See the UV where you are"
      message="UV changes with where you are, and it sets how long your timer runs."
      footer={
        <>
          <DeviceLocationButton
            variant="navy"
            onGranted={onDone}
            onDenied={() => setSearchReason('denied')}
          />
          <Button label="Choose a city instead" variant="white" onPress={() => setSearchReason('chosen')} />
        </>
      }
    >
      <Card>
        <ListRow
          icon="sunny-outline"
          label="Only for the forecast"
          description="No ads, no analytics and no tracking."
        />
        <ListRow
          icon="locate-outline"
          label="Rounded to about 1 km"
          description="Your exact position never leaves this device."
        />
        <ListRow
          icon="lock-closed-outline"
          label="Never tied to you"
          description="It isn’t saved on our server or to your account."
        />
      </Card>
    </StepFrame>
  );
}

export function NotificationsStep({ frameProps, onDone }) {
  const { requestNotificationPermission } = useActions();
  const isAvailable = useAppState(({ notificationPermission }) => notificationPermission !== 'unavailable');
  const needsOpenTab = useAppState(({ deliveryLimit }) => deliveryLimit === 'openTab');
  return (
    <StepFrame
      {...frameProps}
      illustration={<RingIllustration icon="notifications" percent={14} color={ringColors.amber} />}
      title="Get a nudge in time"
      message="Reapply straight from the notification, without opening the app."
      footer={
        <>
          {isAvailable && (
            <Button
              label="Turn on reminders"
              icon="notifications-outline"
              variant="navy"
              onPress={() => requestNotificationPermission().then(onDone)}
            />
          )}
          <Button label={isAvailable ? 'Not now' : 'Continue'} variant="white" onPress={onDone} />
        </>
      }
    >
      <Card>
        <ListRow
          icon="help-circle-outline"
          label="Still outside?"
          description="A check 10 minutes before your timer ends."
        />
        <ListRow icon="refresh-outline" label="Time to reapply" description="When your sunscreen runs out." />
        <ListRow icon="sunny-outline" label="UV alert" description="At most once a day, when UV gets high." />
      </Card>
      <Text variant="caption" tone="textSecondary">
        {needsOpenTab && 'In a browser, reminders arrive only while a Noonring tab is open.'}
        {!isAvailable &&
          'This browser can’t show notifications. The timer still works while Noonring is open.'}
      </Text>
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: 16, paddingBottom: 28 },
});
