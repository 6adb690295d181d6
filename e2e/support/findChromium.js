const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * Returns CHROMIUM_PATH or the first Chromium on PATH. Without either it returns
 * undefined, and Playwright looks for its own download.
 */
function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(
    directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync);
}

module.exports = { findChromium };
