import { signInResponseSchema } from '@noonring/core';
import * as v from 'valibot';

export async function accountRoutes(app) {
  const { accounts, tokens } = app.services;

  app.post('/auth/refresh', {
    schema: { summary: 'Renew the bearer token for 90 days', response: { 200: signInResponseSchema } },
    handler: ({ account }) => tokens.renewToken(account),
  });

  app.post('/auth/logout', {
    schema: { summary: 'Revoke the bearer token', response: { 204: v.null() } },
    async handler({ account }, reply) {
      await tokens.revokeToken(account);
      reply.code(204);
    },
  });

  app.delete('/account', {
    schema: { summary: 'Delete the account with its data and tokens', response: { 204: v.null() } },
    async handler({ account }, reply) {
      await accounts.deleteAccount(account);
      reply.code(204);
    },
  });
}
