import { formatTime, getClockFormat } from '../format.js';
import { DAY_MS } from '../time.js';
import { getUvBand } from '../uv/bands.js';
import { getCurrentUv, getSnapshotSeries, isSnapshotDistant } from '../uv/currentConditions.js';
import { buildEntries } from './entries.js';

// Longer than any reading stays usable.
const SEARCH_HORIZON_MS = 7 * DAY_MS;

/** Returns an entry for each result that `getCurrentUv` gives from `now` on. The last is unknown. */
function listUvChanges(snapshot, now) {
  const fetchedAt = snapshot && Date.parse(snapshot.fetchedAt);
  const checkpoints = snapshot
    ? [fetchedAt, ...getSnapshotSeries(snapshot).uvNow.flatMap(({ time }) => [time, time + 1])]
    : [];
  return buildEntries((timestamp) => getCurrentUv(snapshot, timestamp), {
    start: now,
    checkpoints: [...checkpoints, Math.max(now, ...checkpoints) + SEARCH_HORIZON_MS],
  });
}

/** `warning` is the one-word form of a `note` that must accompany the value even in the smallest layout. */
function describeReliability(state, { uv, basis, isStale }) {
  if (!state.profile) return { note: 'Tap to set up' };
  if (uv === null) return { note: 'Tap to refresh' };
  if (isStale) return { note: `Stale ${basis}`, warning: 'Stale' };
  if (isSnapshotDistant(state)) {
    return state.devicePosition
      ? { note: 'You’ve moved', warning: 'Moved' }
      : { note: 'Location is off', warning: 'Stale' };
  }
  if (basis === 'forecast') return { note: 'Forecast' };
  return { note: `Reading at ${formatTime(Date.parse(state.snapshot.fetchedAt), getClockFormat(state))}` };
}

/** `uv` and `bandId` are absent from an entry when the UV is unknown. */
export function buildUvEntries(state, now) {
  const snapshot = state.profile && state.snapshot;
  const locationName = snapshot
    ? (snapshot.locationName ?? state.preferences.city?.name ?? 'Your location')
    : 'Noonring';
  return listUvChanges(snapshot, now).map(({ startsAt, ...currentUv }) => {
    const band = getUvBand(currentUv.uv);
    return {
      startsAt,
      ...(band && { uv: currentUv.uv, bandId: band.id }),
      label: band?.label ?? 'Unknown',
      locationName,
      ...describeReliability(state, currentUv),
    };
  });
}
