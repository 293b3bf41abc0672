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
export function getCurrentUv(snapshot, now) {
  const { value, basis } = resolveField(snapshot, 'uvNow', now);
  const uv = roundUv(value);
  const isStale = Boolean(snapshot) && Math.abs(getSnapshotAgeMs(snapshot, now)) > STALE_AGE_MS;
  const uvFactor =
    isStale && basis === 'reading' ? Math.min(getUvFactor(uv), UNKNOWN_UV_FACTOR) : getUvFactor(uv);
  return { uv, uvFactor, basis, isStale };
}

export function getCurrentWeather(snapshot, now) {
  return {
    cloudCover: resolveField(snapshot, 'cloudCover', now).value,
    tempC: resolveField(snapshot, 'tempC', now).value,
  };
}

/** Returns true when the snapshot is for the device's position and the device is not known to be near it. */
export function isSnapshotDistant({ snapshot, devicePosition }) {
  return (
    snapshot?.origin === 'device' &&
    (!devicePosition || getDistanceKm(snapshot, devicePosition) > MAX_SNAPSHOT_DISTANCE_KM)
  );
}

/** Returns how far the device's clock was ahead of the server's at the fetch, or 0 when that does not matter. */
export function getClockErrorMs(snapshot) {
  const errorMs = snapshot?.receivedAt ? getSnapshotAgeMs(snapshot, snapshot.receivedAt) : 0;
  return Math.abs(errorMs) > FRESH_AGE_MS ? errorMs : 0;
}

/** Returns true when the snapshot may describe another location or another time of day than the user's. */
export function isSnapshotUnreliable(state) {
  return isSnapshotDistant(state) || getClockErrorMs(state.snapshot) !== 0;
}

/** Returns the `{ uv, uvFactor }` for a timer that starts at `timestamp`. If the clocks disagree, the lower factor applies. */
export function getTimerUv(state, timestamp) {
  const { snapshot } = state;
  const { uv, uvFactor } = getCurrentUv(snapshot, timestamp);
  if (!isSnapshotUnreliable(state)) return { uv, uvFactor };
  const serverTimeFactor = getCurrentUv(snapshot, timestamp - getClockErrorMs(snapshot)).uvFactor;
  return { uv, uvFactor: Math.min(uvFactor, serverTimeFactor, UNKNOWN_UV_FACTOR) };
}
