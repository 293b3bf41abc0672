import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FRONTEND_DIRECTORY } from './expoCli.js';

/**
 * Copies frontend/public to `outputDirectory` for another Expo project, because Expo rejects a public directory
 * outside the project. Its service worker handles notifications and caches nothing, so edits show on reload.
 */
export async function generatePublicDirectory(outputDirectory) {
  await rm(outputDirectory, { recursive: true, force: true });
  await cp(path.join(FRONTEND_DIRECTORY, 'public'), outputDirectory, { recursive: true });
  await writeFile(
    path.join(outputDirectory, 'service-worker.js'),
    "importScripts('/worker/notificationClicks.js');\n",
  );
}
