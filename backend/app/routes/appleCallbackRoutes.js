import formBody from '@fastify/formbody';
import { createTextSchema, getAppleReturnUrl } from '@noonring/core';
import * as v from 'valibot';
import { ApiError } from '../errors.js';

const NATIVE_APP_PROTOCOL = 'noonring:';

const optionalTextSchema = v.optional(v.string('Expected text.'));

/** Apple posts its result as a form, which expo-auth-session cannot read. This route turns it into a redirect. */
export async function appleCallbackRoutes(app, { allowedOrigins }) {
  await app.register(formBody);

  function isAllowedReturnUrl(url, { host, protocol }) {
    const origins = [...allowedOrigins, `https://${host}`, `${protocol}://${host}`];
    return url.protocol === NATIVE_APP_PROTOCOL || origins.includes(`${url.protocol}//${url.host}`);
  }

  app.post('/auth/apple/callback', {
    schema: {
      summary: "Relay Apple's form_post to the return URL in state",
      consumes: ['application/x-www-form-urlencoded'],
      body: v.object({
        state: createTextSchema(2048, 'Expected the state of the authorization request.'),
        id_token: optionalTextSchema,
        error: optionalTextSchema,
      }),
      response: { 303: v.null() },
    },
    handler(request, reply) {
      const returnUrl = URL.parse(getAppleReturnUrl(request.body.state));
      if (!returnUrl || !isAllowedReturnUrl(returnUrl, request)) {
        throw new ApiError('invalid_request', 'state: The return URL is not on the allowlist.');
      }
      // Browsers do not send a fragment to servers, so the ID token stays out of access logs.
      returnUrl.hash = new URLSearchParams(request.body).toString();
      return reply.redirect(returnUrl.href, 303);
    },
  });
}
