import { citySchema, snapshotSchema } from '@noonring/core';
import * as v from 'valibot';

/** These requests carry no token, so the backend cannot link a location to an account. */
export function createUvApi(client) {
  return {
    getSnapshot: async ({ lat, lon }) =>
      v.parse(snapshotSchema, await client.get('/uv', { params: { lat, lon } })),
    searchCities: async (query, signal) =>
      v.parse(v.array(citySchema), await client.get('/cities', { params: { query }, signal })),
  };
}
