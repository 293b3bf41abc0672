// Development entry point of the backend.
import { exitWithError } from '../../backend/app/errors.js';
import { startServer } from '../../backend/app/startServer.js';
import { createDevApp } from './createDevApp.js';
import { getDevSettings } from './settings.js';

/** Prints a JSON log line as plain text. Request lines are left out, so that sign-in codes stay in view. */
function printLogLine(line) {
  const { msg, err, req, source, reason } = JSON.parse(line);
  if (!req) console.log(...[msg, source, reason, err].filter(Boolean));
}

try {
  const settings = getDevSettings();
  const app = await createDevApp({
    settings,
    hasLiveWeather: process.argv.includes('--live-weather'),
    loggerOptions: { stream: { write: printLogLine } },
  });
  await startServer(app, settings);
} catch (error) {
  exitWithError(error);
}
