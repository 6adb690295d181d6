import { getTranslator } from '../../src/i18n/i18n';
import { SERVER_BUILD_TIMEOUT_MS, startDevServer } from '../../test/devServer';
import { test } from './test';

/**
 * Runs the Go dev server for the current test file. Returns preview conditions
 * whose `api` is set once the server listens.
 */
export function serveApi(conditions) {
  const servedConditions = { ...conditions };
  let server;

  test.beforeAll(async () => {
    test.setTimeout(SERVER_BUILD_TIMEOUT_MS);
    server = await startDevServer();
    servedConditions.api = server.url;
  });
  test.afterAll(() => server?.stop());
  return servedConditions;
}

/** Answers the requests to `path` in place of the server. */
export function stubResponse(page, path, { status, headers, json = {} }) {
  return page.route(
    url => url.pathname === path,
    route => route.fulfill({ status, headers, json }),
  );
}

/** Drives the sync screens on `page`, in the language of `t`. */
export function createSyncDriver(page, t = getTranslator('en')) {
  function pressControl(key, role = 'button') {
    return page
      .getByRole(role, { name: t(key) })
      .last()
      .click();
  }

  function waitForText(key) {
    return page.getByText(t(key)).last().waitFor();
  }

  function openSettings() {
    return pressControl('navigation.settings', 'tab');
  }

  /** Ends on the Sync screen with the new key shown. */
  async function turnSyncOn() {
    await openSettings();
    await pressControl('sync.switch', 'switch');
    await waitForText('sync.save.message');
  }

  /** Ends on the Sync screen in `status`. */
  async function setUpSync(status = 'synced') {
    await turnSyncOn();
    await pressControl('sync.save.confirm');
    await waitForText(`sync.status.${status}.title`);
  }

  return {
    pressControl,
    waitForText,
    openSettings,
    turnSyncOn,
    setUpSync,

    /** Also waits for the automatic backup that follows the first sync. */
    setUpSyncWithBackup: () =>
      Promise.all([
        page.waitForResponse(response => response.status() === 201, {
          timeout: 0,
        }),
        setUpSync(),
      ]),

    async submitKey(syncKey) {
      await page.getByRole('textbox').fill(syncKey);
      await pressControl('sync.enter.confirm');
    },

    async returnToSchedule() {
      await pressControl('common.back');
      await pressControl('navigation.schedule', 'tab');
    },
  };
}

/** Returns a function that makes a screenshot state of `prepare(driver, page)`. */
export function createStateDefiner(conditions) {
  return prepare => ({
    conditions,
    prepare: ({ page, t }) => prepare(createSyncDriver(page, t), page),
  });
}
