import { createIntegerSchema, DAY_MS, oauthRequestSchema, toIsoString, uvSchema } from '@noonring/core';
import { createLocalJWKSet } from 'jose';
import * as v from 'valibot';
import { createApp } from '../../backend/app/createApp.js';
import { withConnection } from '../../backend/app/database.js';
import { createAdapters } from '../../backend/app/services/createAdapters.js';
import { CLIENT_ID, createFakeIdentityProvider } from './identityProvider.js';
import { createSimulatedWeatherSource } from './simulatedWeatherSource.js';
import { replaceUvService } from './syntheticWeather.js';

const INITIAL_STATE = { uvOverride: null, clockOffsetMs: 0, isWeatherFailing: false };
const MAX_CLOCK_OFFSET_MS = 3650 * DAY_MS;

const stateChangesSchema = v.partial(
  v.object({
    uvOverride: v.nullable(uvSchema),
    clockOffsetMs: createIntegerSchema(-MAX_CLOCK_OFFSET_MS, MAX_CLOCK_OFFSET_MS),
    isWeatherFailing: v.boolean(),
  }),
);

/** Returns the real app with a movable clock, an inbox, a fake identity provider and the `/dev` routes. */
export async function createDevApp({ settings, hasLiveWeather, loggerOptions }) {
  const state = { ...INITIAL_STATE };
  const inbox = [];
  const clock = { getNow: () => Date.now() + state.clockOffsetMs };
  const liveSources = hasLiveWeather && createAdapters(settings).weatherSources;
  const identityProvider = await createFakeIdentityProvider(clock);
  const providerAdapter = { clientIds: [CLIENT_ID], getKey: createLocalJWKSet(identityProvider.jwks) };

  function selectWeatherSources() {
    if (state.isWeatherFailing) return [];
    return liveSources && state.uvOverride === null
      ? liveSources
      : [createSimulatedWeatherSource(state.uvOverride)];
  }

  async function sendMail({ to, subject, text }) {
    inbox.unshift({ to, subject, text, sentAt: toIsoString(clock.getNow()) });
    app.log.info(`Mail to ${to}: ${subject}`);
  }

  function updateState(changes) {
    Object.assign(state, changes);
    replaceUvService(app, { clock, weatherSources: selectWeatherSources() });
    return state;
  }

  const app = await createApp({
    settings,
    loggerOptions,
    adapters: {
      clock,
      weatherSources: selectWeatherSources(),
      mailer: { sendMail },
      identityProviders: { apple: providerAdapter, google: providerAdapter },
    },
  });

  app.get('/dev/state', () => state);
  app.put('/dev/state', { schema: { body: stateChangesSchema } }, ({ body }) => updateState(body));
  app.get('/dev/inbox', () => inbox);
  app.post('/dev/id-token', {
    schema: { body: v.pick(oauthRequestSchema, ['provider', 'nonce']) },
    handler: async ({ body: { provider, nonce } }) => ({
      idToken: await identityProvider.signIdToken(provider, { nonce }),
    }),
  });
  app.post('/dev/reset', async () => {
    await withConnection(settings.DATABASE_URL, (client) =>
      client.query('TRUNCATE users, sign_in_codes, rate_limits CASCADE'),
    );
    inbox.length = 0;
    return updateState(INITIAL_STATE);
  });
  return app;
}
