import { profileSchema, sunscreenSchema, uuidSchema } from '@noonring/core';
import * as v from 'valibot';
import { ApiError } from '../errors.js';

export async function syncRoutes(app) {
  const { accounts } = app.services;

  app.get('/profile', {
    schema: { summary: 'Get the profile', response: { 200: profileSchema } },
    handler: ({ account }) => accounts.getProfile(account.userId),
  });

  app.put('/profile', {
    schema: {
      summary: 'Store the profile if it is newer, and return the stored one',
      body: profileSchema,
      response: { 200: profileSchema },
    },
    handler: ({ account, body }) => accounts.saveProfile(account.userId, body),
  });

  app.get('/sunscreens', {
    schema: {
      summary: 'List the sunscreens, including deleted ones',
      response: { 200: v.array(sunscreenSchema) },
    },
    handler: ({ account }) => accounts.listSunscreens(account.userId),
  });

  app.put('/sunscreens/:id', {
    schema: {
      summary: 'Store a sunscreen if it is newer, and return the stored one',
      params: v.object({ id: uuidSchema }),
      body: v.partial(sunscreenSchema, ['id']),
      response: { 200: sunscreenSchema },
    },
    handler({ account, body, params: { id } }) {
      if ((body.id ?? id) !== id) throw new ApiError('invalid_request', 'id: Must equal the id in the path.');
      return accounts.saveSunscreen(account.userId, { ...body, id });
    },
  });
}
