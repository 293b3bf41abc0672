import { DAY_MS } from '@noonring/core';
import { ApiError } from '../../errors.js';
import { findEntitlement, insertTrial, updateGrant } from '../../models/entitlementModel.js';

const TRIAL_DURATION_MS = 7 * DAY_MS;

export function createEntitlementService({ database, clock }) {
  function toEntitlement({ isGranted = false, trialExpiresAt = null } = {}) {
    const hasUsedTrial = trialExpiresAt !== null;
    const isInTrial = !isGranted && hasUsedTrial && trialExpiresAt.getTime() > clock.getNow();
    return {
      plus: isGranted || isInTrial,
      trial: isInTrial,
      expiresAt: isGranted ? null : trialExpiresAt,
      platform: null,
      hasUsedTrial,
    };
  }

  async function startTrial(userId) {
    const row = await insertTrial(database, userId, clock.getNow() + TRIAL_DURATION_MS);
    if (!row) throw new ApiError('trial_already_used', 'This account has already had its trial.');
    return toEntitlement(row);
  }

  return {
    getEntitlement: async (userId) => toEntitlement(await findEntitlement(database, userId)),
    startTrial,
    setGrant: (email, isGranted) => updateGrant(database, { email, isGranted, now: clock.getNow() }),
  };
}
