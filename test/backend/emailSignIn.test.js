import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, uuidSchema } from '@noonring/core';
import * as v from 'valibot';
import { assertError, createEmail, runConcurrently, setUpTestFile } from './support/fixtures.js';

const { database, smtpServer, requestCode, signIn, startApi } = await setUpTestFile();

async function startWithCode(context) {
  const api = await startApi(context);
  const email = createEmail();
  const code = await requestCode(api.url, email);
  return {
    ...api,
    email,
    code,
    wrongCode: code === '000000' ? '000001' : '000000',
    verifyCode: (typedCode) => api.post('/auth/code/verify', { email, code: typedCode }),
  };
}

test('mails the code as text and HTML, and exchanges it for a token', async (context) => {
  const { email, code, verifyCode } = await startWithCode(context);
  const mail = smtpServer.messages.at(-1).raw.replaceAll('=\r\n', '');
  assert.match(mail, /^From: Noonring <sign-in@noonring\.test>/m);
  assert.match(mail, new RegExp(`text/plain.*code is ${code}.*text/html.*>${code}<`, 's'));
  const { status, body } = await verifyCode(code);
  assert.deepEqual([status, Object.keys(body), body.email], [200, ['token', 'userId', 'email'], email]);
  assert.ok(v.is(uuidSchema, body.userId));
});

test('ignores the case of an email and the spaces around it and in a pasted code', async (context) => {
  const api = await startApi(context);
  const { email, userId } = await signIn(api.url);
  const code = await requestCode(api.url, ` ${email.toUpperCase()} `);
  const pastedCode = ` ${code.slice(0, 3)}\u00a0${code.slice(3)}\n`;
  const { body } = await api.post('/auth/code/verify', { email: `${email} `, code: pastedCode });
  assert.equal(body.userId, userId);
});

test('rejects a malformed email or code by name, and sends no mail', async (context) => {
  const api = await startWithCode(context);
  const mailCount = smtpServer.messages.length;
  for (const email of [
    undefined,
    5,
    '',
    'name',
    'name@host',
    'a..b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ]) {
    assertError(await api.post('/auth/code/request', { email }), 400, 'invalid_request', /^email: /);
  }
  for (const code of [undefined, 123456, '12345', '1234567', 'abcdef', '12345\0']) {
    assertError(await api.verifyCode(code), 400, 'invalid_request', /^code: /);
  }
  assert.equal(smtpServer.messages.length, mailCount);
  assert.equal((await api.verifyCode(api.code)).status, 200);
});

test('a code expires after 10 minutes', async (context) => {
  const { clock, code, verifyCode } = await startWithCode(context);
  clock.now += 10 * MINUTE_MS;
  assertError(await verifyCode(code), 400, 'code_expired');
  clock.now -= 1;
  assert.equal((await verifyCode(code)).status, 200);
});

test('a code works once, also under concurrent requests', async (context) => {
  const { code, verifyCode } = await startWithCode(context);
  const responses = await runConcurrently(20, () => verifyCode(code));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, ...Array(19).fill(400)]);
});

test('a code survives four wrong attempts', async (context) => {
  const { code, wrongCode, verifyCode } = await startWithCode(context);
  for (const response of await runConcurrently(4, () => verifyCode(wrongCode))) {
    assertError(response, 400, 'wrong_code');
  }
  assert.equal((await verifyCode(code)).status, 200);
});

test('the fifth wrong attempt voids a code, also under concurrent requests', async (context) => {
  const { code, wrongCode, verifyCode } = await startWithCode(context);
  const responses = await runConcurrently(30, () => verifyCode(wrongCode));
  assert.equal(responses.filter(({ body }) => body.code === 'wrong_code').length, 4);
  assertError(await verifyCode(code), 400, 'code_expired');
});

test('a code belongs to one email, and a new code replaces it', async (context) => {
  const { url, post, email, code, verifyCode } = await startWithCode(context);
  assertError(await post('/auth/code/verify', { email: createEmail(), code }), 400, 'code_expired');
  let newCode = code;
  while (newCode === code) newCode = await requestCode(url, email);
  assertError(await verifyCode(code), 400, 'wrong_code');
  assert.equal((await verifyCode(newCode)).status, 200);
});

test('stores no code, email or IP address before sign-in', async (context) => {
  const { email, code } = await startWithCode(context);
  const rows = await database.query(
    'SELECT email_hash || code_hash FROM sign_in_codes UNION SELECT key FROM rate_limits UNION SELECT email FROM users',
  );
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${email}|\\b${code}\\b|127\\.0\\.0\\.1`));
});

test('two instances share the limit of five codes per email', async (context) => {
  const environment = { TOKEN_SECRET: 'a-secret-that-both-instances-share' };
  const instances = await runConcurrently(2, () => startApi(context, { environment }));
  const email = createEmail();
  const responses = await runConcurrently(12, (index) =>
    instances[index % 2].post('/auth/code/request', { email }),
  );
  const refusals = responses.filter(({ status }) => status !== 204);
  assert.equal(refusals.length, 7);
  assertError(refusals[0], 429, 'rate_limited');
  const retryAfterSeconds = Number(refusals[0].headers.get('retry-after'));
  assert.ok(retryAfterSeconds > 0 && retryAfterSeconds <= 900);
  assert.equal(smtpServer.messages.filter(({ to }) => to === email).length, 5);
  await requestCode(instances[0].url, createEmail());
});

test('an email gets at most 20 codes a day', async (context) => {
  const api = await startApi(context);
  const email = createEmail();
  for (let round = 0; round < 4; round++) {
    await runConcurrently(5, () => api.post('/auth/code/request', { email }));
    await database.query(`UPDATE rate_limits SET expire = 0 WHERE key LIKE 'email-burst:%'`);
  }
  assert.equal(smtpServer.messages.filter(({ to }) => to === email).length, 20);
  assertError(await api.post('/auth/code/request', { email }), 429, 'rate_limited');
});

test('limits code requests per IPv6 network behind a trusted proxy', async (context) => {
  const api = await startApi(context, { environment: { TRUST_PROXY: 'loopback' } });
  const requestFrom = (address) =>
    api.post('/auth/code/request', { email: createEmail() }, { 'x-forwarded-for': address });
  const responses = await runConcurrently(60, (index) => requestFrom(`2001:db8::${index + 1}`));
  assert.ok(responses.every(({ status }) => status === 204));
  assertError(await requestFrom('2001:db8::ffff'), 429, 'rate_limited');
  assert.equal((await requestFrom('2001:db8:1::1')).status, 204);
});

test('an SMTP failure is a 503 that keeps the previous code and the allowance', async (context) => {
  const { url, post, email, code, verifyCode } = await startWithCode(context);
  smtpServer.setRejecting(true);
  for (let attempt = 0; attempt < 6; attempt++) {
    assertError(await post('/auth/code/request', { email }), 503, 'mail_unavailable');
  }
  smtpServer.setRejecting(false);
  assert.equal((await verifyCode(code)).status, 200);
  await requestCode(url, email);
});
