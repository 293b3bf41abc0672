import { getDistanceKm } from '../coordinates.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';
import { getUvFactor, UNKNOWN_UV_FACTOR } from '../timer.js';
import { roundUv } from './bands.js';
import { interpolateSeries } from './series.js';

export const FRESH_AGE_MS = 30 * MINUTE_MS;
const STALE_AGE_MS = 3 * HOUR_MS;
// `fetchedAt` is the server's time, which may be slightly ahead of the device's.
const CLOCK_SKEW_MS = 5 * MINUTE_MS;
const MAX_SNAPSHOT_DISTANCE_KM = 10;

const seriesBySnapshot = new WeakMap();

function toSeries(rows = [], field) {
  return rows
    .filter((row) => row[field] != null)
    .map((row) => ({ time: Date.parse(row.time), value: row[field] }));
}

/** Returns the snapshot's hourly rows as series, keyed by the name of the matching current-value field. */
export function getSnapshotSeries(snapshot) {
  if (!seriesBySnapshot.has(snapshot)) {
    seriesBySnapshot.set(snapshot, {
      uvNow: toSeries(snapshot.hourlyUv, 'uv'),
      cloudCover: toSeries(snapshot.hourlyWeather, 'cloudCover'),
      tempC: toSeries(snapshot.hourlyWeather, 'tempC'),
    });
  }
  return seriesBySnapshot.get(snapshot);
}

export function getSnapshotAgeMs(snapshot, now) {
  return snapshot.fetchedAt ? now - Date.parse(snapshot.fetchedAt) : 0;
}

function resolveField(snapshot, field, now) {
  if (!snapshot) return { value: null, basis: 'unknown' };
  const ageMs = getSnapshotAgeMs(snapshot, now);
  const reading = { value: snapshot[field] ?? null, basis: 'reading' };
  if (ageMs >= -CLOCK_SKEW_MS && ageMs <= FRESH_AGE_MS) return reading;
  const forecastValue = interpolateSeries(getSnapshotSeries(snapshot)[field], now);
  if (forecastValue !== null) return { value: forecastValue, basis: 'forecast' };
  return Math.abs(ageMs) <= DAY_MS ? reading : { value: null, basis: 'unknown' };
}

/**
 * Returns the best estimate at `now`: `uv` (rounded, null when unknown), the timer's `uvFactor`,
 * `basis` (reading, forecast or unknown) and `isStale`.
 */
export function getCurrentUv(snapshot, now, { isDistant = false } = {}) {
  const { value, basis } = resolveField(snapshot, 'uvNow', now);
  const uv = roundUv(value);
  const isStale = Boolean(snapshot) && Math.abs(getSnapshotAgeMs(snapshot, now)) > STALE_AGE_MS;
  const isUnreliable = isDistant || (isStale && basis === 'reading');
  const uvFactor = isUnreliable ? Math.min(getUvFactor(uv), UNKNOWN_UV_FACTOR) : getUvFactor(uv);
  return { uv, uvFactor, basis, isStale };
}

export function getCurrentWeather(snapshot, now) {
  return {
    cloudCover: resolveField(snapshot, 'cloudCover', now).value,
    tempC: resolveField(snapshot, 'tempC', now).value,
  };
}

/** Returns true when the snapshot was fetched for the device's position and the device has since left it. */
export function isSnapshotDistant({ snapshot, devicePosition }) {
  return (
    snapshot?.origin === 'device' &&
    Boolean(devicePosition) &&
    getDistanceKm(snapshot, devicePosition) > MAX_SNAPSHOT_DISTANCE_KM
  );
}

/** Returns the `{ uv, uvFactor }` for a timer that starts at `timestamp`. */
export function getTimerUv(state, timestamp) {
  const { uv, uvFactor } = getCurrentUv(state.snapshot, timestamp, { isDistant: isSnapshotDistant(state) });
  return { uv, uvFactor };
}
