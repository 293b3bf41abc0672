import { emailSchema } from '@noonring/core';
import { errors, jwtVerify } from 'jose';
import * as v from 'valibot';
import { ApiError } from '../../errors.js';
import { insertIdentity, lockIdentity, upsertUser } from '../../models/userModel.js';

const CLOCK_TOLERANCE_SECONDS = 30;

const PROVIDER_RULES = {
  apple: { issuer: 'https://appleid.apple.com', isAuthoritative: () => true },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    // Google verifies a third-party address only once, and its owner may have changed since.
    isAuthoritative: (email, claims) => email.endsWith('@gmail.com') || Boolean(claims.hd),
  },
};

function getAuthoritativeEmail(provider, claims) {
  const { success, output: email } = v.safeParse(emailSchema, claims.email);
  // Apple sends `email_verified` as a string or a boolean.
  const isVerified = success && String(claims.email_verified) === 'true';
  return isVerified && PROVIDER_RULES[provider].isAuthoritative(email, claims) ? email : null;
}

export function createOauthSignInService({ database, clock, identityProviders, tokens }) {
  async function verifyIdToken({ provider, idToken, nonce }) {
    const { clientIds, getKey } = identityProviders[provider];
    if (clientIds.length === 0) {
      throw new ApiError('provider_not_configured', `This server has no client ID for ${provider}.`);
    }
    const resolveKey = (header) =>
      getKey(header).catch((cause) => {
        if (cause instanceof errors.JWKSNoMatchingKey || cause instanceof errors.JWKSMultipleMatchingKeys) {
          throw cause;
        }
        throw new ApiError('provider_unavailable', `Cannot load the signing keys of ${provider}.`, { cause });
      });
    const { payload } = await jwtVerify(idToken, resolveKey, {
      algorithms: ['RS256'],
      issuer: PROVIDER_RULES[provider].issuer,
      audience: clientIds,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(clock.getNow()),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error) => {
      if (error instanceof ApiError) throw error;
      throw new ApiError('invalid_id_token', `idToken: Invalid ${error.claim ?? 'format or signature'}.`);
    });
    if (payload.nonce !== nonce) throw new ApiError('invalid_id_token', 'idToken: Invalid nonce.');
    return payload;
  }

  async function signIn(request) {
    const claims = await verifyIdToken(request);
    const identity = { provider: request.provider, subject: claims.sub };
    return database.runTransaction(async (transaction) => {
      let user = await lockIdentity(transaction, identity);
      if (!user) {
        user = await upsertUser(transaction, getAuthoritativeEmail(request.provider, claims), clock.getNow());
        await insertIdentity(transaction, identity, user.userId);
      }
      return tokens.issueToken(transaction, user);
    });
  }

  return { signIn };
}
