import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { startPositionWatch } from './positionWatch';

const POSITION_TIMEOUT_MS = 10_000;

function toCoordinates({ coords }) {
  return { lat: coords.latitude, lon: coords.longitude };
}

/** expo-location has no timeout on phones. Without `maximumAge`, browsers return a cached position of any age. */
function getPosition() {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    getCurrentPositionAsync({ accuracy: Accuracy.Low, maximumAge: 0, mayShowUserSettingsDialog: false })
      .then(toCoordinates)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Permissions are granted, denied or undetermined. */
export function createLocation() {
  return {
    getPermission: async () => (await getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
    getPosition,
    watchPosition: (listener) => startPositionWatch((position) => listener(toCoordinates(position))),
  };
}
