import { createCodedError, DAY_MS, FREE_ENTITLEMENT, toIsoString } from '@noonring/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { LIST_PRICES } from '../../frontend/services/billing';
import { useSimulation } from './simulation';

const PLAN_DURATIONS_MS = { trial: 7 * DAY_MS, monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };

/** The fake store's records. Like a real store's, they do not depend on the Noonring account. */
export const useFakeStore = create(
  persist(() => ({ entitlement: FREE_ENTITLEMENT, isRefusing: false }), { name: 'dev:billing' }),
);

/** Billing that charges nothing. `grantPlan`, `expirePlan` and `clearPurchases` are for the dev panel. */
export function createFakeBilling({ clock }) {
  function updateEntitlement(changes) {
    useFakeStore.setState(({ entitlement }) => ({ entitlement: { ...entitlement, ...changes } }));
  }

  function grantPlan(plan) {
    const trial = plan === 'trial';
    const expiresAt = toIsoString(clock.getNow() + PLAN_DURATIONS_MS[plan]);
    updateEntitlement({ plus: true, trial, expiresAt, platform: trial ? null : 'ios', hasUsedTrial: true });
  }

  async function getEntitlement() {
    if (useSimulation.getState().isNetworkFailing)
      throw createCodedError('network', 'Simulated network failure.');
    return useFakeStore.getState().entitlement;
  }

  async function purchase(plan) {
    const { hasUsedTrial } = await getEntitlement();
    if (useFakeStore.getState().isRefusing) throw createCodedError('purchase_refused', 'isRefusing is true.');
    if (plan === 'trial' && hasUsedTrial)
      throw createCodedError('trial_already_used', 'hasUsedTrial is true.');
    grantPlan(plan);
    return getEntitlement();
  }

  return {
    getOffer: async () => ({ prices: LIST_PRICES, acceptsPayments: true, requiresAccount: false }),
    getEntitlement,
    purchase,
    restore: getEntitlement,
    grantPlan,
    expirePlan: () =>
      updateEntitlement({
        plus: false,
        trial: false,
        expiresAt: toIsoString(clock.getNow()),
        hasUsedTrial: true,
      }),
    clearPurchases: () => updateEntitlement(FREE_ENTITLEMENT),
  };
}
