const CELLS_PER_DEGREE = 20;

/** Returns the centre of the 0.05° cell that contains `{ lat, lon }`. Only centres leave this process. */
export function getCellCenter({ lat, lon }) {
  return {
    lat: Math.round(lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    lon: Math.round(lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  };
}

/** Returns an integer cache key that is unique for coordinates with at most 2 decimals. */
export function getCoordinatesKey({ lat, lon }) {
  return Math.round(lat * 100) * 100_000 + Math.round(lon * 100);
}
