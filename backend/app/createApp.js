import Fastify from 'fastify';
import { MAX_BODY_BYTES, sendError } from './http/errorHandler.js';
import { createLoggingOptions, logResponse } from './http/logging.js';
import { registerOpenApi } from './http/openApi.js';
import { registerRateLimit, registerSecurityHeaders } from './http/security.js';
import { registerValidation } from './http/validation.js';
import { accountRoutes } from './routes/accountRoutes.js';
import { appleCallbackRoutes } from './routes/appleCallbackRoutes.js';
import { entitlementRoutes } from './routes/entitlementRoutes.js';
import { healthRoutes } from './routes/healthRoutes.js';
import { signInRoutes } from './routes/signInRoutes.js';
import { syncRoutes } from './routes/syncRoutes.js';
import { uvRoutes } from './routes/uvRoutes.js';
import { webAppRoutes } from './routes/webAppRoutes.js';
import { createServices } from './services/createServices.js';

const REQUEST_TIMEOUT_MS = 30_000;

async function authenticatedRoutes(app) {
  app.decorateRequest('account', null);
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  // preParsing runs after the rate limiter's onRequest hook and before the body is read.
  app.addHook('preParsing', async (request) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.account = await app.services.tokens.authenticateToken(token);
  });
  app.register(accountRoutes).register(syncRoutes).register(entitlementRoutes);
}

async function apiRoutes(app, { settings }) {
  await registerRateLimit(app, settings);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.register(uvRoutes).register(signInRoutes).register(authenticatedRoutes);
  app.register(appleCallbackRoutes, { allowedOrigins: settings.CORS_ORIGINS });
}

/**
 * Returns the Fastify instance, not yet listening.
 * @param settings The result of `parseSettings`.
 * @param adapters `{ clock, weatherSources, mailer, identityProviders }`, as from `createAdapters`.
 * @param staticDirectory Absolute path of the web build. If it does not exist, only the API is served.
 * @param loggerOptions Pino options, such as `level` and `stream`.
 */
export async function createApp({ settings, adapters, staticDirectory, loggerOptions }) {
  const app = Fastify({
    ...createLoggingOptions(loggerOptions),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.decorate('services', createServices({ settings, adapters, logger: app.log }));
  app.addHook('onClose', () => app.services.close());
  app.addHook('onResponse', logResponse);
  app.setErrorHandler(sendError);
  registerValidation(app);
  await registerSecurityHeaders(app, settings);
  await registerOpenApi(app);
  app.register(apiRoutes, { settings }).register(healthRoutes).register(webAppRoutes, { staticDirectory });
  return app;
}
