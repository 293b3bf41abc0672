import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { detectClockRollback, getRingDisplay, listSessions } from '@noonring/core';
import { buildSnapshot, createDailyUvCurve } from '../support/records.js';
import { createScenario, toMinute, toTimestamp } from './scenario.js';

const SUNSET_MINUTE = 603;

let scenario;
beforeEach(() => {
  scenario = createScenario();
  scenario.applySunscreen(0);
});

function getTotals(minute) {
  const { state, endReason, endedAt, minutesProtected, minutesUnprotected } = scenario.getStatus(minute);
  return [endReason ? `${endReason} at ${toMinute(endedAt)}` : state, minutesProtected, minutesUnprotected];
}

function getRing(minute) {
  const { level, minutesLeft } = getRingDisplay(scenario.getStatus(minute));
  return `${level} ${minutesLeft}`;
}

test('minutes left round up, and exactly 30% and 10% are amber', () => {
  assert.deepEqual([0, 55.9, 56, 72, 73, 79.99, 80, 140].map(getRing), [
    'green 80',
    'green 25',
    'amber 24',
    'amber 8',
    'red 7',
    'red 1',
    'expired 0',
    'empty 0',
  ]);
});

test('with no answer the session ends 60 minutes after expiry and counts no unprotected time', () => {
  assert.deepEqual(getTotals(139), ['expired', 80, 59]);
  assert.deepEqual(getTotals(200), ['noReply at 140', 80, 0]);
});

test('a late Reapply counts the time since expiry', () => {
  scenario.applySunscreen(100);
  assert.deepEqual(getTotals(110), ['active', 90, 20]);
});

test('after Yes the next prompt is due 30 minutes after the later of expiry and the answer', () => {
  scenario.addEvent(72, 'exposureConfirmed');
  assert.equal(toMinute(scenario.getStatus(72).timer.promptAt), 110);
  scenario.addEvent(115, 'exposureConfirmed');
  assert.equal(toMinute(scenario.getStatus(115).timer.promptAt), 145);
  assert.deepEqual(getTotals(300), ['noReply at 205', 80, 65]);
});

test('a pause freezes the ring and counts toward neither total', () => {
  scenario.addEvent(30, 'paused');
  assert.equal(getRing(50), 'paused 50');
  scenario.addEvent(50, 'resumed');
  assert.deepEqual([getRing(60), getTotals(60)], ['green 40', ['active', 40, 0]]);
  assert.equal(toMinute(scenario.getStatus(60).timer.promptAt), 90);
});

test('resuming never passes 120 minutes from the application', () => {
  scenario.addEvent(30, 'paused');
  assert.deepEqual(
    [119, 120].map((minute) => scenario.getStatus(minute).timer.canResume),
    [true, false],
  );
  scenario.addEvent(115, 'resumed');
  assert.equal(getRing(115), 'red 5');
  assert.equal(scenario.getStatus(115).timer.isPromptDue, false);
});

test('resuming after the 120 minutes is unprotected from that moment', () => {
  scenario.addEvent(30, 'paused');
  scenario.addEvent(200, 'resumed');
  assert.deepEqual(getTotals(210), ['expired', 30, 10]);
});

test('a pause after expiry still reads Not protected', () => {
  scenario.addEvent(90, 'paused');
  assert.equal(getRingDisplay(scenario.getStatus(300)).label, 'Not protected');
  assert.deepEqual(getTotals(300), ['paused', 80, 10]);
});

test('a session ends 3 hours after sunset, also after a refresh past midnight', () => {
  scenario.addEvent(30, 'paused');
  scenario.refreshUv(SUNSET_MINUTE + 178, 0);
  assert.deepEqual(getTotals(2000), [`sunset at ${SUNSET_MINUTE + 180}`, 30, 0]);
});

test('with no known sunset a session ends 12 hours after its latest application', () => {
  scenario.state.snapshot = null;
  scenario.applySunscreen(10);
  scenario.addEvent(30, 'paused');
  assert.deepEqual(getTotals(2000), ['timeLimit at 730', 30, 0]);
});

test('an application after the end starts a new session, and other late events are ignored', () => {
  scenario.addEvent(30, 'ended');
  scenario.addEvent(35, 'paused');
  scenario.applySunscreen(40);
  assert.deepEqual(
    listSessions(scenario.state, toTimestamp(50)).map(({ state }) => state),
    ['ended', 'active'],
  );
});

test('reverting an event restores the previous status exactly', () => {
  const expected = scenario.getStatus(60);
  const actions = [
    (minute) => scenario.applySunscreen(minute),
    (minute) => scenario.recordWetSkin(minute, 'towel'),
    (minute) => scenario.addEvent(minute, 'ended'),
  ];
  actions.forEach((recordAction, index) => {
    scenario.addEvent(10.1 + index, { type: 'reverted', targetEventId: recordAction(10 + index) });
    assert.deepEqual(scenario.getStatus(60), expected);
  });
});

test('a backdated application that has already run out keeps the session open and counts as Yes', () => {
  scenario = createScenario();
  scenario.applySunscreen(0, { recordedMinute: 120, waterResistance: 0 });
  assert.deepEqual(getTotals(120), ['expired', 20, 100]);
  assert.equal(toMinute(scenario.getStatus(120).timer.promptAt), 150);
});

test('towelling off still expires an application that is later dated before it', () => {
  scenario.recordWetSkin(50, 'towel');
  scenario.applySunscreen(40, { recordedMinute: 55 });
  assert.equal(getRing(55), 'expired 0');
});

test('an application dated before End session reopens that session', () => {
  scenario.addEvent(50, 'ended');
  scenario.applySunscreen(40, { recordedMinute: 55 });
  assert.equal(getRing(55), 'green 65');
});

test('uvMax includes forecast hours spent outside and excludes paused ones', () => {
  scenario = createScenario({ snapshot: buildSnapshot({ uv: createDailyUvCurve(12) }) });
  scenario.applySunscreen(-120, { activity: 'everyday' });
  scenario.addEvent(-60, 'paused');
  const { uvMax, applications } = scenario.getStatus(180);
  assert.deepEqual([applications[0].uvAtApply, uvMax], [5, 7]);
});

test('uvMax is null when the UV was never known', () => {
  scenario = createScenario({ snapshot: null });
  scenario.applySunscreen(0);
  assert.equal(scenario.getStatus(30).uvMax, null);
});

test('a clock up to a minute behind holds the timer, and one further behind expires it', () => {
  scenario.state.lastObservedAt = toTimestamp(30);
  assert.deepEqual([29, 28.9, -30].map(getRing), ['green 50', 'expired 0', 'expired 0']);
  assert.equal(scenario.getStatus(-30).timer.lastChange.cause, 'clock');
});

test('a recorded rollback lasts, and a Reapply on the new clock is the latest application', () => {
  const rollbackEvent = detectClockRollback(
    { ...scenario.state, lastObservedAt: toTimestamp(30) },
    toTimestamp(-30),
  );
  scenario.state.events.push(rollbackEvent);
  assert.equal(getRing(10), 'expired 0');
  scenario.applySunscreen(-25, { waterResistance: 40 });
  assert.deepEqual([-25, 15].map(getRing), ['green 40', 'expired 0']);
});

test('a rollback does not revive a session that had ended', () => {
  scenario.state.lastObservedAt = toTimestamp(150);
  assert.equal(getRing(30), 'empty 0');
  assert.equal(detectClockRollback(scenario.state, toTimestamp(141)), null);
});

test('an earlier pause does not freeze an application that is later dated before it', () => {
  scenario.addEvent(20, 'paused');
  scenario.applySunscreen(15, { recordedMinute: 105 });
  assert.equal(getRing(105), 'expired 0');
});

test('a swim limits a backdated application by that application’s own label', () => {
  scenario.recordWetSkin(40, 'swim');
  scenario.applySunscreen(30, { recordedMinute: 75, activity: 'everyday', waterResistance: 0 });
  assert.equal(toMinute(scenario.getStatus(75).timer.expiresAt), 60);
});

test('the sunset of a distant snapshot does not end a session', () => {
  scenario = createScenario({ devicePosition: { lat: 25.77, lon: -80.19 } });
  scenario.applySunscreen(SUNSET_MINUTE + 170);
  assert.equal(scenario.getStatus(SUNSET_MINUTE + 190).state, 'active');
});

test('a refresh for another location takes its sunset, unless that would end the session at once', () => {
  const observeSunset = (minute, sunsetMinute) => {
    scenario.refreshUv(minute, 4);
    scenario.state.events.at(-1).sunset = toTimestamp(sunsetMinute);
    return toMinute(scenario.getStatus(minute).timer.automaticEndAt);
  };
  scenario.addEvent(5, 'paused');
  assert.equal(observeSunset(10, -300), SUNSET_MINUTE + 180);
  assert.equal(observeSunset(SUNSET_MINUTE + 60, 900), 1080);
});

test('correcting a clock that was far ahead leaves earlier sessions where they were', () => {
  scenario.applySunscreen(30 * 24 * 60);
  const sessions = listSessions(scenario.state, toTimestamp(500));
  assert.deepEqual(
    sessions.map(({ state, startedAt }) => [state, Math.round(toMinute(startedAt))]),
    [
      ['ended', 0],
      ['expired', 500],
    ],
  );
});
