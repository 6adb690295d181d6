const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/findChromium');

const PREVIEW_HOST = '127.0.0.1';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const PREVIEW_ORIGIN = `http://${PREVIEW_HOST}:${PREVIEW_PORT}`;

module.exports = defineConfig({
  timeout: 180000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    actionTimeout: 20000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.js',
      use: { deviceScaleFactor: 2, isMobile: true },
    },
  ],
  webServer: [
    {
      command: `npx metro serve --host ${PREVIEW_HOST} --port ${PREVIEW_PORT}`,
      // Waiting for the bundle keeps its first build out of the test timeout.
      url: `${PREVIEW_ORIGIN}/dev/index.bundle?platform=web&dev=true`,
      reuseExistingServer: true,
      timeout: 300000,
    },
  ],
});
