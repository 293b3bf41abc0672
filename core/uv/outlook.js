import { PROTECTION_UV } from './bands.js';
import { getCurrentUv, isSnapshotUnreliable } from './currentConditions.js';
import { getForecastDays } from './forecastDays.js';

/** Returns the UV at `now` if advice may rest on it, and otherwise null. */
export function getReliableUv(state, now) {
  const { uv, basis, isStale } = getCurrentUv(state.snapshot, now);
  return (isStale && basis === 'reading') || isSnapshotUnreliable(state) ? null : uv;
}

/**
 * Answers "do I need sunscreen now?". Returns a `kind` and, where one applies, the `time` at which the
 * answer changes with the location's `utcOffsetMinutes`. Only reliable data yields a negative answer.
 */
export function getSunOutlook(state, now) {
  const uv = getReliableUv(state, now);
  if (uv === null) return { kind: 'unknown' };

  const { today, tomorrow, isAfterSunset } = getForecastDays(state.snapshot, now);
  const { peakHours, utcOffsetMinutes } = today;
  const isPeakAhead = peakHours !== null && now < peakHours.end;
  if (uv >= PROTECTION_UV || (isPeakAhead && now >= peakHours.start)) {
    return isPeakAhead
      ? { kind: 'neededUntil', time: peakHours.end, utcOffsetMinutes }
      : { kind: 'neededNow' };
  }
  if (isPeakAhead) return { kind: 'neededLater', time: peakHours.start, utcOffsetMinutes };
  if (isAfterSunset) {
    return tomorrow.peakHours
      ? {
          kind: 'neededTomorrow',
          time: tomorrow.peakHours.start,
          utcOffsetMinutes: tomorrow.utcOffsetMinutes,
        }
      : { kind: 'night' };
  }
  if (!today.hasForecast) return { kind: 'lowNow' };
  return { kind: peakHours ? 'lowForRestOfDay' : 'lowAllDay' };
}
