import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@noonring/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../errors.js';

// Checked in order, so a refused request does not count against the later limits.
const LIMITS = [
  { name: 'ip-hour', keyName: 'ipAddressHash', maxRequests: 60, windowMs: HOUR_MS },
  { name: 'email-burst', keyName: 'emailHash', maxRequests: 5, windowMs: 15 * MINUTE_MS },
  { name: 'email-day', keyName: 'emailHash', maxRequests: 20, windowMs: DAY_MS },
];

/** Counts code requests in PostgreSQL, shared by all instances. `keys` is `{ emailHash, ipAddressHash }`. */
export function createCodeRequestLimiter(database) {
  const limiters = LIMITS.map(({ name, keyName, maxRequests, windowMs }) => ({
    keyName,
    limiter: new RateLimiterPostgres({
      storeClient: database,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxRequests,
      duration: windowMs / SECOND_MS,
    }),
  }));

  async function consumeRequest(keys) {
    try {
      for (const { keyName, limiter } of limiters) await limiter.consume(keys[keyName]);
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      throw new ApiError('rate_limited', 'Too many sign-in codes were requested.', {
        retryAfterMs: rejection.msBeforeNext,
      });
    }
  }

  /** Reverses `consumeRequest` for the limits whose key is in `keys`. */
  async function refundRequest(keys) {
    for (const { keyName, limiter } of limiters) {
      if (keys[keyName]) await limiter.reward(keys[keyName]);
    }
  }

  return { consumeRequest, refundRequest };
}
