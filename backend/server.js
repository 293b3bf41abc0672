// Production entry point.
import { fileURLToPath } from 'node:url';
import { exitWithError } from './app/errors.js';
import { createAdapters } from './app/services/createAdapters.js';
import { loadEnvironment, parseSettings } from './app/settings.js';
import { startServer } from './app/startServer.js';

try {
  const settings = parseSettings(loadEnvironment());
  await startServer({
    settings,
    adapters: createAdapters(settings),
    staticDirectory: fileURLToPath(new URL('../frontend/dist', import.meta.url)),
  });
} catch (error) {
  exitWithError(error);
}
