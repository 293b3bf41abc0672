import { randomBytes } from 'node:crypto';
import { createApp } from '../../backend/app/createApp.js';
import { createAdapters } from '../../backend/app/services/createAdapters.js';
import { parseSettings } from '../../backend/app/settings.js';
import { replaceUvService } from '../../dev/backend/syntheticWeather.js';
import { createFakeWeatherSource } from '../fakes/weatherSource.js';

// No server can listen on port 0, so a connection to it fails at once.
const UNREACHABLE_ADDRESS = '127.0.0.1:0';

/** Returns a complete set of backend variables in which no address leaves the machine. */
export function createTestEnvironment(databaseUrl, overrides) {
  return {
    DATABASE_URL: databaseUrl,
    PORT: '0',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'Noonring <sign-in@noonring.test>',
    CONTACT_EMAIL: 'contact@noonring.test',
    // Nodemailer replaces port 0 with its default port.
    SMTP_URL: 'smtp://127.0.0.1:1',
    OPEN_METEO_URL: `http://${UNREACHABLE_ADDRESS}`,
    MET_NORWAY_URL: `http://${UNREACHABLE_ADDRESS}`,
    GOOGLE_JWKS_URL: `http://${UNREACHABLE_ADDRESS}`,
    APPLE_JWKS_URL: `http://${UNREACHABLE_ADDRESS}`,
    ...overrides,
  };
}

/**
 * Starts the real app in this process on a free loopback port.
 * @param weatherSources Injected sources, or null for the real adapters at the addresses in `environment`.
 * @param environment Setting overrides, as environment variables.
 */
export async function startBackend({
  databaseUrl,
  clock,
  weatherSources = [createFakeWeatherSource()],
  staticDirectory,
  environment,
}) {
  const settings = parseSettings(createTestEnvironment(databaseUrl, environment));
  const adapters = createAdapters(settings, clock);
  if (weatherSources) adapters.weatherSources = weatherSources;
  if (!environment?.SMTP_URL) {
    adapters.mailer = { sendMail: () => Promise.reject(new Error('environment.SMTP_URL is not set')) };
  }
  const logLines = [];
  const loggerOptions = { stream: { write: (line) => logLines.push(line) } };
  const app = await createApp({ settings, adapters, staticDirectory, loggerOptions });
  const clearWeatherCache = () => replaceUvService(app, adapters);
  weatherSources?.forEach((source) => source.onUpdate?.(clearWeatherCache));

  return {
    url: await app.listen({ host: settings.HOST, port: settings.PORT }),
    logLines,
    clearWeatherCache,
    async stop() {
      // A browser keeps opening connections while the server closes.
      app.server.on('connection', (socket) => socket.destroy()).closeAllConnections();
      await app.close();
    },
  };
}
