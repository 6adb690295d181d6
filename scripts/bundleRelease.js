// Builds the release bundle of each platform, compiles it to Hermes bytecode,
// and fails if it contains development or test code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'bundles');
const FORBIDDEN_DIRECTORIES = ['__tests__', 'bench', 'dev', 'e2e', 'test'];
const HERMESC_DIRECTORIES = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

function runCommand(command, args) {
  execFileSync(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function assertOnlyReleaseModules(sourceMapPath) {
  const { sections } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const modules = sections
    .flatMap(section => section.map.sources)
    .map(file => path.relative(PROJECT_DIRECTORY, file));
  if (!modules.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list index.js as a source`);
  }
  const forbiddenModules = modules.filter(file =>
    FORBIDDEN_DIRECTORIES.includes(file.split(path.sep)[0]),
  );
  if (forbiddenModules.length > 0) {
    throw new Error(`release bundle contains ${forbiddenModules.join(', ')}`);
  }
}

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand('react-native', [
    'bundle',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertOnlyReleaseModules(`${bundlePath}.map`);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (fs.statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

// These bundles are only checked, never shipped, so any HTTPS address serves.
process.env.ZONEBELL_API_URL ??= 'https://api.invalid';

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
