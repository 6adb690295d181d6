// Starts Metro and the development API server, and stops both on Ctrl-C. The
// app works offline, so Metro keeps running when the server cannot start.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PLACES_PATH = path.join(PROJECT_DIRECTORY, 'build', 'places.txt');
const SERVER_PATH = path.join(PROJECT_DIRECTORY, 'build', 'dev-server');
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

const shutdown = new AbortController();

/** Resolves whether `command` succeeded. Rejects if it cannot be started. */
async function runCommand(command, args, stdin = 'ignore') {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    signal: shutdown.signal,
    stdio: [stdin, 'inherit', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

async function writePlacesFile() {
  if (!fs.existsSync(PLACES_PATH)) {
    await runCommand('node', ['dev/places/writeGeoNamesFile.js', PLACES_PATH]);
  }
}

async function runServer() {
  // `go run` would not pass the termination signal on to the server.
  const [isBuilt] = await Promise.all([
    runCommand('go', ['-C', 'server', 'build', '-o', SERVER_PATH, './dev']),
    writePlacesFile(),
  ]);
  if (isBuilt) {
    await runCommand(SERVER_PATH, ['-places', PLACES_PATH]);
  }
}

async function runMetro() {
  const args = ['start', '--port', METRO_PORT];
  try {
    const isSuccess = await runCommand('react-native', args, 'inherit');
    process.exitCode = isSuccess ? 0 : 1;
  } finally {
    shutdown.abort();
  }
}

function reportError(error) {
  if (error.code === 'ENOENT' && error.path === 'go') {
    console.error(
      'The API server cannot run: install Go from https://go.dev/dl/. The app works offline meanwhile.',
    );
  } else if (error.name !== 'AbortError') {
    console.error(error);
    process.exitCode = 1;
  }
}

process.on('SIGINT', () => shutdown.abort());
process.on('SIGTERM', () => shutdown.abort());

console.log(`Zonebell preview: http://localhost:${METRO_PORT}/dev/`);
runMetro().catch(reportError);
runServer().catch(reportError);
