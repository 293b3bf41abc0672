import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildTimeline,
  DAY_MS,
  getCurrentUv,
  getRingDisplay,
  getSessionStatus,
  HOUR_MS,
  MINUTE_MS,
  toIsoString,
} from '@noonring/core';
import fc from 'fast-check';
import { findEntry } from '../fakes/watch.js';
import { buildSnapshot, createDailyUvCurve, PLUS_ENTITLEMENT, START_TIME } from '../support/records.js';
import { TIMER_STATES, UV_STATES } from '../support/timelineStates.js';
import { buildState, createScenario, parseLocalTime, toMinute, toTimestamp } from './scenario.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };

function listLevels({ state, now }) {
  return buildTimeline(state, now).timerEntries.map(({ startsAt, level, minutesLeft }) => [
    toMinute(startsAt),
    level,
    minutesLeft,
  ]);
}

/** Returns `times`, and the moments on both sides of each change in `entries`. */
function listProbeTimes(entries, times) {
  return [...times, ...entries.slice(1).flatMap(({ startsAt }) => [startsAt - 1, startsAt])];
}

test('a snapshot from Monday noon gives the stale forecast at 19:00 and unknown on Thursday', () => {
  const fetchedAt = parseLocalTime('12:00');
  const snapshot = buildSnapshot({ uv: createDailyUvCurve(9, 13), fetchedAt });
  const { uvEntries } = buildTimeline(buildState({ snapshot }), fetchedAt);
  const getUvAt = (...localTime) => {
    const { uv, label, note, warning } = findEntry(uvEntries, parseLocalTime(...localTime));
    return [uv, label, note, warning];
  };
  assert.deepEqual(getUvAt('12:00'), [7, 'High', 'Reading at 12:00', undefined]);
  assert.deepEqual(getUvAt('14:00'), [9, 'Very high', 'Forecast', undefined]);
  assert.deepEqual(getUvAt('19:00'), [2, 'Low', 'Stale forecast', 'Stale']);
  assert.deepEqual(getUvAt('12:00', 3), [undefined, 'Unknown', 'Tap to refresh', undefined]);
});

test('a reading without a forecast is stale after 3 hours and unknown after 24', () => {
  const { uvEntries } = buildTimeline(buildState({ snapshot: buildSnapshot({ hourlyUv: [] }) }), START_TIME);
  assert.deepEqual(
    uvEntries.map(({ startsAt, uv, note }) => [startsAt - START_TIME, uv, note]),
    [
      [0, 4, 'Reading at 11:00'],
      [3 * HOUR_MS + 1, 4, 'Stale reading'],
      [DAY_MS + 1, undefined, 'Tap to refresh'],
    ],
  );
});

test('every UV value carries a warning once the device has left the location', () => {
  const { uvEntries } = buildTimeline(UV_STATES.moved.state, START_TIME);
  assert.deepEqual(
    uvEntries.map(({ warning }) => warning),
    ['Moved', 'Moved', 'Stale', undefined],
  );
});

test('the UV entries agree with getCurrentUv at every moment, across gaps and clock skew', () => {
  const hourlyValues = fc.array(fc.option(fc.integer({ min: 0, max: 130 })), {
    minLength: 49,
    maxLength: 49,
  });
  const offsets = fc.array(fc.nat(4 * DAY_MS), { minLength: 30, maxLength: 30 });
  const ages = fc.integer({ min: -2 * DAY_MS, max: 3 * DAY_MS });
  const property = fc.property(hourlyValues, ages, offsets, (values, ageMs, offsetsMs) => {
    const snapshot = buildSnapshot();
    snapshot.hourlyUv.forEach((row, index) => (row.uv = values[index] && values[index] / 10));
    const now = START_TIME + ageMs;
    const { uvEntries } = buildTimeline(buildState({ snapshot }), now);
    for (const time of listProbeTimes(
      uvEntries,
      offsetsMs.map((offsetMs) => now + offsetMs),
    )) {
      const { uv, isStale } = getCurrentUv(snapshot, time);
      const entry = findEntry(uvEntries, time);
      assert.deepEqual([entry.uv ?? null, entry.warning === 'Stale'], [uv, uv !== null && isStale]);
    }
    assert.equal(uvEntries.at(-1).uv, undefined);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the ring passes through amber and red to "Not protected", then the session ends', () => {
  assert.deepEqual(listLevels(TIMER_STATES.green), [
    [10, 'green', 70],
    [56, 'amber', 24],
    [73, 'red', 7],
    [80, 'expired', 0],
    [140, 'empty', 0],
  ]);
});

test('a paused timer drops its minutes once it can no longer resume', () => {
  assert.deepEqual(listLevels(TIMER_STATES.paused), [
    [40, 'paused', 50],
    [120, 'paused', 0],
    [toMinute(parseLocalTime('00:03', 1)), 'empty', 0],
  ]);
});

test('the timer widget and the watch lock when the subscription lapses, and the UV widget does not', () => {
  const entitlement = { ...PLUS_ENTITLEMENT, expiresAt: toIsoString(toTimestamp(60.5)) };
  const state = { ...TIMER_STATES.green.state, entitlement };
  assert.deepEqual(listLevels({ state, now: toTimestamp(10) }), [
    [10, 'green', 70],
    [56, 'amber', 24],
    [60.5, 'locked', 0],
  ]);
  const { timerEntries, watchEntries, uvEntries } = buildTimeline(state, toTimestamp(60.75));
  assert.deepEqual(
    [...timerEntries, ...watchEntries].map(({ level }) => level),
    ['locked', 'locked'],
  );
  assert.equal(uvEntries[0].uv, 4);
});

test('a clock rollback that is not yet recorded does not let the timer run again', () => {
  const state = { ...TIMER_STATES.green.state, lastObservedAt: toTimestamp(30) };
  const { timerEntries } = buildTimeline(state, toTimestamp(-20));
  assert.deepEqual(
    timerEntries.map(({ level }) => level),
    ['expired', 'empty'],
  );
});

test('without a profile the timeline holds no location, UV or session', () => {
  const timeline = buildTimeline({ ...TIMER_STATES.green.state, profile: null }, toTimestamp(10));
  assert.doesNotMatch(JSON.stringify(timeline), /Lisbon|"uv"|Reapply/);
  assert.equal(timeline.timerEntries[0].state, 'setup');
});

test('the timer entries agree with the ring at every moment, for any session', () => {
  const types = ['apply', 'refresh', 'swim', 'towel', 'paused', 'resumed', 'exposureConfirmed', 'ended'];
  const step = fc.record({
    type: fc.constantFrom(...types),
    delayMs: fc.nat(30 * MINUTE_MS),
    uv: fc.nat(12),
  });
  const offsets = fc.array(fc.nat(4 * HOUR_MS), { minLength: 20, maxLength: 20 });
  const property = fc.property(fc.array(step, { maxLength: 6 }), offsets, (steps, [idleMs, ...offsetsMs]) => {
    const scenario = createScenario({ entitlement: PLUS_ENTITLEMENT });
    scenario.applySunscreen(0);
    let minute = 0;
    for (const { type, delayMs, uv } of steps) {
      minute += delayMs / MINUTE_MS;
      if (type === 'apply') scenario.applySunscreen(minute, { activity: 'hike' });
      else if (type === 'refresh') scenario.refreshUv(minute, uv);
      else if (type === 'swim' || type === 'towel') scenario.recordWetSkin(minute, type);
      else scenario.addEvent(minute, type);
    }
    const now = toTimestamp(minute) + (idleMs % (20 * MINUTE_MS));
    const { timerEntries } = buildTimeline(scenario.state, now);
    for (const time of listProbeTimes(timerEntries, [now, ...offsetsMs.map((offsetMs) => now + offsetMs)])) {
      const ring = getRingDisplay(getSessionStatus(scenario.state, time));
      const entry = findEntry(timerEntries, time);
      assert.deepEqual([entry.level, entry.label], [ring.level, ring.label]);
      const elapsedMin = Math.floor((time - entry.startsAt) / MINUTE_MS);
      if (entry.state === 'active') assert.equal(entry.minutesLeft - elapsedMin, ring.minutesLeft);
    }
    assert.equal(timerEntries.at(-1).state, 'idle');
    assert.ok(timerEntries.length <= 5);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
