import { createCodedError, isPlusActive } from '@noonring/core';
import { shallow } from 'zustand/vanilla/shallow';

export function createBillingActions({ store, services, actions }) {
  const { billing, clock } = services;

  function saveEntitlement(entitlement) {
    if (shallow(entitlement, store.getState().entitlement)) return;
    actions.saveRecords({ entitlement });
    actions.refreshUvIfDue();
  }

  /** Never rejects: while Billing is unreachable, the stored Entitlement applies until it expires. */
  async function refreshEntitlement() {
    const previousEntitlement = store.getState().entitlement;
    const entitlement = await actions.sendAuthorized(billing.getEntitlement).catch(() => null);
    // A purchase that completed meanwhile is newer than this response.
    if (entitlement && store.getState().entitlement === previousEntitlement) saveEntitlement(entitlement);
  }

  /** `plan` is trial, monthly or yearly. Rejects when Billing refuses it. */
  async function purchasePlan(plan) {
    try {
      saveEntitlement(await actions.sendAuthorized((token) => billing.purchase(plan, token)));
    } catch (error) {
      // Another device started the trial, which may still be running.
      if (error.code === 'trial_already_used') await refreshEntitlement();
      throw error;
    }
  }

  /** Rejects with the code `nothing_to_restore` unless the restored Entitlement grants Plus. */
  async function restorePurchases() {
    const entitlement = await actions.sendAuthorized(billing.restore);
    saveEntitlement(entitlement);
    if (!isPlusActive(entitlement, clock.getNow()))
      throw createCodedError('nothing_to_restore', 'The restored Entitlement is not active.');
  }

  return {
    refreshEntitlement,
    purchasePlan,
    restorePurchases,
    getPlusOffer: () => billing.getOffer(),
  };
}
