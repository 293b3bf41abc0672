import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildNotificationSchedule,
  diffNotificationSchedule,
  formatTime,
  getReminderBlocker,
  isInQuietHours,
} from '@noonring/core';
import { buildProfile, buildSnapshot, createDailyUvCurve } from '../support/records.js';
import { buildState, createScenario, parseLocalTime, toMinute, toTimestamp } from './scenario.js';

function listSchedule(state, now) {
  return buildNotificationSchedule(state, now).map(({ id, fireAt }) => `${id} ${formatTime(fireAt, '24h')}`);
}

test('a running timer has a prompt, a reminder and one repeat', () => {
  const scenario = createScenario();
  scenario.applySunscreen(0);
  assert.deepEqual(listSchedule(scenario.state, toTimestamp(0)), [
    'prompt 12:10',
    'reminder 12:20',
    'reminder-repeat 12:50',
  ]);
  scenario.addEvent(71, 'exposureConfirmed');
  assert.deepEqual(listSchedule(scenario.state, toTimestamp(71)), ['prompt 12:50', 'reminder 12:20']);
  scenario.addEvent(72, 'paused');
  assert.deepEqual(listSchedule(scenario.state, toTimestamp(72)), []);
});

for (const [timeOfDay, expectedIds] of [
  ['20:59', ['prompt', 'reminder']],
  ['21:00', ['prompt']],
  ['00:30', []],
  ['06:59', []],
  ['07:00', ['reminder', 'reminder-repeat']],
]) {
  test(`with quiet hours 21:00–07:00, a reminder due at ${timeOfDay} is ${expectedIds.includes('reminder') ? 'delivered' : 'dropped'}`, () => {
    const scenario = createScenario({ snapshot: null });
    const appliedMinute = toMinute(parseLocalTime(timeOfDay)) - 102;
    scenario.applySunscreen(appliedMinute, { activity: 'everyday' });
    assert.deepEqual(
      buildNotificationSchedule(scenario.state, toTimestamp(appliedMinute)).map(({ id }) => id),
      expectedIds,
    );
  });
}

test('quiet hours may lie within a day, and equal times turn them off', () => {
  const isQuiet = (quietStart, quietEnd) => isInQuietHours({ quietStart, quietEnd }, parseLocalTime('13:00'));
  assert.deepEqual(
    [isQuiet('13:00', '15:00'), isQuiet('11:00', '13:00'), isQuiet('13:00', '13:00')],
    [true, false, false],
  );
});

test('the blocker names why a reminder will not arrive', () => {
  const getBlocker = (overrides, time = '12:00') =>
    getReminderBlocker(buildState(overrides), parseLocalTime(time));
  assert.deepEqual(
    [
      getBlocker({}),
      getBlocker({}, '22:00'),
      getBlocker({ notificationPermission: 'denied' }),
      getBlocker({ profile: buildProfile({ remindersOn: false }) }),
    ],
    [null, 'quietHours', 'permission', 'disabled'],
  );
});

const DAWN = parseLocalTime('06:00');
const snapshot = buildSnapshot({ uv: createDailyUvCurve(10), fetchedAt: DAWN });

test('a UV alert is scheduled for the first moment at the threshold, today and tomorrow', () => {
  assert.deepEqual(listSchedule(buildState({ snapshot }), DAWN), [
    'uv-alert-2026-06-15 9:43',
    'uv-alert-2026-06-16 9:43',
  ]);
  assert.deepEqual(
    listSchedule(buildState({ snapshot, profile: buildProfile({ uvAlertThreshold: 11 }) }), DAWN),
    [],
  );
  assert.deepEqual(
    listSchedule(buildState({ snapshot, profile: buildProfile({ uvAlertsOn: false }) }), DAWN),
    [],
  );
});

test('a UV alert waits for the end of quiet hours only if UV is still high then', () => {
  const getFirstAlert = (quietEnd) =>
    listSchedule(buildState({ snapshot, profile: buildProfile({ quietEnd }) }), DAWN)[0];
  assert.deepEqual(
    [getFirstAlert('11:30'), getFirstAlert('18:00')],
    ['uv-alert-2026-06-15 11:30', undefined],
  );
});

test('a fired UV alert blocks another that day, even after alerts were switched off and on', () => {
  const { nextLog } = diffNotificationSchedule(
    buildNotificationSchedule(buildState({ snapshot }), DAWN),
    {},
    DAWN,
  );
  const noon = parseLocalTime('12:00');
  const notificationLog = diffNotificationSchedule([], nextLog, noon).nextLog;
  const state = buildState({ snapshot, notificationLog, profile: buildProfile({ uvAlertThreshold: 10 }) });
  assert.deepEqual(
    buildNotificationSchedule(state, noon).map(({ id }) => id),
    ['uv-alert-2026-06-16'],
  );
});

test('a delivered reminder is neither sent again nor cancelled until it is answered', () => {
  const item = { id: 'prompt', fireAt: toTimestamp(0) };
  const log = { prompt: item.fireAt };
  assert.deepEqual(diffNotificationSchedule([item], log, toTimestamp(0.5)), {
    pendingItems: [],
    cancelledIds: [],
    nextLog: log,
  });
  assert.deepEqual(diffNotificationSchedule([], log, toTimestamp(0.5)).cancelledIds, ['prompt']);
});

test('an unscheduled item is sent if it has just come due and dropped if it is older', () => {
  const item = { id: 'prompt', fireAt: toTimestamp(0) };
  assert.deepEqual(
    [0.5, 2].map((minute) => diffNotificationSchedule([item], {}, toTimestamp(minute)).pendingItems),
    [[item], []],
  );
});
