import { getAppleReturnUrl } from '@noonring/core';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createIdentity } from '../../frontend/services/identity';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../frontend/app.config') },
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (_, text) => createHash('sha256').update(text).digest('base64'),
  };
});

const identity = createIdentity({
  clientIds: { apple: 'apple-client', google: 'google-client' },
  apiUrl: 'https://api.example',
});

/** Makes the browser redirect with `parameters`. Returns an object that receives the authorization request. */
function redirectWith(parameters) {
  const request = {};
  openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => {
    Object.assign(request, Object.fromEntries(new URL(url).searchParams), { returnUrl });
    return {
      type: 'success',
      url: `${returnUrl}#${new URLSearchParams({ state: request.state, ...parameters })}`,
    };
  });
  return request;
}

test('only configured providers are offered', () => {
  expect(createIdentity({ clientIds: { google: 'google-client' } }).providers).toEqual(['google']);
});

test('Apple posts to the backend, which relays to the app’s scheme', async () => {
  const request = redirectWith({ id_token: 'apple-token' });
  expect(await identity.requestIdToken('apple')).toEqual({ idToken: 'apple-token', nonce: request.nonce });
  expect(request).toMatchObject({
    client_id: 'apple-client',
    redirect_uri: 'https://api.example/auth/apple/callback',
    response_type: 'code id_token',
    response_mode: 'form_post',
    returnUrl: 'noonring://oauthredirect',
  });
  expect(getAppleReturnUrl(request.state)).toBe(request.returnUrl);
});

test('Google’s code is exchanged with its PKCE verifier', async () => {
  const request = redirectWith({ code: 'google-code' });
  const body = { id_token: 'google-token' };
  globalThis.fetch = jest.fn(async () => ({
    headers: new Map([['content-type', 'application/json']]),
    json: async () => body,
    text: async () => JSON.stringify(body),
  }));

  expect(await identity.requestIdToken('google')).toEqual({ idToken: 'google-token', nonce: request.nonce });
  expect(request).toMatchObject({
    redirect_uri: 'app.noonring:/oauthredirect',
    response_type: 'code',
    code_challenge_method: 'S256',
  });
  expect(String(globalThis.fetch.mock.calls[0][1].body)).toMatch(/code_verifier=\w+.*code=google-code/);
});

test('a cancellation yields null, and a forged state is rejected', async () => {
  redirectWith({ error: 'user_cancelled_authorize' });
  expect(await identity.requestIdToken('apple')).toBeNull();
  redirectWith({ id_token: 'apple-token', state: 'forged' });
  await expect(identity.requestIdToken('apple')).rejects.toMatchObject({ code: 'state_mismatch' });
});
