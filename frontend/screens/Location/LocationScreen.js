import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CitySearch } from '../../components/CitySearch';
import { DeviceLocationButton } from '../../components/DeviceLocationButton';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useActions, useAppState } from '../../stores/hooks';
import { selectHasLocation, selectIsFollowingDevice, selectLocationName } from '../../stores/selectors';

const DENIED_NOTICE =
  Platform.OS === 'web'
    ? { message: 'Location is blocked. Allow it in your browser’s site settings, or search for a city.' }
    : {
        message: 'Location is off for Noonring. Turn it on, or search for a city.',
        action: { label: 'Open settings', onPress: () => Linking.openSettings() },
      };

export function LocationScreen({ navigation }) {
  const { selectCity } = useActions();
  const isFollowingDevice = useAppState(selectIsFollowingDevice);
  const hasLocation = useAppState(selectHasLocation);
  const locationName = useAppState(selectLocationName);
  const [wasDenied, setWasDenied] = useState(false);
  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  function handleSelect(city) {
    selectCity(city);
    closeScreen();
  }

  return (
    <StackScreen title="Location">
      <CitySearch onSelect={handleSelect} />
      {hasLocation && (
        <Card>
          <ListRow
            icon="checkmark-circle-outline"
            label={locationName}
            description={isFollowingDevice ? 'Following this device' : 'Your chosen city'}
          />
        </Card>
      )}
      {!isFollowingDevice && (
        <DeviceLocationButton variant="outline" onGranted={closeScreen} onDenied={() => setWasDenied(true)} />
      )}
      {wasDenied && !isFollowingDevice && <Banner icon="location-outline" {...DENIED_NOTICE} />}
      <Text variant="caption" tone="textSecondary">
        Your position is rounded to about 1 km and used only to fetch the UV.
      </Text>
    </StackScreen>
  );
}
