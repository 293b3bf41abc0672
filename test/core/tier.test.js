import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canAddSunscreen, hasFeature, isRefreshDue, listSunscreens, toIsoString } from '@noonring/core';
import { buildSunscreen, buildUuid, PLUS_ENTITLEMENT, START_TIME } from '../support/records.js';
import { buildState, parseLocalTime, toTimestamp } from './scenario.js';

const entitlement = { ...PLUS_ENTITLEMENT, expiresAt: toIsoString(toTimestamp(60)) };

test('Plus ends at expiresAt', () => {
  assert.deepEqual(
    [59, 60].map((minute) => hasFeature({ entitlement }, 'insights', toTimestamp(minute))),
    [true, false],
  );
});

test('a deleted sunscreen does not count toward the free limit', () => {
  assert.equal(canAddSunscreen(buildState(), START_TIME), false);
  assert.equal(
    canAddSunscreen(buildState({ sunscreens: [buildSunscreen({ deleted: true })] }), START_TIME),
    true,
  );
});

test('after a lapse the oldest sunscreen is active until another is picked', () => {
  const state = buildState({
    entitlement,
    sunscreens: [2, 1, 3].map((number) => buildSunscreen({ number })),
  });
  const listFlags = (overrides, minute) =>
    listSunscreens({ ...state, ...overrides }, toTimestamp(minute)).map(({ isReadOnly }) => isReadOnly);
  assert.deepEqual(listFlags({}, 0), [false, false, false]);
  assert.deepEqual(listFlags({}, 60), [false, true, true]);
  assert.deepEqual(listFlags({ activeSunscreenId: buildUuid(3) }, 60), [true, true, false]);
});

test('the free tier fetches once a day and Plus every 30 minutes', () => {
  assert.deepEqual(
    [parseLocalTime('23:59'), parseLocalTime('00:00', 1)].map((now) => isRefreshDue(buildState(), now)),
    [false, true],
  );
  assert.deepEqual(
    [29, 30].map((minute) => isRefreshDue(buildState({ entitlement }), toTimestamp(minute))),
    [false, true],
  );
});
