import { entitlementSchema } from '@noonring/core';

export async function entitlementRoutes(app) {
  const { entitlements } = app.services;

  app.get('/entitlement', {
    schema: { summary: "Get the account's entitlement to Plus", response: { 200: entitlementSchema } },
    handler: ({ account }) => entitlements.getEntitlement(account.userId),
  });

  app.post('/entitlement/trial', {
    schema: { summary: 'Start the 7-day trial, once per account', response: { 200: entitlementSchema } },
    handler: ({ account }) => entitlements.startTrial(account.userId),
  });
}
