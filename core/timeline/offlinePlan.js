// The outcome of a Reapply at any future moment, computed in advance for a watch that is away from the phone.
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { getReminderBlocker } from '../notifications/reminders.js';
import { MAX_UV } from '../schemas/snapshot.js';
import { buildAppliedEvent } from '../session/events.js';
import { getSessionStatus } from '../session/status.js';
import { DAY_MS, floorToStep, getDeviceUtcOffset, HOUR_MS, MINUTE_MS } from '../time.js';
import { calculateDuration } from '../timer.js';
import { buildEntries } from './entries.js';
import { buildSessionEntries, IDLE_FIELDS, restrictToFeature } from './timerEntries.js';

const DURATION_HORIZON_MS = DAY_MS;
const REMINDER_HORIZON_DAYS = 7;

/** Returns `state` with a log that holds only an Application of `selection` at `timestamp`. */
function simulateApplication(state, selection, timestamp, overrides) {
  const event = { id: 'applied', timestamp, ...buildAppliedEvent(state, selection, timestamp), ...overrides };
  return { ...state, events: [event], lastObservedAt: null };
}

/** Past the horizon the phone may hold a newer forecast, so the duration is that of the highest UV. */
function buildDurationEntries(state, selection, { uvEntries, builtAt }) {
  const horizon = builtAt + DURATION_HORIZON_MS;
  const shortestDurationMin = calculateDuration({
    ...selection.sunscreen,
    activity: selection.activity,
    skinType: state.profile.skinType,
    uv: MAX_UV,
  });
  return uvEntries
    .filter(({ startsAt }) => startsAt < horizon)
    .map(({ startsAt }) => ({
      startsAt,
      durationMin: buildAppliedEvent(state, selection, startsAt).durationMin,
    }))
    .concat({ startsAt: horizon, durationMin: shortestDurationMin })
    .filter(({ durationMin }, index, entries) => durationMin !== entries[index - 1]?.durationMin);
}

/** Returns the entries of a timer of `durationMin`, with times relative to the tap. */
function buildCountdown(state, selection, durationMin, now) {
  const appliedState = simulateApplication(state, selection, now, { durationMin, sunset: null });
  const entries = buildSessionEntries(appliedState, now).map((entry) => ({
    ...entry,
    startsAt: entry.startsAt - now,
    expiresAt: entry.expiresAt && entry.expiresAt - now,
  }));
  return { durationMin, entries };
}

/** Returns an idle entry for the moment after each known sunset at which even a paused session ends. */
function listSessionEndEntries(state, selection) {
  const { dailyForecasts = [], sunset } = state.snapshot ?? {};
  const sunsets = dailyForecasts.length > 0 ? dailyForecasts.map((day) => day.sunset) : [sunset];
  return sunsets.filter(Boolean).map((sunsetText) => {
    const timestamp = Date.parse(sunsetText);
    const { events } = simulateApplication(state, selection, timestamp, { sunset: timestamp });
    const pausedEvent = { id: 'paused', type: 'paused', timestamp };
    const { timer } = getSessionStatus({ events: [...events, pausedEvent] }, timestamp);
    return { startsAt: timer.automaticEndAt, ...IDLE_FIELDS };
  });
}

/** A change of daylight saving time can skip a boundary of quiet hours, or repeat it an hour later. */
function listQuietHourCheckpoints(profile, start, end) {
  const boundaries = [profile.quietStart, profile.quietEnd].flatMap((timeOfDay) => {
    const [hours, minutes] = timeOfDay.split(':').map(Number);
    return Array.from({ length: REMINDER_HORIZON_DAYS + 1 }, (_, dayIndex) =>
      set(addDays(start, dayIndex), { hours, minutes }).getTime(),
    );
  });
  const offsetEntries = buildEntries((timestamp) => ({ offset: getDeviceUtcOffset(timestamp) }), {
    start,
    checkpoints: [end],
    stepMs: MINUTE_MS,
  });
  return [
    ...boundaries.flatMap((time) => [time, time + HOUR_MS]),
    ...offsetEntries.flatMap(({ startsAt }) => [startsAt - MINUTE_MS, startsAt]),
  ];
}

/** Returns when a reminder may fire. Past the horizon quiet hours are unknown, so none may. */
export function buildReminderEntries(profile, now) {
  const start = floorToStep(now, MINUTE_MS);
  const horizon = start + REMINDER_HORIZON_DAYS * DAY_MS;
  const checkpoints = listQuietHourCheckpoints(profile, start, horizon);
  // The watch checks its own notification permission.
  const getFields = (fireAt) => ({
    isAllowed: getReminderBlocker({ profile, notificationPermission: 'granted' }, fireAt) === null,
  });
  return buildEntries(getFields, { start, checkpoints, stepMs: MINUTE_MS })
    .filter(({ startsAt }) => startsAt < horizon)
    .concat({ startsAt: horizon, isAllowed: false });
}

/**
 * Returns `durationEntries`, which give the duration for the time of the tap, a countdown for each of those
 * durations, and `cutoffEntries`, which end any countdown that began before them.
 */
export function buildReapplyPlan(state, selection, timeline) {
  const now = timeline.builtAt;
  const durationEntries = buildDurationEntries(state, selection, timeline);
  const durations = new Set(durationEntries.map(({ durationMin }) => durationMin));
  return {
    durationEntries,
    countdowns: [...durations].map((durationMin) => buildCountdown(state, selection, durationMin, now)),
    cutoffEntries: restrictToFeature(listSessionEndEntries(state, selection), state, 'watch', now),
  };
}
