// Production entry point.
import { fileURLToPath } from 'node:url';
import { createApp } from './app/createApp.js';
import { exitWithError } from './app/errors.js';
import { createAdapters } from './app/services/createAdapters.js';
import { loadEnvironment, parseSettings } from './app/settings.js';
import { startServer } from './app/startServer.js';

try {
  const settings = parseSettings(loadEnvironment());
  const app = await createApp({
    settings,
    adapters: createAdapters(settings),
    staticDirectory: fileURLToPath(new URL('../frontend/dist', import.meta.url)),
  });
  await startServer(app, settings);
} catch (error) {
  exitWithError(error);
}
