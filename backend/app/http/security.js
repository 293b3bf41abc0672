import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@noonring/core';
import { ApiError } from '../errors.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export async function registerSecurityHeaders(app, settings) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // Helmet's defaults include upgrade-insecure-requests, which breaks plain HTTP on a LAN.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web injects its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    // Any policy clears `window.opener` when the sign-in popup returns from the identity provider.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(cors, {
    origin: settings.CORS_ORIGINS.length > 0 && settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    strictPreflight: false,
  });
}

export function registerRateLimit(app, settings) {
  return app.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (request, { max }) =>
      new ApiError('rate_limited', `This IP address exceeded ${max} requests per minute.`),
  });
}
