import { createCodedError } from '@noonring/core';
import { createEntitlementApi } from '../api/entitlementApi';

export const LIST_PRICES = { currency: 'GBP', monthly: 1.99, yearly: 11.99 };

function requireToken(token) {
  if (!token) throw createCodedError('sign_in_required', 'token is null; an Entitlement needs an account.');
  return token;
}

/** Billing on Noonring's own backend, which grants the trial and takes no payment. docs/plus.md has the interface. */
export function createBilling({ client }) {
  const api = createEntitlementApi(client);
  const getEntitlement = async (token) => api.getEntitlement(requireToken(token));

  async function purchase(plan, token) {
    if (plan !== 'trial') throw createCodedError('payments_unavailable', `plan ${plan} requires a payment.`);
    return api.startTrial(requireToken(token));
  }

  return {
    getOffer: async () => ({ prices: LIST_PRICES, acceptsPayments: false, requiresAccount: true }),
    getEntitlement,
    purchase,
    restore: getEntitlement,
  };
}
