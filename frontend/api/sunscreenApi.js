import { sunscreenSchema } from '@noonring/core';
import * as v from 'valibot';
import { buildAuthorization } from './client';

export function createSunscreenApi(client) {
  return {
    listSunscreens: async (token) =>
      v.parse(v.array(sunscreenSchema), await client.get('/sunscreens', buildAuthorization(token))),
    putSunscreen: async (token, sunscreen) =>
      v.parse(
        sunscreenSchema,
        await client.put(`/sunscreens/${sunscreen.id}`, sunscreen, buildAuthorization(token)),
      ),
  };
}
