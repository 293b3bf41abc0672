import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MAX_OUTPUT_LENGTH = 1_000_000;

/** Runs a script of the project with only `environment` and the PG* variables, away from any `.env` file. */
export function spawnScript([script, ...scriptArguments], environment) {
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, [path.join(ROOT_DIRECTORY, script), ...scriptArguments], {
    cwd: import.meta.dirname,
    env: { ...Object.fromEntries(postgresVariables), ...environment },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].on('data', (chunk) => {
      if (output[name].length < MAX_OUTPUT_LENGTH) output[name] += chunk;
    });
  }
  return { child, output, result: once(child, 'close').then(([exitCode]) => ({ exitCode, ...output })) };
}

/** Starts a backend entry point in its own process and resolves once it listens. */
export async function startBackendProcess(environment, script = 'backend/server.js') {
  const { child, output, result } = spawnScript([script], environment);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function findUrl() {
      const match = /Server listening at ([^"]+)"/.exec(output.stdout);
      if (!match) return;
      child.stdout.off('data', findUrl);
      resolve(match[1]);
    });
    result.then(({ stderr }) => reject(new Error(`${script} exited before listening: ${stderr}`)));
  });
  return {
    url,
    pid: child.pid,
    output,
    /** Resolves to `{ exitCode, stdout, stderr }`. */
    stop(signal = 'SIGKILL') {
      child.kill(signal);
      return result;
    },
  };
}
