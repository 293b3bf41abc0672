// Builds the fields of events that depend on app state. The caller adds `id` and `timestamp`.
import { listSunscreens, hasFeature } from '../tier.js';
import { DAY_MS, getDeviceUtcOffset, HOUR_MS } from '../time.js';
import { calculateDuration } from '../timer.js';
import { getSnapshotSeries, getTimerUv, isSnapshotUnreliable } from '../uv/currentConditions.js';
import { getForecastDays } from '../uv/forecastDays.js';

const MAX_BACKDATE_MS = 2 * HOUR_MS;

function buildObservation(state, timestamp) {
  const uvSeries = state.snapshot ? getSnapshotSeries(state.snapshot).uvNow : [];
  return {
    ...getTimerUv(state, timestamp),
    sunset: isSnapshotUnreliable(state)
      ? null
      : (getForecastDays(state.snapshot, timestamp)?.today.sunset ?? null),
    utcOffsetMinutes: getDeviceUtcOffset(timestamp),
    forecast: uvSeries.filter(({ time }) => time > timestamp - HOUR_MS && time <= timestamp + DAY_MS),
  };
}

/** `sunscreen` needs `id`, `name`, `spf` and `waterResistance`; the event keeps its own copy of them. */
export function buildAppliedEvent(state, { sunscreen, activity, source, recordedAt }, timestamp) {
  const { id: sunscreenId, name: sunscreenName, spf, waterResistance } = sunscreen;
  const fields = {
    sunscreenId,
    sunscreenName,
    spf,
    waterResistance,
    activity,
    ...buildObservation(state, timestamp),
  };
  const durationMin = calculateDuration({ ...fields, skinType: state.profile.skinType });
  return { type: 'applied', ...fields, durationMin, source, recordedAt: recordedAt ?? timestamp };
}

export function buildUvChangedEvent(state, timestamp) {
  const observation = buildObservation(state, timestamp);
  const uvFactor = hasFeature(state, 'liveUv', timestamp) ? observation.uvFactor : null;
  return { type: 'uvChanged', ...observation, uvFactor };
}

/** `kind` is swim, sweat or towel. */
export function buildWetEvent(state, kind, timestamp) {
  if (kind === 'towel') return { type: 'towelDried' };
  return {
    type: 'waterExposed',
    kind,
    skinType: state.profile.skinType,
    uvFactor: getTimerUv(state, timestamp).uvFactor,
  };
}

/**
 * Returns the `{ sunscreen, activity }` that repeats `application`: the saved sunscreen with its latest
 * edits, or the Application's copy if it was deleted. Without an Application it returns the first usable
 * sunscreen and its default activity, or null.
 */
export function getRepeatSelection(state, application, now) {
  const sunscreens = listSunscreens(state, now);
  if (!application) {
    const sunscreen = sunscreens.find(({ isReadOnly }) => !isReadOnly);
    return sunscreen ? { sunscreen, activity: sunscreen.defaultActivity } : null;
  }
  const { sunscreenId: id, sunscreenName: name, spf, waterResistance, activity } = application;
  return {
    sunscreen: sunscreens.find((saved) => saved.id === id) ?? { id, name, spf, waterResistance },
    activity,
  };
}

/** Returns the earliest time to which a new Application can be dated. */
export function getEarliestApplicationTime(status, now) {
  return Math.max(now - MAX_BACKDATE_MS, status ? status.applications.at(-1).appliedAt + 1 : 0);
}
