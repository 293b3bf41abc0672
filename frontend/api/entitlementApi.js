import { entitlementSchema } from '@noonring/core';
import * as v from 'valibot';
import { buildAuthorization } from './client';

export function createEntitlementApi(client) {
  return {
    getEntitlement: async (token) =>
      v.parse(entitlementSchema, await client.get('/entitlement', buildAuthorization(token))),
    startTrial: async (token) =>
      v.parse(entitlementSchema, await client.post('/entitlement/trial', {}, buildAuthorization(token))),
  };
}
