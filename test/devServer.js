import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

export const SERVER_BUILD_TIMEOUT_MS = 300000;

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const BINARY_PATH = path.join(__dirname, '..', 'build', 'dev-server');
const DEFAULT_DATABASE_URL = 'postgres:///zonebell_dev';

async function spawnServer(args, environment) {
  const child = spawn(BINARY_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HTTP_ADDRESS: '127.0.0.1:0', ...environment },
  });
  const exit = once(child, 'close');
  let log = '';
  child.stderr.on('data', chunk => {
    log += chunk;
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await exit;
  }

  let databaseName;
  for await (const line of createInterface({ input: child.stdout })) {
    databaseName ??= /^Temporary database (\S+)/.exec(line)?.[1];
    const url = /^API listening on (\S+)/.exec(line)?.[1];
    if (url) {
      return { url, databaseName, stop, readLog: () => log };
    }
  }
  await exit;
  throw new Error(`the dev server exited before listening: ${log}`);
}

/**
 * Starts the Go dev server on a free port and a temporary database, which its
 * `stop` drops.
 */
export async function startDevServer(environment, extraArgs = []) {
  await promisify(execFile)('go', ['build', '-o', BINARY_PATH, './dev'], {
    cwd: SERVER_DIRECTORY,
  });
  return spawnServer(['-temporary-database', ...extraArgs], environment);
}

/** Starts another instance, which a test may kill, on the database of `server`. */
export function startSecondInstance(server, address = '127.0.0.1:0') {
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  databaseUrl.pathname = server.databaseName;
  return spawnServer([], {
    DATABASE_URL: databaseUrl.href,
    HTTP_ADDRESS: address,
  });
}
