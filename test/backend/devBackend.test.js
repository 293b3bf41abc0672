import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { HOUR_MS } from '@noonring/core';
import { parseSettings } from '../../backend/app/settings.js';
import { createDevApp } from '../../dev/backend/createDevApp.js';
import { createTestEnvironment } from '../support/backend.js';
import { assertError, createApiClient, LISBON_PATH, NOW, setUpTestFile } from './support/fixtures.js';

const { database, startApi } = await setUpTestFile();
const app = await createDevApp({
  settings: parseSettings(createTestEnvironment(database.url)),
  loggerOptions: { level: 'silent' },
});
const url = await app.listen({ host: '127.0.0.1', port: 0 });
const api = createApiClient(url);
beforeEach(() => api.post('/dev/reset'));
after(() => app.close());

async function getUvAfter(stateChanges) {
  await api.put('/dev/state', stateChanges);
  return api.get(LISBON_PATH);
}

test('simulated UV follows the sun and the dev clock', async () => {
  const { body } = await getUvAfter({ clockOffsetMs: NOW - Date.now() });
  assert.deepEqual([body.source, Math.round(body.uvNow)], ['simulated', 11]);
  assert.equal((await getUvAfter({ clockOffsetMs: NOW + 12 * HOUR_MS - Date.now() })).body.uvNow, 0);
});

test('each state change applies to the next request', async () => {
  assert.equal((await getUvAfter({ uvOverride: 4 })).body.uvNow, 4);
  assertError(await getUvAfter({ isWeatherFailing: true }), 502, 'weather_unavailable');
  assert.equal((await getUvAfter({ isWeatherFailing: false })).body.uvNow, 4);
  assert.equal((await getUvAfter({ uvOverride: 0 })).body.uvNow, 0);
});

test('the code in the inbox signs in, and a reset clears accounts, inbox and state', async () => {
  await api.put('/dev/state', { uvOverride: 4 });
  await api.post('/auth/code/request', { email: 'dev@example.com' });
  const [{ to: email, subject }] = (await api.get('/dev/inbox')).body;
  const { body } = await api.post('/auth/code/verify', { email, code: subject.slice(0, 6) });
  const account = createApiClient(url, body.token);
  assert.equal((await account.get('/sunscreens')).status, 200);
  await api.post('/dev/reset');
  assert.equal((await account.get('/sunscreens')).status, 401);
  assert.deepEqual((await api.get('/dev/inbox')).body, []);
  assert.deepEqual((await api.get('/dev/state')).body, {
    uvOverride: null,
    clockOffsetMs: 0,
    isWeatherFailing: false,
  });
});

test("the real verification checks the fake provider's ID tokens", async () => {
  for (const provider of ['apple', 'google']) {
    const { idToken } = (await api.post('/dev/id-token', { provider, nonce: 'first' })).body;
    assertError(
      await api.post('/auth/oauth', { provider, idToken, nonce: 'second' }),
      400,
      'invalid_id_token',
    );
    const { body } = await api.post('/auth/oauth', { provider, idToken, nonce: 'first' });
    assert.equal(body.email, `${provider}-tester@example.com`);
  }
});

test('the production app has no dev routes', async (context) => {
  assertError(await (await startApi(context)).get('/dev/inbox'), 404, 'not_found');
});
