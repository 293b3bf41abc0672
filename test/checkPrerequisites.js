// Stops `npm test` with one line if PostgreSQL or Chromium is unavailable.
import { checkConnection } from '../backend/app/database.js';
import { CommandError, exitWithError } from '../backend/app/errors.js';
import { getDatabaseUrl } from '../dev/backend/localDatabase.js';
import { findChromium } from './support/chromium.js';

try {
  await checkConnection(getDatabaseUrl('postgres'));
  if (!findChromium()) {
    throw new CommandError('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
} catch (error) {
  exitWithError(error);
}
