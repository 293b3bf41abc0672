import { MINUTE_MS } from './time.js';
import { calculateDuration } from './timer.js';
import { getTimerUv, isSnapshotUnreliable } from './uv/currentConditions.js';
import { getForecastDays } from './uv/forecastDays.js';

export const APPLICATION_VOLUME_ML = 35;
export const APPLICATION_LEAD_MIN = 15;

/**
 * Returns the applications (`{ time, uv, durationMin }`) that cover the remaining peak hours of the
 * leading day, or null without a reliable forecast. `protectedUntil` is the expiry of a running timer, if any.
 */
export function buildDayPlan(state, { sunscreen, activity, protectedUntil = 0 }, now) {
  const days = getForecastDays(state.snapshot, now);
  if (!days?.[days.leadingDay].hasForecast || isSnapshotUnreliable(state)) return null;

  const { peakHours } = days[days.leadingDay];
  const applications = [];
  let time = peakHours && Math.max(now, protectedUntil, peakHours.start - APPLICATION_LEAD_MIN * MINUTE_MS);
  while (peakHours && time < peakHours.end) {
    const timerUv = getTimerUv(state, time);
    const durationMin = calculateDuration({
      ...sunscreen,
      activity,
      skinType: state.profile.skinType,
      ...timerUv,
    });
    applications.push({ time, uv: timerUv.uv, durationMin });
    time += durationMin * MINUTE_MS;
  }
  return {
    day: days.leadingDay,
    peakHours,
    applications,
    volumeMl: applications.length * APPLICATION_VOLUME_ML,
  };
}
