import { test as base, expect } from '@playwright/test';
import { createFakeClock } from '../fakes/clock.js';
import { createFakeWeatherSource } from '../fakes/weatherSource.js';
import { CONTEXT_OPTIONS, createAppDriver, WEB_BUILD_DIRECTORY } from '../support/appDriver.js';
import { startBackend } from '../support/backend.js';
import { startSmtpServer } from '../support/smtpServer.js';

// Longer than any timeout with which the app watches the clock.
const TIMER_FLUSH_MS = 16_000;

/** Pins the browser's time to `clock` and collects the context's errors. Returns a function that detaches it. */
async function attachContext(context, clock, errors) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
      errors.push(message.text());
  });
  await context.clock.setFixedTime(clock.getNow());
  return clock.startInterval(async () => {
    await context.clock.setFixedTime(clock.getNow());
    await context.clock.fastForward(TIMER_FLUSH_MS);
  });
}

/** Each test gets the real backend, with a fake weather source and a clock that it shares with the browser. */
export const test = base.extend({
  clock: ({}, provide) => provide(createFakeClock()),
  weather: ({}, provide) => provide(createFakeWeatherSource({ uv: 4 })),
  backendEnvironment: [{}, { option: true }],

  /** A test fails if any error remains here when it ends. */
  async browserErrors({}, provide) {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  async smtp({}, provide) {
    const smtp = await startSmtpServer();
    await provide(smtp);
    await smtp.stop();
  },

  async backend({ clock, weather, smtp, backendEnvironment }, provide) {
    const backend = await startBackend({
      databaseUrl: process.env.E2E_DATABASE_URL,
      clock,
      weatherSources: [weather],
      staticDirectory: WEB_BUILD_DIRECTORY,
      environment: { SMTP_URL: smtp.url, ...backendEnvironment },
    });
    await provide(backend);
    await backend.stop();
  },

  async app({ context, page, backend, clock, browserErrors }, provide) {
    await attachContext(context, clock, browserErrors);
    await provide(createAppDriver(page, backend.url));
  },

  /** A second device: its own browser context on the same backend and clock. */
  async secondApp({ browser, backend, clock, browserErrors }, provide) {
    const context = await browser.newContext(CONTEXT_OPTIONS);
    const detachContext = await attachContext(context, clock, browserErrors);
    await provide(createAppDriver(await context.newPage(), backend.url));
    detachContext();
    await context.close();
  },
});

export { expect };
