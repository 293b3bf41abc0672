import { AppState } from 'react-native';

/** Both systems discard a trigger that has passed by the time it reaches them. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Returns whether `fireAt` is too close for a system trigger, so that the notification must be posted at once. */
export function isDue(fireAt, now) {
  return fireAt - now < MIN_TRIGGER_DELAY_MS;
}

export function addForegroundListener(listener) {
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
}
