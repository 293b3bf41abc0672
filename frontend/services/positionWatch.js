import { Accuracy, watchPositionAsync } from 'expo-location';

const WATCH_OPTIONS = { accuracy: Accuracy.Low, distanceInterval: 1000, mayShowUserSettingsDialog: false };

/** Returns a function that stops the watch. */
export function startPositionWatch(listener) {
  // The watch is refused while location services are off. The next refresh reports that to the user.
  const subscription = watchPositionAsync(WATCH_OPTIONS, listener).catch(() => null);
  return async () => (await subscription)?.remove();
}
