import { createSecretKey } from 'node:crypto';
import { DAY_MS } from '@noonring/core';
import { jwtVerify, SignJWT } from 'jose';
import { createUnauthorizedError } from '../../errors.js';
import { deleteToken, extendToken, findTokenAccount, insertToken } from '../../models/tokenModel.js';

const ALGORITHM = 'HS256';
const LIFETIME_MS = 90 * DAY_MS;

/** A bearer token is a JWT whose `jti` references a row of `tokens`. Deleting the row revokes it. */
export function createTokenService({ database, clock, secret }) {
  const key = createSecretKey(secret, 'utf8');

  async function createCredentials({ tokenId, userId, email }, now) {
    const token = await new SignJWT({ jti: tokenId, sub: userId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + LIFETIME_MS))
      .sign(key);
    return { token, userId, email };
  }

  async function issueToken(transaction, user) {
    const now = clock.getNow();
    const tokenId = await insertToken(transaction, user.userId, now + LIFETIME_MS);
    return createCredentials({ ...user, tokenId }, now);
  }

  /** Returns the token's account: `{ tokenId, userId, email }`. */
  async function authenticateToken(token) {
    const options = { algorithms: [ALGORITHM], currentDate: new Date(clock.getNow()) };
    const verification = await jwtVerify(token, key, options).catch(() => null);
    const account = verification && (await findTokenAccount(database, verification.payload.jti));
    if (!account) throw createUnauthorizedError();
    return account;
  }

  /** The new token keeps the `jti`, so a lost response signs nobody out and one logout revokes both. */
  async function renewToken(account) {
    const now = clock.getNow();
    await extendToken(database, account.tokenId, now + LIFETIME_MS);
    return createCredentials(account, now);
  }

  return {
    issueToken,
    authenticateToken,
    renewToken,
    revokeToken: ({ tokenId }) => deleteToken(database, tokenId),
  };
}
