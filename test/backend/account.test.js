import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '@noonring/core';
import { deleteExpiredRows } from '../../backend/app/models/maintenanceModel.js';
import {
  assertError,
  createApiClient,
  createProfile,
  createSunscreen,
  NOW,
  runConcurrently,
  setUpTestFile,
} from './support/fixtures.js';

const { database, signIn, startApi } = await setUpTestFile();

const getStatus = async (client) => (await client.get('/sunscreens')).status;

test('every account route requires a token that this server signed', async (context) => {
  const api = await startApi(context);
  const foreignAccount = await signIn((await startApi(context)).url);
  for (const token of [undefined, 'a.b.c', foreignAccount.token]) {
    const client = createApiClient(api.url, token);
    for (const response of await Promise.all([
      ...['/profile', '/sunscreens', '/entitlement'].map((path) => client.get(path)),
      ...['/auth/refresh', '/auth/logout', '/entitlement/trial'].map((path) => client.post(path)),
      client.put('/profile', createProfile()),
      client.putSunscreen(createSunscreen()),
      client.delete('/account'),
    ])) {
      assertError(response, 401, 'unauthorized');
    }
  }
});

test('a token lasts 90 days, and a refreshed one 90 more', async (context) => {
  const api = await startApi(context);
  const account = await signIn(api.url);
  api.clock.now = NOW + 89 * DAY_MS;
  const { body } = await account.post('/auth/refresh');
  assert.deepEqual([body.userId, body.email], [account.userId, account.email]);
  const refreshed = createApiClient(api.url, body.token);
  for (const [day, ...expectedStatuses] of [
    [89, 200, 200],
    [90, 401, 200],
    [178, 401, 200],
    [179, 401, 401],
  ]) {
    api.clock.now = NOW + day * DAY_MS;
    await deleteExpiredRows(database, api.clock.now);
    assert.deepEqual([await getStatus(account), await getStatus(refreshed)], expectedStatuses);
  }
});

test('cleanup deletes expired tokens, codes and rate limits', async (context) => {
  await signIn((await startApi(context)).url);
  await deleteExpiredRows(database, Date.parse('9000-01-01'));
  const rows = await database.query(
    'SELECT FROM tokens UNION ALL SELECT FROM sign_in_codes UNION ALL SELECT FROM rate_limits',
  );
  assert.equal(rows.length, 0);
});

test("logout revokes a device's tokens and leaves other devices signed in", async (context) => {
  const api = await startApi(context);
  const phone = await signIn(api.url);
  const tablet = await signIn(api.url, phone.email);
  const refreshedPhone = createApiClient(api.url, (await phone.post('/auth/refresh')).body.token);
  assert.equal((await refreshedPhone.post('/auth/logout')).status, 204);
  assert.deepEqual(await Promise.all([phone, refreshedPhone, tablet].map(getStatus)), [401, 401, 200]);
});

test('deleting an account removes its rows and tokens, and no others', async (context) => {
  const api = await startApi(context);
  async function createPopulatedAccount() {
    const account = await signIn(api.url);
    await account.put('/profile', createProfile());
    await account.putSunscreen(createSunscreen());
    await account.post('/entitlement/trial');
    await database.query(`INSERT INTO identities VALUES ('apple', $1, $2)`, [randomUUID(), account.userId]);
    return account;
  }
  const tables = await database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  const readTables = () =>
    database.query(
      `${tables.map(({ tablename }) => `SELECT ${tablename}::text FROM ${tablename}`).join(' UNION ')} ORDER BY 1`,
    );

  await createPopulatedAccount();
  const expectedRows = await readTables();
  const phone = await createPopulatedAccount();
  const tablet = await signIn(api.url, phone.email);
  assert.equal((await phone.delete('/account')).status, 204);
  assert.deepEqual(await readTables(), expectedRows);

  const newAccount = await signIn(api.url, phone.email);
  assert.notEqual(newAccount.userId, phone.userId);
  assert.deepEqual([await getStatus(phone), await getStatus(tablet)], [401, 401]);
});

test('writes that race with account deletion succeed or get 401, and leave nothing', async (context) => {
  const account = await signIn((await startApi(context)).url);
  const responses = await runConcurrently(40, (index) => {
    if (index === 10) return account.delete('/account');
    return index % 2 ? account.putSunscreen(createSunscreen()) : account.put('/profile', createProfile());
  });
  assert.deepEqual(
    responses.filter(({ status }) => ![200, 204, 401].includes(status)),
    [],
  );
  assert.deepEqual(await database.query('SELECT FROM sunscreens WHERE user_id = $1', [account.userId]), []);
});
