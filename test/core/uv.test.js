import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildDayPlan,
  getCurrentUv,
  getCurrentWeather,
  getForecastDays,
  getSunOutlook,
  getTimerUv,
  getUvBand,
  toIsoString,
} from '@noonring/core';
import {
  buildSnapshot,
  buildSunscreen,
  createDailyUvCurve,
  MINIMAL_SNAPSHOT,
  START_TIME,
} from '../support/records.js';
import { buildState, parseLocalTime, toTimestamp } from './scenario.js';

const morningSnapshot = buildSnapshot({ uv: createDailyUvCurve(9), fetchedAt: parseLocalTime('07:00') });

test('bands use the value rounded half up', () => {
  const labels = [0, 2.4, 2.5, 5.4, 5.5, 7.5, 10.4, 10.5, 15.3, null].map((uv) => getUvBand(uv)?.label);
  assert.deepEqual(labels, [
    'Low',
    'Low',
    'Moderate',
    'Moderate',
    'High',
    'Very high',
    'Very high',
    'Extreme',
    'Extreme',
    undefined,
  ]);
});

test('the reading applies for 30 minutes and the forecast after that', () => {
  const snapshot = buildSnapshot({ uv: 9, uvNow: 1 });
  assert.deepEqual(getCurrentUv(snapshot, toTimestamp(30)), {
    uv: 1,
    uvFactor: 100,
    basis: 'reading',
    isStale: false,
  });
  assert.deepEqual(getCurrentUv(snapshot, toTimestamp(31)), {
    uv: 9,
    uvFactor: 75,
    basis: 'forecast',
    isStale: false,
  });
  assert.deepEqual(getCurrentWeather(snapshot, toTimestamp(30)), { cloudCover: 20, tempC: 24 });
  assert.deepEqual(getCurrentWeather(snapshot, toTimestamp(31)), { cloudCover: 40, tempC: 28 });
});

test('a time before the fetch uses the forecast of that time', () => {
  assert.equal(getCurrentUv(buildSnapshot({ uv: 9, uvNow: 1 }), toTimestamp(-20)).uv, 9);
});

test('without a forecast the reading becomes stale, then cautious, then unknown', () => {
  const snapshot = { ...MINIMAL_SNAPSHOT, uvNow: 2, fetchedAt: toIsoString(START_TIME) };
  const results = [180, 181, 1440, 1441].map((minute) => getCurrentUv(snapshot, toTimestamp(minute)));
  assert.deepEqual(
    results.map(({ uv, uvFactor, isStale }) => [uv, uvFactor, isStale]),
    [
      [2, 100, false],
      [2, 85, true],
      [2, 85, true],
      [null, 85, true],
    ],
  );
  assert.equal(getCurrentUv({ ...snapshot, uvNow: 11 }, toTimestamp(200)).uvFactor, 65);
});

test('a null forecast hour is not interpolated across', () => {
  const snapshot = buildSnapshot({ uv: (time) => (time === parseLocalTime('13:00') ? null : 1), uvNow: 8 });
  assert.equal(getCurrentUv(snapshot, parseLocalTime('13:00')).uv, 8);
});

test('a device more than 10 km from its snapshot gets the cautious factor, but a chosen city does not', () => {
  const getFactor = (lat, origin) =>
    getTimerUv({ snapshot: buildSnapshot({ origin }), devicePosition: { lat, lon: -9.14 } }, START_TIME)
      .uvFactor;
  assert.deepEqual(
    [getFactor(38.8, 'device'), getFactor(38.82, 'device'), getFactor(50, 'city')],
    [100, 85, 100],
  );
});

test('peak hours start and end where UV rounds to 3, widened to 10 minutes', () => {
  const values = { 9: 2, 10: 4, 11: 1, 16: 3, 17: 1 };
  const snapshot = buildSnapshot({ uv: (time) => values[new Date(time).getHours()] ?? 0 });
  assert.deepEqual(getForecastDays(snapshot, START_TIME).today.peakHours, {
    start: parseLocalTime('09:10'),
    end: parseLocalTime('16:20'),
  });
  assert.equal(getForecastDays(buildSnapshot({ uv: 2.4 }), START_TIME).today.peakHours, null);
});

test('tomorrow leads from sunset until midnight, if it has a forecast', () => {
  const times = [
    parseLocalTime('21:02'),
    parseLocalTime('21:03'),
    parseLocalTime('00:00', 1),
    parseLocalTime('22:00', 1),
  ];
  assert.deepEqual(
    times.map((time) => getForecastDays(morningSnapshot, time).leadingDay),
    ['today', 'tomorrow', 'today', 'today'],
  );
});

test('the minimal snapshot gives its UV, and its past sunset does not make it night', () => {
  assert.equal(getCurrentUv(MINIMAL_SNAPSHOT, START_TIME).uv, 7);
  assert.equal(getForecastDays(MINIMAL_SNAPSHOT, START_TIME).isAfterSunset, false);
  assert.equal(getSunOutlook({ snapshot: MINIMAL_SNAPSHOT }, START_TIME).kind, 'neededNow');
});

test('the outlook follows the day', () => {
  const getKind = (time, state) =>
    getSunOutlook(buildState({ snapshot: morningSnapshot, ...state }), parseLocalTime(time)).kind;
  assert.deepEqual(
    ['07:00', '13:00', '19:00', '23:00'].map((time) => getKind(time)),
    ['neededLater', 'neededUntil', 'lowForRestOfDay', 'neededTomorrow'],
  );
  assert.equal(getKind('13:00', { snapshot: buildSnapshot({ uv: 2 }) }), 'lowAllDay');
  assert.equal(getKind('19:00', { devicePosition: { lat: 0, lon: 0 } }), 'unknown');
  assert.equal(getKind('19:00', { snapshot: buildSnapshot({ uv: 1, hourlyUv: [] }) }), 'unknown');
});

test('the plan starts 15 minutes before the peak hours and covers them without a gap', () => {
  const selection = { sunscreen: buildSunscreen(), activity: 'everyday' };
  const { applications, peakHours, volumeMl } = buildDayPlan(
    buildState({ snapshot: morningSnapshot }),
    selection,
    parseLocalTime('07:00'),
  );
  assert.deepEqual(peakHours, { start: parseLocalTime('08:20'), end: parseLocalTime('17:40') });
  assert.deepEqual(
    applications.map(({ time, uv, durationMin }) => [time, uv, durationMin]),
    [
      [parseLocalTime('08:05'), 2, 120],
      [parseLocalTime('10:05'), 6, 102],
      [parseLocalTime('11:47'), 8, 90],
      [parseLocalTime('13:17'), 9, 90],
      [parseLocalTime('14:47'), 8, 90],
      [parseLocalTime('16:17'), 5, 120],
    ],
  );
  assert.equal(volumeMl, 210);
});

test('with the position unknown, a low forecast gives no reassurance, no plan and the cautious factor', () => {
  const state = buildState({ snapshot: buildSnapshot({ uv: 1 }), devicePosition: null });
  const plan = buildDayPlan(state, { sunscreen: buildSunscreen(), activity: 'hike' }, START_TIME);
  assert.deepEqual(
    [getSunOutlook(state, START_TIME).kind, plan, getTimerUv(state, START_TIME).uvFactor],
    ['unknown', null, 85],
  );
});

test('on a device whose clock is hours out, the timer follows the higher UV of the two clocks', () => {
  const receivedAt = parseLocalTime('18:00');
  const state = buildState({
    snapshot: buildSnapshot({ uv: createDailyUvCurve(9), fetchedAt: parseLocalTime('13:00'), receivedAt }),
  });
  assert.deepEqual(
    [getSunOutlook(state, receivedAt).kind, getTimerUv(state, receivedAt).uvFactor],
    ['unknown', 75],
  );
});
