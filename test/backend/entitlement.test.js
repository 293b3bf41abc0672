import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, FREE_ENTITLEMENT, toIsoString } from '@noonring/core';
import { spawnScript } from '../support/backendProcess.js';
import { assertError, NOW, runConcurrently, setUpTestFile } from './support/fixtures.js';

const { database, signIn, startApi } = await setUpTestFile();

const getEntitlement = async (account) => (await account.get('/entitlement')).body;

function runPlusCommand(...commandArguments) {
  return spawnScript(['backend/managePlus.js', ...commandArguments], { DATABASE_URL: database.url }).result;
}

test('an account gets one trial of seven days', async (context) => {
  const api = await startApi(context);
  const [account, otherAccount] = await runConcurrently(2, () => signIn(api.url));
  const responses = await runConcurrently(5, () => account.post('/entitlement/trial'));
  const trial = {
    plus: true,
    trial: true,
    expiresAt: toIsoString(NOW + 7 * DAY_MS),
    platform: null,
    hasUsedTrial: true,
  };
  assert.deepEqual(
    responses.filter(({ status }) => status === 200).map(({ body }) => body),
    [trial],
  );
  assert.deepEqual(await getEntitlement(otherAccount), FREE_ENTITLEMENT);

  api.clock.now = NOW + 7 * DAY_MS - 1;
  assert.deepEqual(await getEntitlement(account), trial);
  api.clock.now += 1;
  assert.deepEqual(await getEntitlement(account), { ...trial, plus: false, trial: false });
  assertError(await account.post('/entitlement/trial'), 409, 'trial_already_used');
});

test('the operator grants and revokes Plus by email', async (context) => {
  const account = await signIn((await startApi(context)).url);
  assert.equal((await runPlusCommand('grant', account.email.toUpperCase())).exitCode, 0);
  assert.deepEqual(await getEntitlement(account), { ...FREE_ENTITLEMENT, plus: true });
  assert.equal((await runPlusCommand('revoke', account.email)).exitCode, 0);
  assert.deepEqual(await getEntitlement(account), FREE_ENTITLEMENT);
});

test('revoking ends a running trial', async (context) => {
  // The command reads the system clock, so the server must too.
  const account = await signIn((await startApi(context, { clock: undefined })).url);
  await account.post('/entitlement/trial');
  await runPlusCommand('revoke', account.email);
  const { plus, hasUsedTrial } = await getEntitlement(account);
  assert.deepEqual({ plus, hasUsedTrial }, { plus: false, hasUsedTrial: true });
});

test('the operator command reports an unknown email or action in one line', async () => {
  for (const [action, expectedError] of [
    ['grant', 'No account has the email address unknown@example.com.\n'],
    ['extend', 'Usage: npm run plus -- grant|revoke <email>\n'],
  ]) {
    assert.deepEqual(await runPlusCommand(action, 'unknown@example.com'), {
      exitCode: 1,
      stdout: '',
      stderr: expectedError,
    });
  }
});
