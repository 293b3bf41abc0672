import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ACTIVITIES,
  buildCommandEvent,
  buildTimeline,
  buildWatchContext,
  DAY_MS,
  getRingDisplay,
  getSessionStatus,
  isInQuietHours,
  MINUTE_MS,
  parseWatchCommands,
  toIsoString,
} from '@noonring/core';
import fc from 'fast-check';
import { createFakeWatch, findEntry } from '../fakes/watch.js';
import {
  buildProfile,
  buildSnapshot,
  buildSunscreen,
  buildUuid,
  createDailyUvCurve,
  PLUS_ENTITLEMENT,
  START_TIME,
} from '../support/records.js';
import { TIMER_STATES } from '../support/timelineStates.js';
import { buildState, createScenario, parseLocalTime, toTimestamp } from './scenario.js';

function syncWatch({ state, now }, watch = createFakeWatch()) {
  watch.receiveContext(JSON.stringify(buildWatchContext(state, buildTimeline(state, now), [])), now);
  return watch;
}

function syncIdleWatch(overrides, now = START_TIME) {
  return syncWatch({ state: buildState({ entitlement: PLUS_ENTITLEMENT, ...overrides }), now });
}

function describeScreen(watch, time) {
  const { label, caption, actions } = watch.getTimerEntry(time);
  return [label, caption, ...actions.map(({ title }) => title)].join(' | ');
}

test('each state has its own text and buttons', () => {
  const screens = Object.entries(TIMER_STATES).map(([name, testCase]) => [
    name,
    describeScreen(syncWatch(testCase), testCase.now),
  ]);
  assert.deepEqual(Object.fromEntries(screens), {
    setup: 'Noonring | Set up on your iPhone',
    locked: 'Noonring Plus | Subscribe on your iPhone',
    idle: 'Not protected | Daily SPF 30 | Start',
    green: 'Protected | Reapply at | Reapply | I’m inside',
    amber: 'Running low | Reapply at | Reapply | I’m inside',
    red: 'Almost out | Reapply at | Reapply | I’m inside',
    expired: 'Not protected | Ran out at | Reapply | I’m inside',
    paused: 'Paused | You’re inside | Reapply | Back outside',
    pausedPastLimit: 'Paused | Reapply to go out | Reapply',
    pausedAfterExpiry: 'Not protected | Reapply to go out | Reapply | Back outside',
  });
  assert.equal(
    describeScreen(syncIdleWatch({ sunscreens: [] }), START_TIME),
    'Not protected | Add a sunscreen on your iPhone',
  );
});

test('a Reapply away from the phone shows the ring that the phone will derive', () => {
  const parameters = fc.record({
    peakUv: fc.integer({ min: 0, max: 14 }),
    skinType: fc.integer({ min: 1, max: 6 }),
    defaultActivity: fc.constantFrom(...ACTIVITIES),
    waterResistance: fc.constantFrom(0, 40, 80),
    delayMs: fc.nat(DAY_MS - 1),
  });
  const property = fc.property(fc.noBias(parameters), ({ peakUv, skinType, delayMs, ...sunscreen }) => {
    const state = buildState({
      entitlement: PLUS_ENTITLEMENT,
      profile: buildProfile({ skinType }),
      sunscreens: [buildSunscreen(sunscreen)],
      snapshot: buildSnapshot({ uv: createDailyUvCurve(peakUv) }),
    });
    const { durationEntries } = syncWatch({ state, now: START_TIME }).getContext().offlinePlan;
    const boundaries = durationEntries.slice(1).flatMap(({ startsAt }) => [startsAt - 1, startsAt]);

    for (const tappedAt of [
      START_TIME + delayMs,
      ...boundaries.filter((time) => time < START_TIME + DAY_MS),
    ]) {
      const watch = syncWatch({ state, now: START_TIME });
      const event = buildCommandEvent(state, watch.tapButton('reapply', tappedAt), tappedAt + DAY_MS);
      assert.equal(watch.getTimerEntry(tappedAt).minutesLeft, event.durationMin);
      for (let time = tappedAt; time < tappedAt + 200 * MINUTE_MS; time += 2.5 * MINUTE_MS) {
        const ring = getRingDisplay(getSessionStatus({ events: [event] }, time));
        const entry = watch.getTimerEntry(time);
        assert.deepEqual([entry.level, entry.minutesLeft], [ring.level, ring.minutesLeft]);
      }
    }
  });
  fc.assert(property, { seed: 7, numRuns: 30 });
});

test('over a day after the last contact, a Reapply assumes extreme UV', () => {
  const watch = syncIdleWatch();
  const tapTimes = [START_TIME + DAY_MS - 1, START_TIME + DAY_MS, START_TIME + 30 * DAY_MS];
  const durations = tapTimes.map((time) => {
    watch.tapButton('reapply', time);
    return watch.getTimerEntry(time).minutesLeft;
  });
  assert.deepEqual(durations, [120, 78, 78]);
});

test('a countdown on the watch ends with the session, 3 hours after sunset', () => {
  const watch = syncIdleWatch();
  watch.tapButton('reapply', parseLocalTime('23:30'));
  assert.equal(watch.getTimerEntry(parseLocalTime('00:02', 1)).label, 'Protected');
  assert.equal(watch.getTimerEntry(parseLocalTime('00:03', 1)).label, 'Not protected');
});

test('a countdown on the watch locks when the subscription lapses', () => {
  const watch = syncIdleWatch({
    entitlement: { ...PLUS_ENTITLEMENT, expiresAt: toIsoString(toTimestamp(30)) },
  });
  watch.tapButton('reapply', toTimestamp(10));
  assert.equal(watch.getTimerEntry(toTimestamp(29)).level, 'green');
  assert.equal(describeScreen(watch, toTimestamp(30)), 'Noonring Plus | Subscribe on your iPhone');
});

test('away from the phone, "I’m inside" pauses and "Back outside" claims no protection', () => {
  const watch = syncWatch(TIMER_STATES.green);
  watch.tapButton('pause', toTimestamp(20));
  assert.equal(describeScreen(watch, toTimestamp(21)), 'Paused | You’re inside | Reapply | Back outside');
  assert.equal(watch.getReminderTime(toTimestamp(21)), null);
  watch.tapButton('confirm', toTimestamp(30));
  assert.equal(describeScreen(watch, toTimestamp(31)), 'Paused | Resumes near your iPhone | Reapply');

  const expiredWatch = syncWatch(TIMER_STATES.expired);
  expiredWatch.tapButton('pause', toTimestamp(90));
  assert.equal(expiredWatch.getTimerEntry(toTimestamp(91)).label, 'Not protected');
});

test('a pending Reapply does not override a later event on the phone', () => {
  const scenario = createScenario({ entitlement: PLUS_ENTITLEMENT });
  scenario.applySunscreen(0);
  const watch = syncWatch({ state: scenario.state, now: START_TIME });
  watch.tapButton('reapply', toTimestamp(10));
  scenario.recordWetSkin(20, 'towel');
  syncWatch({ state: scenario.state, now: toTimestamp(20) }, watch);
  assert.equal(watch.getTimerEntry(toTimestamp(21)).label, 'Not protected');
});

test('the watch’s reminder respects quiet hours and the reminder switch', () => {
  const getReminderTime = (timeOfDay, overrides) => {
    const watch = syncIdleWatch({ notificationPermission: 'denied', profile: buildProfile(overrides) });
    watch.tapButton('reapply', parseLocalTime(timeOfDay));
    return watch.getReminderTime(parseLocalTime(timeOfDay));
  };
  assert.equal(getReminderTime('18:59'), parseLocalTime('20:59'));
  assert.equal(getReminderTime('19:00'), null);
  assert.equal(getReminderTime('12:00', { remindersOn: false }), null);
});

test('the reminder entries agree with quiet hours for a week, across changes of daylight saving time', () => {
  const ranges = ['21:00-07:00', '13:00-13:01', '08:00-08:00', '00:30-01:30', '01:30-06:00', '01:10-01:40'];
  for (const now of ['2026-03-27T12:00:30Z', '2026-10-23T12:00:30Z'].map(Date.parse)) {
    for (const [quietStart, quietEnd] of ranges.map((range) => range.split('-'))) {
      const profile = buildProfile({ quietStart, quietEnd });
      const { entries } = syncIdleWatch({ profile }, now).getContext().offlinePlan.reminder;
      for (let time = now; time < now + 6.99 * DAY_MS; time += 10 * MINUTE_MS) {
        const message = `${quietStart}-${quietEnd} at ${toIsoString(time)}`;
        assert.equal(findEntry(entries, time).isAllowed, !isInQuietHours(profile, time), message);
      }
      assert.equal(entries.at(-1).isAllowed, false);
    }
  }
});

test('parseWatchCommands sorts valid commands and skips anything else', () => {
  const [earlier, later] = [1, 2].map((number) => ({
    id: buildUuid(number),
    type: 'reapply',
    timestamp: toTimestamp(number),
    ownerId: 'guest',
  }));
  const commands = [later, null, { ...earlier, type: 'end' }, { ...earlier, timestamp: 'noon' }, earlier];
  assert.deepEqual(parseWatchCommands(JSON.stringify({ commands })), [
    { ...earlier, source: 'watch' },
    { ...later, source: 'watch' },
  ]);
  for (const json of [undefined, '', '{', 'null', '{"commands":1}'])
    assert.deepEqual(parseWatchCommands(json), []);
});
