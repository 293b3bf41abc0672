import { SECOND_MS } from '@noonring/core';
import { CommandError } from './errors.js';
import { prepareDatabase } from './prepareDatabase.js';
import { readGeoNamesCities } from './services/cities/geoNames.js';

const DRAIN_TIMEOUT_MS = 15 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

export function createListenError(error, port, settingName) {
  return new CommandError(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the process that listens on it, or set ${settingName} to a free port.`
      : `Cannot listen on port ${port} (${error.message}). Check HOST and ${settingName}.`,
  );
}

async function drainRequests(app) {
  app.log.info('Draining requests');
  // close() ends only the connections that are idle now; the others would stay open for keep-alive.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  await app.close();
  process.exit(0);
}

/** Prepares the database, then serves `app` until SIGTERM or SIGINT. */
export async function startServer(app, { DATABASE_URL, HOST, PORT }) {
  await prepareDatabase({
    url: DATABASE_URL,
    cities: readGeoNamesCities(),
    reportProgress: (message) => app.log.info(message),
  });
  await app.listen({ host: HOST, port: PORT }).catch((error) => {
    throw createListenError(error, PORT, 'PORT');
  });
  // npm forwards a terminal's signal, so the same signal can arrive twice.
  let draining;
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (draining ??= drainRequests(app)));
}
