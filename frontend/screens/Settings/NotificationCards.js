import { getUvBand, UV_ALERT_THRESHOLD_RANGE } from '@noonring/core';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { QuietHoursRows } from '../../components/QuietHoursRows';
import { ReminderNotice } from '../../components/ReminderNotice';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useActions, useAppState } from '../../stores/hooks';
import { radii, useTheme } from '../../styles/theme';

function ThresholdStepper({ value, onChange }) {
  const theme = useTheme();
  const { min, max } = UV_ALERT_THRESHOLD_RANGE;
  return (
    <View style={[styles.stepper, { backgroundColor: theme.subtle }]}>
      <IconButton
        label="Lower the alert level"
        icon="remove"
        disabled={value === min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.stepperValue}>
        {value}
      </Text>
      <IconButton
        label="Raise the alert level"
        icon="add"
        disabled={value === max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

export function NotificationCards() {
  const { updateProfile, sendTestReminder } = useActions();
  const profile = useAppState((state) => state.profile);
  const isGranted = useAppState(({ notificationPermission }) => notificationPermission === 'granted');
  const getFieldProps = (name) => ({
    value: profile[name],
    onChange: (value) => updateProfile({ [name]: value }),
  });

  function handleTest() {
    sendTestReminder().then(
      () => showToast('A test reminder will arrive in 5 seconds'),
      () => showToast('The test reminder couldn’t be scheduled'),
    );
  }

  return (
    <>
      <Card title="Notifications">
        <ReminderNotice />
        <SwitchRow
          icon="notifications-outline"
          label="Reapply reminders"
          description="Includes “Still outside?”"
          {...getFieldProps('remindersOn')}
        />
        <SwitchRow
          icon="sunny-outline"
          label="UV alerts"
          description="At most one a day"
          {...getFieldProps('uvAlertsOn')}
        />
        {profile.uvAlertsOn && (
          <ListRow
            icon="speedometer-outline"
            label="Alert from UV"
            description={getUvBand(profile.uvAlertThreshold).label}
          >
            <ThresholdStepper {...getFieldProps('uvAlertThreshold')} />
          </ListRow>
        )}
        {isGranted && (
          <ListRow icon="paper-plane-outline" label="Send a test reminder" onPress={handleTest} />
        )}
      </Card>
      <Card title="Quiet hours">
        <QuietHoursRows start={getFieldProps('quietStart')} end={getFieldProps('quietEnd')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill },
  stepperValue: { minWidth: 26 },
});
