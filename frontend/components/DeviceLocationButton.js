import { useState } from 'react';
import { useActions } from '../stores/hooks';
import { Button } from './Button';

/** Requests the location permission and reports the answer through `onGranted` or `onDenied`. */
export function DeviceLocationButton({ onGranted, onDenied, ...props }) {
  const { followDeviceLocation } = useActions();
  const [isBusy, setIsBusy] = useState(false);

  async function handlePress() {
    setIsBusy(true);
    const permission = await followDeviceLocation();
    setIsBusy(false);
    if (permission === 'granted') onGranted();
    else onDenied();
  }

  return (
    <Button
      label="Use my location"
      icon="navigate-outline"
      isBusy={isBusy}
      onPress={handlePress}
      {...props}
    />
  );
}
