import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@noonring/core';
import { createMetNorwayResponse, createOpenMeteoResponse } from '../fakes/weatherResponses.js';
import { respondWith, startLoopbackServer } from '../support/loopbackServer.js';
import {
  assertError,
  LISBON_PATH,
  NOW,
  runConcurrently,
  setUpTestFile,
  waitUntil,
} from './support/fixtures.js';

const { startApi } = await setUpTestFile();

const respondWithForecast = respondWith(createOpenMeteoResponse(NOW));
const respondWithFailure = respondWith('', 500);

/** Starts the real adapters against two loopback servers. */
async function startWithSources(context, { primary, secondary, ...options } = {}) {
  const openMeteo = await startLoopbackServer(primary ?? respondWithForecast);
  const metNorway = await startLoopbackServer(secondary ?? respondWith(createMetNorwayResponse(NOW)));
  context.after(() => [openMeteo, metNorway].forEach((server) => server.stop()));
  const api = await startApi(context, {
    ...options,
    weatherSources: null,
    environment: { OPEN_METEO_URL: openMeteo.url, MET_NORWAY_URL: metNorway.url, ...options.environment },
  });
  let cellCount = 0;
  const getUncachedSource = async () => (await api.get(`/uv?lat=10&lon=${cellCount++}`)).body.source;
  return { ...api, openMeteo, metNorway, getUncachedSource };
}

function getUvAt(snapshot, time) {
  return snapshot.hourlyUv.find((point) => Date.parse(point.time) === time).uv;
}

test('Open-Meteo: requests GMT hours for the cell centre', async (context) => {
  const api = await startWithSources(context, { environment: { OPEN_METEO_API_KEY: 'key-1' } });
  const { body } = await api.get(LISBON_PATH);
  assert.deepEqual(
    [body.source, body.isClearSky, body.uvNow, body.cloudCover, body.tempC],
    ['open-meteo', false, 6, 35, 21.5],
  );
  const [{ url }] = api.openMeteo.requests;
  assert.equal(url.pathname, '/v1/forecast');
  assert.deepEqual(Object.fromEntries(url.searchParams), {
    latitude: '38.7',
    longitude: '-9.15',
    hourly: 'uv_index,cloud_cover,temperature_2m',
    timezone: 'GMT',
    past_days: '1',
    forecast_days: '4',
    apikey: 'key-1',
  });
  assert.equal(api.metNorway.requests.length, 0);
});

test('Open-Meteo: an hourly mean belongs 30 minutes before its label', async (context) => {
  const response = createOpenMeteoResponse(NOW, (time) => (time === NOW + HOUR_MS ? 9 : 5));
  const api = await startWithSources(context, { primary: respondWith(response) });
  const { body } = await api.get(LISBON_PATH);
  assert.deepEqual([body.uvNow, getUvAt(body, NOW + 30 * MINUTE_MS), body.uvMaxToday], [7, 9, 9]);
  assert.deepEqual(
    [body.hourlyUv[0].time, body.hourlyUv.at(-1).time],
    ['2026-06-14T22:30:00.000Z', '2026-06-16T23:30:00.000Z'],
  );
});

test('missing values stay null, and slightly negative UV becomes 0', async (context) => {
  const uvByHour = { 15: null, 16: -0.05, 17: -999 };
  const response = createOpenMeteoResponse(NOW, (time) => {
    const hour = new Date(time).getUTCHours();
    return hour in uvByHour ? uvByHour[hour] : 0;
  });
  delete response.hourly.cloud_cover;
  const api = await startWithSources(context, { primary: respondWith(response) });
  const { body } = await api.get(LISBON_PATH);
  assert.deepEqual([body.source, body.uvNow, body.cloudCover, body.tempC], ['open-meteo', 0, null, 21.5]);
  assert.deepEqual(
    [2.5, 3.5, 4.5].map((hours) => getUvAt(body, NOW + hours * HOUR_MS)),
    [null, 0, null],
  );
});

for (const [title, primary] of Object.entries({
  'HTTP 400': respondWith({ error: true, reason: 'Invalid latitude' }, 400),
  'HTTP 429': respondWith({ error: true, reason: 'Limit exceeded' }, 429),
  'HTTP 500': respondWithFailure,
  HTML: respondWith('<html>Maintenance</html>'),
  'truncated JSON': respondWith(JSON.stringify(createOpenMeteoResponse(NOW)).slice(0, 900)),
  'JSON of another shape': respondWith({ hourly: { time: 5 } }),
  'unparsable times': respondWith({ hourly: { time: ['noon'], uv_index: [4] } }),
  'descending times': respondWith({
    hourly: { time: ['2026-06-16T00:00', '2026-06-15T00:00'], uv_index: [4, 4] },
  }),
  'only null UV': respondWith(createOpenMeteoResponse(NOW, () => null)),
  'null UV for the current hour': respondWith(
    createOpenMeteoResponse(NOW, (time) => (time === NOW ? null : 6)),
  ),
  'UV above 25': respondWith(createOpenMeteoResponse(NOW, (time) => (time === NOW + 5 * HOUR_MS ? 26 : 6))),
  'an outdated series': respondWith(createOpenMeteoResponse(NOW - 240 * HOUR_MS)),
  'a reset connection': (request) => request.socket.destroy(),
})) {
  test(`falls back to MET Norway after ${title}`, async (context) => {
    const { body } = await (await startWithSources(context, { primary })).get(LISBON_PATH);
    assert.deepEqual(
      [body.source, body.isClearSky, body.uvNow, body.cloudCover, body.tempC],
      ['met-norway', true, 8, 63, 19.2],
    );
  });
}

test('answers 502 when both sources fail, and does not cache the failure', async (context) => {
  const api = await startWithSources(context, { primary: respondWithFailure, secondary: respondWith('{}') });
  assertError(await api.get(LISBON_PATH), 502, 'weather_unavailable');
  api.openMeteo.handleRequest = respondWithForecast;
  assert.equal((await api.get(LISBON_PATH)).status, 200);
});

test("MET Norway: an evening request keeps the day's peak", async (context) => {
  const now = NOW + 7 * HOUR_MS + 10 * MINUTE_MS;
  const response = createMetNorwayResponse(now, (time) => (new Date(time).getUTCHours() === 12 ? 9 : 1));
  const api = await startWithSources(context, {
    now,
    primary: respondWithFailure,
    secondary: respondWith(response, 203),
  });
  const { body } = await api.get(LISBON_PATH);
  assert.deepEqual([body.uvNow, getUvAt(body, NOW), body.uvMaxToday], [1, 9, 9]);
  assert.ok(body.hourlyUv.every(({ uv }) => uv !== null));
});

test('MET Norway: the current hour is never filled in from tomorrow', async (context) => {
  const secondary = respondWith(createMetNorwayResponse(NOW + 2 * HOUR_MS));
  const api = await startWithSources(context, { primary: respondWithFailure, secondary });
  assertError(await api.get(LISBON_PATH), 502, 'weather_unavailable');
});

test('MET Norway: identifies the app, waits for Expires and revalidates', async (context) => {
  const lastModified = new Date(NOW - MINUTE_MS).toUTCString();
  const headers = { 'last-modified': lastModified, expires: new Date(NOW + 45 * MINUTE_MS).toUTCString() };
  const secondary = respondWith(createMetNorwayResponse(NOW), 200, headers);
  const api = await startWithSources(context, { primary: respondWithFailure, secondary });
  const { requests } = api.metNorway;
  await api.get(LISBON_PATH);
  assert.equal(
    requests[0].url.href,
    `${api.metNorway.url}/weatherapi/locationforecast/2.0/complete?lat=38.7&lon=-9.15`,
  );
  assert.match(requests[0].headers['user-agent'], /Noonring.*contact@noonring\.test/);

  api.metNorway.handleRequest = respondWith('', 304);
  for (const expectedRequestCount of [1, 2]) {
    api.clock.now += 31 * MINUTE_MS;
    assert.equal((await api.get(LISBON_PATH)).body.uvNow, 8);
    assert.equal(requests.length, expectedRequestCount);
  }
  assert.equal(requests[1].headers['if-modified-since'], lastModified);
});

test('a source that hangs times out, is skipped for 60 s after three failures, then recovers', async (context) => {
  // The first request stalls in the body; the others get no headers.
  const stallResponse = (request, response) => api.openMeteo.requests.length === 1 && response.write('{');
  const api = await startWithSources(context, { primary: stallResponse });
  assert.deepEqual(await runConcurrently(3, api.getUncachedSource), Array(3).fill('met-norway'));
  api.openMeteo.handleRequest = respondWithForecast;
  api.clock.now += 59 * SECOND_MS;
  assert.equal(await api.getUncachedSource(), 'met-norway');
  assert.equal(api.openMeteo.requests.length, 3);
  api.clock.now += SECOND_MS;
  assert.equal(await api.getUncachedSource(), 'open-meteo');
  assert.equal(await api.getUncachedSource(), 'open-meteo');
});

test('after an outage, other requests do not wait for the probe', async (context) => {
  const api = await startWithSources(context, { primary: respondWithFailure });
  await runConcurrently(3, api.getUncachedSource);
  api.clock.now += MINUTE_MS;
  let probeResponse;
  api.openMeteo.handleRequest = (request, response) => (probeResponse = response);
  const probe = api.getUncachedSource();
  await waitUntil(() => probeResponse);
  assert.equal(await api.getUncachedSource(), 'met-norway');
  assert.equal(api.openMeteo.requests.length, 4);
  respondWithForecast(null, probeResponse);
  assert.equal(await probe, 'open-meteo');
});

test('failures that are not consecutive do not open the circuit', async (context) => {
  const api = await startWithSources(context);
  for (const isFailing of [true, true, false, true, true, false]) {
    api.openMeteo.handleRequest = isFailing ? respondWithFailure : respondWithForecast;
    assert.equal(await api.getUncachedSource(), isFailing ? 'met-norway' : 'open-meteo');
  }
});

test('a source is skipped until its Retry-After', async (context) => {
  const api = await startWithSources(context, { primary: respondWith('', 429, { 'retry-after': '300' }) });
  await api.getUncachedSource();
  api.openMeteo.handleRequest = respondWithForecast;
  api.clock.now += 299 * SECOND_MS;
  assert.equal(await api.getUncachedSource(), 'met-norway');
  api.clock.now += SECOND_MS;
  assert.equal(await api.getUncachedSource(), 'open-meteo');
});

test('at most five requests to the free Open-Meteo API are in flight', async (context) => {
  const inFlightCounts = [0];
  const api = await startWithSources(context, {
    async primary(request, response) {
      inFlightCounts.push(inFlightCounts.at(-1) + 1);
      await delay(50);
      inFlightCounts.push(inFlightCounts.at(-1) - 1);
      respondWithForecast(request, response);
    },
  });
  assert.ok((await runConcurrently(15, api.getUncachedSource)).every(Boolean));
  assert.ok(Math.max(...inFlightCounts) <= 5);
});
