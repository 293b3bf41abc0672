import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDatabaseUrl } from '../../dev/backend/localDatabase.js';
import { createOpenMeteoResponse } from '../fakes/weatherResponses.js';
import { createTestEnvironment } from '../support/backend.js';
import { spawnScript, startBackendProcess } from '../support/backendProcess.js';
import { createEmptyDatabase } from '../support/database.js';
import { respondWith, startLoopbackServer } from '../support/loopbackServer.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import {
  createApiClient,
  LISBON_PATH,
  runConcurrently,
  setUpTestFile,
  waitUntil,
} from './support/fixtures.js';
import { startWriteLoad } from './support/writeLoad.js';

const { database, smtpServer, signIn } = await setUpTestFile();
// With one city present, the server skips the import.
await database.query(`INSERT INTO cities VALUES (1, 'Origin', '', NULL, 'GH', 0, 0, 1, 'UTC', true)`);
const environment = createTestEnvironment(database.url, {
  SMTP_URL: smtpServer.url,
  RATE_LIMIT_PER_MINUTE: '1000000',
});

async function startProcess(context, overrides) {
  const backend = await startBackendProcess({ ...environment, ...overrides });
  context.after(() => backend.stop());
  return backend;
}

/** Asserts that `script` fails with exactly one line on stderr, and returns that line. */
async function getFailureLine(script, variables) {
  const { exitCode, stderr } = await spawnScript([script], variables).result;
  assert.equal(exitCode, 1);
  assert.match(stderr, /^.+\n$/);
  return stderr;
}

test('every acknowledged write survives SIGKILL', async (context) => {
  const backend = await startProcess(context);
  const account = await signIn(backend.url);
  const load = startWriteLoad(context, account);
  await load.waitForWrites(60);
  await backend.stop('SIGKILL');
  await load.stop();
  await load.assertWritesStored(createApiClient((await startProcess(context)).url, account.token));
});

test('SIGTERM completes the requests in flight, then exits with status 0', async (context) => {
  let pendingResponse;
  const weatherServer = await startLoopbackServer((request, response) => (pendingResponse = response));
  context.after(weatherServer.stop);
  const backend = await startProcess(context, {
    OPEN_METEO_URL: weatherServer.url,
    MET_NORWAY_URL: weatherServer.url,
  });
  const request = createApiClient(backend.url).get(LISBON_PATH);
  await waitUntil(() => pendingResponse);
  const exit = backend.stop('SIGTERM');
  await waitUntil(() => backend.output.stdout.includes('Draining requests'));
  respondWith(createOpenMeteoResponse(Date.now()))(null, pendingResponse);
  assert.equal((await request).body.uvNow, 6);
  const { exitCode, stderr } = await exit;
  assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: '' });
});

test('two instances start together on an empty database and share accounts', async (context) => {
  const emptyDatabase = await createEmptyDatabase();
  context.after(emptyDatabase.drop);
  const instances = await runConcurrently(2, () =>
    startProcess(context, { DATABASE_URL: emptyDatabase.url }),
  );
  const log = instances.map(({ output }) => output.stdout).join('');
  assert.deepEqual(log.match(/Applied migration 001|Imported \d+ cities/g).sort(), [
    'Applied migration 001',
    'Imported 199568 cities',
  ]);

  const account = await signIn(instances[0].url);
  assert.equal((await createApiClient(instances[1].url, account.token).post('/auth/logout')).status, 204);
  assert.equal((await account.get('/sunscreens')).status, 401);
  for (const { url } of instances) {
    assert.equal((await createApiClient(url).get('/cities?query=harare')).body[0].country, 'Zimbabwe');
  }
});

test('one line names every invalid setting, without its value', async () => {
  const invalidSettings = {
    TOKEN_SECRET: 'too-short',
    PORT: '70000',
    SMTP_URL: 'mail.example.com',
    TRUST_PROXY: 'true',
    CORS_ORIGINS: '*',
  };
  const line = await getFailureLine('backend/server.js', { ...invalidSettings, MAIL_FROM: ' ' });
  for (const name of Object.keys(invalidSettings)) assert.match(line, new RegExp(`${name} must`));
  for (const name of ['DATABASE_URL', 'MAIL_FROM', 'CONTACT_EMAIL'])
    assert.match(line, new RegExp(`${name} is required`));
  assert.doesNotMatch(line, /too-short/);
});

test('one line reports a database that does not exist', async () => {
  const variables = { ...environment, DATABASE_URL: getDatabaseUrl('noonring_test_missing') };
  assert.match(await getFailureLine('backend/server.js', variables), /noonring_test_missing.*DATABASE_URL/);
});

for (const script of ['backend/server.js', 'dev/start.js', 'test/checkPrerequisites.js']) {
  test(`${script} reports an unreachable PostgreSQL in one line`, async (context) => {
    const proxy = await startDatabaseProxy(database.url);
    context.after(proxy.stop);
    proxy.setMode('reset');
    const DATABASE_URL = Object.assign(new URL(proxy.url), { password: 'private' }).href;
    const line = await getFailureLine(script, { ...environment, DATABASE_URL, WEB_PORT: '0' });
    assert.match(line, /^Cannot connect to PostgreSQL at 127\.0\.0\.1:\d+ .*set DATABASE_URL/);
    assert.doesNotMatch(line, /private/);
  });
}

for (const script of ['backend/server.js', 'dev/start.js']) {
  test(`${script} reports a port in use in one line`, async (context) => {
    const server = await startLoopbackServer();
    context.after(server.stop);
    const PORT = new URL(server.url).port;
    assert.match(
      await getFailureLine(script, { ...environment, PORT }),
      new RegExp(`^Port ${PORT} is in use.*set PORT`),
    );
  });
}

test('test/checkPrerequisites.js reports a missing Chromium in one line', async () => {
  const variables = { ...environment, CHROMIUM_PATH: `${import.meta.dirname}/missing` };
  assert.match(await getFailureLine('test/checkPrerequisites.js', variables), /^Chromium was not found/);
});
