// npm run dev [-- --live-weather]: starts the dev backend on PORT and the web app on WEB_PORT.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import concurrently from 'concurrently';
import { CommandError, exitWithError } from '../backend/app/errors.js';
import { createListenError } from '../backend/app/startServer.js';
import { generatePublicDirectory } from '../scripts/publicDirectory.js';
import { createDatabaseIfMissing } from './backend/localDatabase.js';
import { getDevSettings } from './backend/settings.js';

const DEFAULT_WEB_PORT = 8081;
const POLL_INTERVAL_MS = 250;
const KILL_TIMEOUT_MS = 3000;

/** Returns `port` if it is free. Port 0 selects a free one. */
async function checkPort(host, port, settingName) {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw createListenError(error, port, settingName);
  }
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

async function waitUntilServing(url) {
  const isServing = () =>
    fetch(url).then(
      () => true,
      () => false,
    );
  while (!(await isServing())) await delay(POLL_INTERVAL_MS, null, { ref: false });
}

async function startDevelopment(flags) {
  if (flags.some((flag) => flag !== '--live-weather')) {
    throw new CommandError('Usage: npm run dev [-- --live-weather]');
  }
  const { DATABASE_URL, HOST, PORT } = getDevSettings();
  const apiPort = await checkPort(HOST, PORT, 'PORT');
  const webPort = await checkPort('localhost', Number(process.env.WEB_PORT || DEFAULT_WEB_PORT), 'WEB_PORT');
  await createDatabaseIfMissing(DATABASE_URL);
  await generatePublicDirectory(`${import.meta.dirname}/public`);

  const apiUrl = `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${apiPort}`;
  const webUrl = `http://localhost:${webPort}`;
  const { result } = concurrently(
    [
      {
        name: 'backend',
        command: `node backend/server.js ${flags.join(' ')}`,
        env: { PORT: apiPort, CORS_ORIGINS: `${webUrl},http://127.0.0.1:${webPort}` },
      },
      {
        name: 'app',
        command: `expo start --web --localhost --port ${webPort}`,
        env: {
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          // Stops the download of React Native DevTools.
          EXPO_UNSTABLE_HEADLESS: '1',
          BROWSER: 'none',
        },
      },
    ],
    { cwd: import.meta.dirname, killOthersOn: ['success', 'failure'], killTimeout: KILL_TIMEOUT_MS },
  );
  Promise.all([`${apiUrl}/health`, webUrl].map(waitUntilServing)).then(() =>
    console.log(`\nNoonring is running at ${webUrl} (API: ${apiUrl}). Press Ctrl-C to stop.\n`),
  );
  // concurrently has already printed which process failed.
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

await startDevelopment(process.argv.slice(2)).catch(exitWithError);
