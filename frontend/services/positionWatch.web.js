// expo-location tags web positions with the browser's watch id instead of its own, which drops them when the two differ.
export function startPositionWatch(listener) {
  const watchId = navigator.geolocation.watchPosition(listener);
  return () => navigator.geolocation.clearWatch(watchId);
}
