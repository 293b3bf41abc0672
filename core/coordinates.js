const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Rounds to 2 decimals (about 1 km), the only precision that leaves the device. */
export function roundCoordinates({ lat, lon }) {
  // Adding 0 converts -0 to 0.
  return { lat: Math.round(lat * 100) / 100 + 0, lon: Math.round(lon * 100) / 100 + 0 };
}

/** Returns the great-circle distance between two `{ lat, lon }` points. */
export function getDistanceKm(origin, destination) {
  const haversine =
    Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      Math.sin(((destination.lon - origin.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
