import { MINUTE_MS, SECOND_MS } from '@noonring/core';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

export const CLIENT_ID = 'noonring-dev';

const KEY_HEADER = { alg: 'RS256', kid: 'dev' };
const TOKEN_LIFETIME_MS = 10 * MINUTE_MS;
const TEST_LOGINS = {
  apple: {
    iss: 'https://appleid.apple.com',
    sub: 'apple-tester',
    email: 'apple-tester@example.com',
    email_verified: 'true',
  },
  google: {
    iss: 'https://accounts.google.com',
    sub: 'google-tester',
    email: 'google-tester@example.com',
    email_verified: true,
    hd: 'example.com',
  },
};

/** Stands in for Apple and Google: signs ID tokens with a new key pair, whose public half is `jwks`. */
export async function createFakeIdentityProvider(clock) {
  const { privateKey, publicKey } = await generateKeyPair(KEY_HEADER.alg);
  return {
    jwks: { keys: [{ ...(await exportJWK(publicKey)), ...KEY_HEADER }] },
    /** `claims` holds the nonce and any overrides of the provider's test login. */
    signIdToken(provider, claims) {
      const exp = Math.floor((clock.getNow() + TOKEN_LIFETIME_MS) / SECOND_MS);
      return new SignJWT({ ...TEST_LOGINS[provider], aud: CLIENT_ID, exp, ...claims })
        .setProtectedHeader(KEY_HEADER)
        .sign(privateKey);
    },
  };
}
