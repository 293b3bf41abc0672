import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createAppleState, MINUTE_MS, SECOND_MS } from '@noonring/core';
import { CLIENT_ID, createFakeIdentityProvider } from '../../dev/backend/identityProvider.js';
import { respondWith, startLoopbackServer } from '../support/loopbackServer.js';
import { assertError, createApiClient, NOW, runConcurrently, setUpTestFile } from './support/fixtures.js';

const NONCE = 'nonce-1';

const { signIn, startApi } = await setUpTestFile();
const [trustedSigner, unknownSigner] = await runConcurrently(2, () =>
  createFakeIdentityProvider({ getNow: () => NOW }),
);

async function startWithProviders(context) {
  const jwksServer = await startLoopbackServer(respondWith(trustedSigner.jwks));
  context.after(jwksServer.stop);
  const api = await startApi(context, {
    environment: {
      APPLE_CLIENT_IDS: CLIENT_ID,
      GOOGLE_CLIENT_IDS: `other-client, ${CLIENT_ID}`,
      APPLE_JWKS_URL: jwksServer.url,
      GOOGLE_JWKS_URL: jwksServer.url,
    },
  });
  const postIdToken = (provider, idToken) => api.post('/auth/oauth', { provider, idToken, nonce: NONCE });
  const signInWith = async (provider, claims, signer = trustedSigner) =>
    postIdToken(provider, await signer.signIdToken(provider, { nonce: NONCE, sub: randomUUID(), ...claims }));
  return { ...api, jwksServer, postIdToken, signInWith };
}

function postAppleForm(api, returnUrl, fields) {
  const form = new URLSearchParams({ state: createAppleState('state-1', returnUrl), ...fields });
  return api.post('/auth/apple/callback', form.toString(), {
    'content-type': 'application/x-www-form-urlencoded',
  });
}

test('the account key is the provider and subject, not the email', async (context) => {
  const api = await startWithProviders(context);
  const sub = randomUUID();
  const responses = await runConcurrently(8, () => api.signInWith('apple', { sub, email: undefined }));
  const { token, userId, email } = responses[0].body;
  assert.equal(email, null);
  assert.ok(responses.every(({ body }) => body.userId === userId));
  assert.equal((await createApiClient(api.url, token).get('/sunscreens')).status, 200);
  assert.equal((await api.signInWith('apple', { sub, email: 'changed@example.com' })).body.userId, userId);
  assert.notEqual((await api.signInWith('google', { sub })).body.userId, userId);
});

for (const [provider, domain, claims, isJoined] of [
  ['apple', 'example.com', { email_verified: 'true' }, true],
  ['apple', 'example.com', { email_verified: true }, true],
  ['apple', 'example.com', { email_verified: 'false' }, false],
  ['google', 'gmail.com', { hd: null }, true],
  ['google', 'example.com', { hd: 'example.com' }, true],
  ['google', 'example.com', { hd: null }, false],
  ['google', 'example.com', { email_verified: false }, false],
]) {
  test(`${provider} at ${domain} with ${JSON.stringify(claims)} ${isJoined ? 'joins' : 'does not join'} the email's account`, async (context) => {
    const api = await startWithProviders(context);
    const { email, userId } = await signIn(api.url, `${randomUUID()}@${domain}`);
    const { body } = await api.signInWith(provider, { email: email.toUpperCase(), ...claims });
    assert.deepEqual([body.userId === userId, body.email], [isJoined, isJoined ? email : null]);
  });
}

test('rejects an ID token with a wrong claim or signature', async (context) => {
  const api = await startWithProviders(context);
  for (const [claim, value] of [
    ['iss', 'https://appleid.apple.com'],
    ['aud', 'another-app'],
    ['exp', (NOW - MINUTE_MS) / SECOND_MS],
    ['exp', undefined],
    ['sub', undefined],
    ['nonce', 'nonce-2'],
    ['nonce', undefined],
  ]) {
    assertError(
      await api.signInWith('google', { [claim]: value }),
      400,
      'invalid_id_token',
      new RegExp(claim),
    );
  }
  assertError(await api.signInWith('google', {}, unknownSigner), 400, 'invalid_id_token', /signature/);
  const [, payload] = (await trustedSigner.signIdToken('google', { nonce: NONCE })).split('.');
  for (const header of [{ alg: 'none' }, { alg: 'RS256', kid: 'unknown' }]) {
    const idToken = `${Buffer.from(JSON.stringify(header)).toString('base64url')}.${payload}.`;
    assertError(await api.postIdToken('google', idToken), 400, 'invalid_id_token');
  }
});

test('unavailable signing keys are a 503 until the provider recovers', async (context) => {
  const api = await startWithProviders(context);
  api.jwksServer.handleRequest = respondWith('', 500);
  assertError(await api.signInWith('apple'), 503, 'provider_unavailable');
  api.jwksServer.handleRequest = respondWith(trustedSigner.jwks);
  assert.equal((await api.signInWith('apple')).status, 200);
});

test('refuses a provider that has no client ID', async (context) => {
  const api = await startApi(context);
  const response = await api.post('/auth/oauth', { provider: 'apple', idToken: 'a.b.c', nonce: NONCE });
  assertError(response, 400, 'provider_not_configured');
});

test("relays Apple's form to the app in the URL fragment", async (context) => {
  const api = await startApi(context, { environment: { CORS_ORIGINS: 'https://app.noonring.test' } });
  for (const [returnUrl, fields] of [
    ['noonring://sign-in', { id_token: 'a.b.c' }],
    [`${api.url}/sign-in`, { id_token: 'a.b.c' }],
    ['https://app.noonring.test/', { error: 'user_cancelled_authorize' }],
  ]) {
    const { status, headers } = await postAppleForm(api, returnUrl, {
      ...fields,
      user: '{"name":"Private"}',
    });
    const [location, fragment] = headers.get('location').split('#');
    assert.deepEqual([status, location], [303, returnUrl]);
    assert.deepEqual(Object.fromEntries(new URLSearchParams(fragment)), {
      state: createAppleState('state-1', returnUrl),
      ...fields,
    });
  }
});

test("does not relay Apple's form to any other URL", async (context) => {
  const api = await startApi(context);
  for (const returnUrl of [
    '',
    '/sign-in',
    '//other.test',
    'https://other.test',
    `${api.url}@other.test`,
    `blob:${api.url}/1`,
    'other://sign-in',
  ]) {
    assertError(
      await postAppleForm(api, returnUrl, { id_token: 'a.b.c' }),
      400,
      'invalid_request',
      /^state: /,
    );
  }
});
