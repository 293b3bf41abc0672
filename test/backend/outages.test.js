import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import {
  assertError,
  createEmail,
  createSunscreen,
  LISBON_PATH,
  setUpTestFile,
  waitUntil,
} from './support/fixtures.js';
import { startWriteLoad } from './support/writeLoad.js';

const { database, signIn, startApi } = await setUpTestFile();
await database.query(
  `INSERT INTO cities VALUES (1, 'Lisbon', '14', 'Lisbon', 'PT', 38.72, -9.13, 500000, 'Europe/Lisbon', true)`,
);

async function startBehindProxy(context) {
  const proxy = await startDatabaseProxy(database.url);
  context.after(proxy.stop);
  const api = await startApi(context, { databaseUrl: proxy.url });
  return { proxy, account: await signIn(api.url) };
}

async function assertDegradedService(account) {
  const [uvResponse, ...otherResponses] = await Promise.all([
    ...[LISBON_PATH, '/health', '/profile', '/entitlement', '/cities?query=Lisbon'].map((path) =>
      account.get(path),
    ),
    account.putSunscreen(createSunscreen()),
    account.post('/auth/code/request', { email: createEmail() }),
    account.post('/auth/code/verify', { email: createEmail(), code: '123456' }),
  ]);
  assert.deepEqual(
    [uvResponse.body.uvNow, uvResponse.body.locationName, uvResponse.body.timeZone],
    [7, null, 'Europe/Lisbon'],
  );
  otherResponses.forEach((response) => assertError(response, 503, 'database_unavailable'));
}

async function assertRecovery(account) {
  await waitUntil(async () => (await account.get('/health')).status === 200);
  await waitUntil(async () => (await account.get(LISBON_PATH)).body.locationName === 'Lisbon');
}

test('connections cut under load: UV keeps working, accounts get 503, and the backend recovers', async (context) => {
  const { proxy, account } = await startBehindProxy(context);
  const load = startWriteLoad(context, account);
  await load.waitForWrites(20);
  proxy.setMode('reset');
  await assertDegradedService(account);
  proxy.setMode('forward');
  await assertRecovery(account);
  await load.waitForWrites(20);
  assert.deepEqual(await load.stop(), new Set([200, 503]));
  await load.assertWritesStored(account);
});

test('sessions that PostgreSQL terminates under load are replaced', async (context) => {
  const account = await signIn((await startApi(context)).url);
  const load = startWriteLoad(context, account);
  for (let round = 0; round < 3; round++) {
    await load.waitForWrites(10);
    await database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
  }
  await load.waitForWrites(10);
  assert.ok([...(await load.stop())].every((status) => status === 200 || status === 503));
  await load.assertWritesStored(account);
});

test('a database that stops answering causes timeouts, not hanging requests', async (context) => {
  const { proxy, account } = await startBehindProxy(context);
  proxy.setMode('discard');
  await assertDegradedService(account);
  proxy.setMode('forward');
  await assertRecovery(account);
});

test('an SMTP server that never greets causes a 503', { timeout: 25_000 }, async (context) => {
  // An HTTP server accepts the connection and waits for the client to send first.
  const silentServer = await startLoopbackServer();
  context.after(silentServer.stop);
  const api = await startApi(context, {
    environment: { SMTP_URL: silentServer.url.replace('http', 'smtp') },
  });
  assertError(await api.post('/auth/code/request', { email: createEmail() }), 503, 'mail_unavailable');
});
