import {
  buildAppliedEvent,
  buildUvChangedEvent,
  buildWetEvent,
  FREE_ENTITLEMENT,
  getSessionStatus,
  MINUTE_MS,
} from '@noonring/core';
import { buildProfile, buildSnapshot, buildSunscreen, LISBON, START_TIME } from '../support/records.js';

process.env.TZ = 'Europe/Lisbon';

export function toTimestamp(minute) {
  return START_TIME + Math.round(minute * MINUTE_MS);
}

export function toMinute(timestamp) {
  return (timestamp - START_TIME) / MINUTE_MS;
}

/** Returns the timestamp of "HH:mm" in Lisbon on 15 June 2026, or `dayOffset` days later. */
export function parseLocalTime(timeOfDay, dayOffset = 0) {
  return Date.parse(`2026-06-${15 + dayOffset}T${timeOfDay}:00+01:00`);
}

export function buildState(overrides) {
  return {
    ownerId: 'guest',
    profile: buildProfile(),
    sunscreens: [buildSunscreen()],
    activeSunscreenId: null,
    entitlement: FREE_ENTITLEMENT,
    events: [],
    archivedEventIds: [],
    lastObservedAt: null,
    snapshot: buildSnapshot(),
    devicePosition: LISBON,
    preferences: { clockFormat: '24h' },
    notificationPermission: 'granted',
    notificationLog: {},
    ...overrides,
  };
}

/** Builds a session log in minutes from START_TIME. With the defaults, an application runs for 80 minutes. */
export function createScenario(overrides) {
  const state = buildState(overrides);
  const getStatus = (minute) => getSessionStatus(state, toTimestamp(minute));

  function addEvent(minute, fields) {
    const id = `event-${String(state.events.length).padStart(3, '0')}`;
    state.events.push({
      id,
      timestamp: toTimestamp(minute),
      ...(typeof fields === 'string' ? { type: fields } : fields),
    });
    return id;
  }

  return {
    state,
    getStatus,
    addEvent,
    applySunscreen(minute, { activity = 'pool', recordedMinute = minute, ...sunscreen } = {}) {
      const parameters = {
        sunscreen: buildSunscreen(sunscreen),
        activity,
        source: 'app',
        recordedAt: toTimestamp(recordedMinute),
      };
      return addEvent(minute, buildAppliedEvent(state, parameters, toTimestamp(minute)));
    },
    refreshUv(minute, uv) {
      state.snapshot = uv === null ? null : buildSnapshot({ uv, fetchedAt: toTimestamp(minute) });
      return addEvent(minute, buildUvChangedEvent(state, toTimestamp(minute)));
    },
    recordWetSkin: (minute, kind) => addEvent(minute, buildWetEvent(state, kind, toTimestamp(minute))),
  };
}
