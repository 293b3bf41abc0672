import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMetNorwayResponse } from '../fakes/weatherResponses.js';
import { respondWith, startLoopbackServer } from '../support/loopbackServer.js';
import { assertError, createSunscreen, NOW, setUpTestFile } from './support/fixtures.js';

const { database, smtpServer, requestCode, signIn, startApi } = await setUpTestFile();

test('logs hold no coordinates, city, email, code or token, even when requests fail', async (context) => {
  const weatherServer = await startLoopbackServer((request, response) => {
    const isOpenMeteo = request.url.startsWith('/v1');
    const body = isOpenMeteo ? { error: true, reason: request.url } : createMetNorwayResponse(NOW);
    respondWith(body, isOpenMeteo ? 400 : 200)(request, response);
  });
  context.after(weatherServer.stop);
  const api = await startApi(context, {
    weatherSources: null,
    environment: {
      OPEN_METEO_URL: weatherServer.url,
      MET_NORWAY_URL: weatherServer.url,
      OPEN_METEO_API_KEY: 'private-key',
    },
  });
  const email = 'private@example.com';
  const account = await signIn(api.url, email);
  const code = await requestCode(api.url, email);

  for (const path of ['/uv', '/uv/', '/unknown', '/%zz']) await api.get(`${path}?lat=47.35&lon=18.65`);
  for (const path of ['/uv?city=', '/cities?query=', '/uv?lon=18.65&lat=', '/'])
    await api.get(`${path}Privatetown`);
  await api.post('/auth/code/verify', `{"email":"${email}","code":"${code}"`);
  await api.post('/auth/code/verify', { email, code });
  smtpServer.setRejecting(true);
  assertError(await api.post('/auth/code/request', { email }), 503, 'mail_unavailable');
  // PostgreSQL now quotes the name in its error message.
  await database.query('ALTER TABLE sunscreens ALTER name TYPE integer USING 0');
  const failure = await account.putSunscreen(createSunscreen({ name: 'Private lotion' }));
  assertError(failure, 500, 'internal_error', /^The request failed unexpectedly\.$/);

  const entries = api.logLines.map((line) => JSON.parse(line));
  const log = JSON.stringify(entries, (key, value) =>
    ['time', 'pid', 'hostname'].includes(key) ? undefined : value,
  );
  for (const secret of [
    '47.35',
    '18.65',
    'Privatetown',
    'Private lotion',
    'private-key',
    email,
    code,
    account.token,
  ]) {
    assert.ok(!log.includes(secret), `The log contains ${secret}`);
  }
  assert.ok(entries.some(({ req, statusCode }) => req?.route === '/uv' && statusCode === 200));
  assert.ok(entries.some(({ source, reason }) => source === 'open-meteo' && reason === 'http_400'));
  assert.ok(entries.some(({ err }) => err?.cause?.responseCode === 550));
  assert.ok(entries.some(({ err }) => err?.code === '22P02' && err.stack.length > 0));
});
