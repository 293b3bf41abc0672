export function createBillingActions() {
  return { refreshEntitlement: async () => {} };
}
