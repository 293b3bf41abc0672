import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '../frontend');

const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI offline in `projectDirectory`. Resolves with `{ stdout, stderr }`; a rejection quotes stderr. */
export function runExpo(cliArguments, { projectDirectory = FRONTEND_DIRECTORY, environment } = {}) {
  return promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

/** Writes the production bundles of `platforms` to `outputDirectory`, replacing its contents. */
export function exportApp({ platforms, outputDirectory, flags = [], ...runOptions }) {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  return runExpo(['export', ...platformFlags, '--output-dir', outputDirectory, ...flags], runOptions);
}
