import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FREE_ENTITLEMENT } from '@noonring/core';
import { buildSnapshot, PLUS_ENTITLEMENT } from '../support/records.js';
import { createScenario, toMinute } from './scenario.js';

function startTimer(uv, options, entitlement = PLUS_ENTITLEMENT) {
  const scenario = createScenario({ entitlement, snapshot: buildSnapshot({ uv }) });
  scenario.applySunscreen(0, { activity: 'everyday', ...options });
  return { ...scenario, getExpiryMinute: (minute) => toMinute(scenario.getStatus(minute).timer.expiresAt) };
}

test('rising UV scales the remainder and the duration for a subscriber', () => {
  const scenario = startTimer(4);
  scenario.refreshUv(40, 9);
  const { minutesLeft, durationMin, lastChange } = scenario.getStatus(40).timer;
  assert.deepEqual([minutesLeft, durationMin, lastChange], [60, 90, { cause: 'uv', uv: 9, deltaMin: -20 }]);
});

test('a free user keeps the duration, and the refresh still raises uvMax', () => {
  const scenario = startTimer(4, {}, FREE_ENTITLEMENT);
  scenario.refreshUv(40, 9);
  assert.deepEqual([scenario.getExpiryMinute(41), scenario.getStatus(41).uvMax], [120, 9]);
});

test('falling UV never moves the expiry past 120 minutes from the application', () => {
  const scenario = startTimer(11);
  scenario.addEvent(1, 'paused');
  scenario.addEvent(31, 'resumed');
  scenario.refreshUv(32, 1);
  assert.equal(scenario.getExpiryMinute(32), 120);
});

test('unknown UV shortens a timer but never extends one', () => {
  const expiryMinutes = [4, 11].map((uv) => {
    const scenario = startTimer(uv);
    scenario.refreshUv(20, null);
    return scenario.getExpiryMinute(20);
  });
  assert.deepEqual(expiryMinutes, [105, 78]);
});

test('no refresh revives an expired timer', () => {
  const scenario = startTimer(11);
  scenario.refreshUv(78, 1);
  assert.equal(scenario.getStatus(78).state, 'expired');
});

test('a prompt that a refresh moves into the past is due at once, even just after a resume', () => {
  const scenario = startTimer(4, { activity: 'pool' });
  scenario.addEvent(67, 'paused');
  scenario.addEvent(68, 'resumed');
  scenario.refreshUv(69, 11);
  const { promptAt, isPromptDue } = scenario.getStatus(69).timer;
  assert.deepEqual([toMinute(promptAt), isPromptDue], [69, true]);
});

for (const [kind, waterResistance, minute, expected] of [
  ['swim', 40, 10, 40],
  ['swim', 0, 10, 30],
  ['sweat', 40, 10, 50],
  ['sweat', 0, 10, 30],
  ['swim', 80, 60, 90],
  ['towel', 80, 10, 10],
]) {
  test(`${kind} at minute ${minute} with water resistance ${waterResistance} ends a 90-minute timer at ${expected}`, () => {
    const scenario = startTimer(9, { waterResistance });
    scenario.recordWetSkin(minute, kind);
    assert.equal(scenario.getExpiryMinute(minute), expected);
  });
}

test('falling UV does not extend a timer past a Got wet limit', () => {
  const scenario = startTimer(9, { waterResistance: 40 });
  scenario.recordWetSkin(10, 'sweat');
  scenario.refreshUv(11, 1);
  assert.equal(scenario.getExpiryMinute(11), 50);
});

test('towelling off counts as Yes', () => {
  const scenario = startTimer(4);
  scenario.recordWetSkin(10, 'towel');
  assert.equal(toMinute(scenario.getStatus(10).timer.promptAt), 40);
  assert.equal(scenario.getStatus(200).minutesUnprotected, 30);
});
