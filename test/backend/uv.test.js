import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, getDayStart, HOUR_MS, MINUTE_MS, snapshotSchema, toIsoString } from '@noonring/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { createFakeWeatherSource } from '../fakes/weatherSource.js';
import { assertError, LISBON_PATH, NOW, runConcurrently, setUpTestFile } from './support/fixtures.js';

const { startApi } = await setUpTestFile();

async function startWithSource(context, sourceOptions, now) {
  const source = createFakeWeatherSource(sourceOptions);
  return { source, ...(await startApi(context, { weatherSources: [source], now })) };
}

test('returns the weather at the time of the request, for rounded coordinates', async (context) => {
  const getUv = (time) => Math.max(0, 9 - Math.abs(time - NOW - HOUR_MS) / HOUR_MS);
  const api = await startWithSource(
    context,
    { uv: getUv, cloudCover: 20.4, tempC: -0.04 },
    NOW + 30 * MINUTE_MS,
  );
  const { body, headers } = await api.get('/uv?lat=38.72231&lon=-9.13934');
  const { hourlyUv, hourlyWeather, dailyForecasts, sunset, ...fields } = body;
  assert.deepEqual(fields, {
    lat: 38.72,
    lon: -9.14,
    locationName: null,
    fetchedAt: '2026-06-15T12:30:00.000Z',
    uvNow: 8.5,
    uvMaxToday: 9,
    cloudCover: 20,
    tempC: 0,
    source: 'fake',
    isClearSky: false,
    timeZone: 'Europe/Lisbon',
  });
  assert.match(sunset, /^2026-06-15T20:0[23]/);
  assert.deepEqual([hourlyUv.length, hourlyWeather.length], [49, 49]);
  assert.deepEqual(
    dailyForecasts.map(({ date, utcOffsetMinutes, uvMax }) => [date, utcOffsetMinutes, uvMax]),
    [
      ['2026-06-15', 60, 9],
      ['2026-06-16', 60, 0],
    ],
  );
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('does not round UV up across a band boundary', async (context) => {
  const api = await startWithSource(context, { uv: 2.496 });
  assert.equal((await api.get(LISBON_PATH)).body.uvNow, 2.49);
  api.source.update({ uv: 2.55 });
  assert.equal((await api.get(LISBON_PATH)).body.uvNow, 2.55);
});

test('covers the local today and tomorrow at any coordinates and time', async (context) => {
  const api = await startApi(context);
  const createDegrees = (limit) =>
    fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);
  const time = fc.integer({ min: NOW - 200 * DAY_MS, max: NOW + 200 * DAY_MS });
  const property = fc.asyncProperty(createDegrees(90), createDegrees(180), time, async (lat, lon, now) => {
    api.clock.now = now;
    const snapshot = v.parse(snapshotSchema, (await api.get(`/uv?lat=${lat}&lon=${lon}`)).body);
    const [today, tomorrow] = snapshot.dailyForecasts;
    assert.equal(today.date, new Date(now).toLocaleDateString('sv', { timeZone: snapshot.timeZone }));
    assert.equal(Date.parse(tomorrow.date) - Date.parse(today.date), DAY_MS);
    const dayStart = getDayStart(today.date, today.utcOffsetMinutes);
    for (const points of [snapshot.hourlyUv, snapshot.hourlyWeather]) {
      const times = points.map((point) => Date.parse(point.time));
      assert.ok(times.every((pointTime, index) => pointTime === times[0] + index * HOUR_MS));
      assert.ok(times[0] <= Math.min(dayStart, now));
      assert.ok(times.at(-1) >= getDayStart(tomorrow.date, tomorrow.utcOffsetMinutes) + DAY_MS);
    }
    assert.ok(snapshot.hourlyUv.every(({ uv }) => uv === 7));
    assert.equal(today.sunset === null, today.polarState !== null);
  });
  // DST changes, a 45-minute offset, both sides of the date line, and a pole.
  const examples = [
    [40.71, -74.01, Date.parse('2026-11-01T04:10:00Z')],
    [40.71, -74.01, Date.parse('2026-03-08T04:30:00Z')],
    [-33.45, -70.67, Date.parse('2026-04-05T03:30:00Z')],
    [27.7, 85.32, NOW],
    [1.87, -157.43, NOW],
    [-14.28, -170.7, NOW],
    [90, 180, NOW],
  ];
  await fc.assert(property, { seed: 1, numRuns: 200, examples });
});

for (const [title, query, date, expectedSunset, polarState] of [
  ['a sunset after midnight', 'lat=64.15&lon=-21.94', '2026-06-21', '2026-06-22T00', null],
  ['the local day at UTC+14', 'lat=1.87&lon=-157.43', '2026-06-21', '2026-06-22T04', null],
  ['polar day', 'lat=69.65&lon=18.96', '2026-06-21', null, 'day'],
  ['a sunrise with no sunset as polar day', 'lat=69.65&lon=18.96', '2026-05-18', null, 'day'],
  ['polar night', 'lat=69.65&lon=18.96', '2026-12-21', null, 'night'],
]) {
  test(`reports ${title}`, async (context) => {
    const api = await startApi(context, { now: Date.parse(`${date}T12:00:00Z`) });
    const { body } = await api.get(`/uv?${query}`);
    assert.equal(body.sunset?.slice(0, 13) ?? null, expectedSunset);
    assert.equal(body.dailyForecasts[0].polarState, polarState);
  });
}

test('rejects invalid parameters by name', async (context) => {
  const api = await startWithSource(context);
  for (const [path, parameter] of [
    ['/uv', 'lat'],
    ['/uv?lat=1', 'lon'],
    ['/uv?lat=&lon=1', 'lat'],
    ['/uv?lat=90.01&lon=1', 'lat'],
    ['/uv?lat=1&lon=-181', 'lon'],
    ['/uv?lat=0x10&lon=1', 'lat'],
    ['/uv?lat=1&lon=NaN', 'lon'],
    ['/uv?lat=1&lat=2&lon=1', 'lat'],
    ['/uv?lat=1&lon=1&city=Rome', 'city'],
    ['/uv?city=%20', 'city'],
    ['/uv?city=Ro%00me', 'city'],
    [`/uv?city=${'a'.repeat(101)}`, 'city'],
    ['/cities', 'query'],
    ['/cities?query=a%0Ab', 'query'],
  ]) {
    assertError(await api.get(path), 400, 'invalid_request', new RegExp(`^${parameter}: `));
  }
  assert.equal(api.source.requests.length, 0);
});

test('concurrent requests in one cell share a call that carries only its centre', async (context) => {
  const api = await startWithSource(context);
  const getLatitude = (index) => (3868 + (index % 5)) / 100;
  const responses = await runConcurrently(50, (index) => api.get(`/uv?lat=${getLatitude(index)}&lon=-9.14`));
  responses.forEach(({ body }, index) => assert.equal(body.lat, getLatitude(index)));
  assert.deepEqual(api.source.requests, [{ lat: 38.7, lon: -9.15 }]);
  await api.get('/uv?lat=38.73&lon=-9.14');
  assert.equal(api.source.requests.length, 2);
});

test('caches for 30 minutes of the injected clock, and recomputes uvNow meanwhile', async (context) => {
  const api = await startWithSource(context, { uv: (time) => (time > NOW ? 8 : 2) });
  for (const [minutes, expectedUv, expectedCallCount] of [
    [0, 2, 1],
    [5, 2.5, 1],
    [29, 4.9, 1],
    [30, 5, 2],
    [20, 4, 3],
  ]) {
    api.clock.now = NOW + minutes * MINUTE_MS;
    const { body } = await api.get(LISBON_PATH);
    assert.deepEqual(
      [body.uvNow, body.fetchedAt, api.source.requests.length],
      [expectedUv, toIsoString(api.clock.now), expectedCallCount],
    );
  }
});

test('a cached forecast moves to the next day at local midnight', async (context) => {
  const api = await startWithSource(context, {}, Date.parse('2026-06-15T22:59:00Z'));
  assert.equal((await api.get(LISBON_PATH)).body.dailyForecasts[0].date, '2026-06-15');
  api.clock.now += MINUTE_MS;
  assert.equal((await api.get(LISBON_PATH)).body.dailyForecasts[0].date, '2026-06-16');
  assert.equal(api.source.requests.length, 1);
});
