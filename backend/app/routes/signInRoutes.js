import { normalizeIP } from '@fastify/rate-limit';
import { emailSchema, oauthRequestSchema, signInCodeSchema, signInResponseSchema } from '@noonring/core';
import * as v from 'valibot';

export async function signInRoutes(app) {
  const { emailSignIn, oauthSignIn } = app.services;

  app.post('/auth/code/request', {
    schema: {
      summary: 'Email a six-digit sign-in code',
      body: v.object({ email: emailSchema }),
      response: { 204: v.null() },
    },
    async handler({ body, ip }, reply) {
      // normalizeIP maps an IPv6 address to its /64 network. `ip` is undefined once the socket has closed.
      await emailSignIn.requestCode(body.email, normalizeIP(ip ?? ''));
      reply.code(204);
    },
  });

  app.post('/auth/code/verify', {
    schema: {
      summary: 'Exchange an emailed code for a bearer token',
      body: v.object({ email: emailSchema, code: signInCodeSchema }),
      response: { 200: signInResponseSchema },
    },
    handler: ({ body }) => emailSignIn.verifyCode(body.email, body.code),
  });

  app.post('/auth/oauth', {
    schema: {
      summary: 'Exchange an Apple or Google ID token for a bearer token',
      body: oauthRequestSchema,
      response: { 200: signInResponseSchema },
    },
    handler: ({ body }) => oauthSignIn.signIn(body),
  });
}
