import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const FRONTEND_DIRECTORY = path.resolve(import.meta.dirname, '../frontend');

const TREE_SHAKING_ENVIRONMENT = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
const CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI offline in `projectDirectory`. Resolves with `{ stdout, stderr }`; a rejection quotes stderr. */
export function runExpo(cliArguments, { projectDirectory = FRONTEND_DIRECTORY, environment } = {}) {
  return promisify(execFile)(process.execPath, [CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

/**
 * Writes the production bundles of `platforms` to `outputDirectory`, replacing its contents.
 * An export that includes the web is tree-shaken. Phone bundles match those that Xcode and Gradle build.
 */
export function exportApp({ platforms, outputDirectory, projectDirectory, environment, flags = [] }) {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  return runExpo(['export', ...platformFlags, '--output-dir', outputDirectory, ...flags], {
    projectDirectory,
    environment: { ...(platforms.includes('web') && TREE_SHAKING_ENVIRONMENT), ...environment },
  });
}
