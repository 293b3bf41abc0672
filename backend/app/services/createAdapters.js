import { createRemoteJWKSet } from 'jose';
import { createSmtpMailer } from './accounts/smtpMailer.js';
import { systemClock } from './clock.js';
import { createMetNorwaySource } from './weather/metNorwaySource.js';
import { createOpenMeteoSource } from './weather/openMeteoSource.js';

/** Returns the real implementations of everything outside the process, except PostgreSQL. */
export function createAdapters(settings, clock = systemClock) {
  const userAgent = `Noonring/1 (${settings.CONTACT_EMAIL})`;
  const createProvider = (clientIds, jwksUrl) => ({
    clientIds,
    getKey: createRemoteJWKSet(new URL(jwksUrl)),
  });
  return {
    clock,
    weatherSources: [
      createOpenMeteoSource({
        origin: settings.OPEN_METEO_URL,
        apiKey: settings.OPEN_METEO_API_KEY,
        userAgent,
      }),
      createMetNorwaySource({ origin: settings.MET_NORWAY_URL, userAgent }),
    ],
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    identityProviders: {
      apple: createProvider(settings.APPLE_CLIENT_IDS, settings.APPLE_JWKS_URL),
      google: createProvider(settings.GOOGLE_CLIENT_IDS, settings.GOOGLE_JWKS_URL),
    },
  };
}
