// One `{ state, now }` for each thing that a widget or the watch can show.
import { buildState, createScenario, toTimestamp } from '../core/scenario.js';
import { buildSnapshot, PLUS_ENTITLEMENT } from './records.js';

function buildCase(minute, overrides) {
  return { state: buildState({ entitlement: PLUS_ENTITLEMENT, ...overrides }), now: toTimestamp(minute) };
}

/** The timer runs from minute 0 to minute 80. */
function buildSessionCase(minute, pausedMinute) {
  const scenario = createScenario({ entitlement: PLUS_ENTITLEMENT });
  scenario.applySunscreen(0);
  if (pausedMinute) scenario.addEvent(pausedMinute, 'paused');
  return { state: scenario.state, now: toTimestamp(minute) };
}

export const UV_STATES = {
  setup: buildCase(0, { profile: null }),
  unknown: buildCase(0, { snapshot: null }),
  zero: buildCase(0, { snapshot: buildSnapshot({ uv: 0 }) }),
  extreme: buildCase(0, { snapshot: buildSnapshot({ uv: 12 }) }),
  forecast: buildCase(60),
  stale: buildCase(240),
  moved: buildCase(0, { devicePosition: { lat: 41.15, lon: -8.61 } }),
};

export const TIMER_STATES = {
  setup: buildCase(0, { profile: null }),
  locked: { state: buildState(), now: toTimestamp(0) },
  idle: buildCase(0),
  green: buildSessionCase(10),
  amber: buildSessionCase(60),
  red: buildSessionCase(75),
  expired: buildSessionCase(85),
  paused: buildSessionCase(40, 30),
  pausedPastLimit: buildSessionCase(125, 30),
  pausedAfterExpiry: buildSessionCase(95, 90),
};
