import { buildId, buildRecurrence, buildReminder } from '../../test/builders';
import { changeDevice } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';
import { createStateDefiner, serveApi, stubResponse } from '../support/sync';

const UNKNOWN_KEY = '7'.repeat(26);

const defineState = createStateDefiner(
  serveApi({ sample: true, platform: 'ios' }),
);

/** The "Your data" group of Settings after `prepare`. */
function defineSettingsState(prepare) {
  return defineState(async (driver, page) => {
    await prepare(driver, page);
    await driver.pressControl('common.back');
    await page
      .getByRole('switch')
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
  });
}

/** The Schedule after `prepare`. */
function defineBannerState(prepare) {
  return defineState(async (driver, page) => {
    await prepare(driver, page);
    await driver.returnToSchedule();
  });
}

async function openSyncScreen(driver) {
  await driver.openSettings();
  await driver.pressControl('sync.devicesRow');
}

async function syncOffline(driver, page) {
  await changeDevice(page, { isConnected: false });
  await driver.setUpSync('offline');
}

async function failSync(driver, page) {
  await stubResponse(page, '/accounts', { status: 503 });
  await driver.setUpSync('failed');
}

async function rejectRecords(driver, page) {
  await page.route('**/sync/push', route => {
    const { reminders, places } = route.request().postDataJSON();
    const rejectedRecords = [
      { id: reminders[0].id, code: 'quota_exceeded' },
      { id: places[0].id, code: 'invalid_record' },
    ];
    return route.fulfill({ json: { rejectedRecords } });
  });
  await driver.setUpSync('rejected');
}

async function removeKey(driver, page) {
  await driver.setUpSync();
  await changeDevice(page, { syncKey: null });
}

defineScreenshots('sync', {
  off: defineState(openSyncScreen),
  'save-key': defineState(driver => driver.turnSyncOn()),
  'unsaved-key': defineState(async driver => {
    await driver.turnSyncOn();
    await driver.pressControl('common.close');
  }),
  syncing: defineState(async (driver, page) => {
    await page.route('**/accounts', () => {});
    await driver.setUpSync('syncing');
  }),
  synced: defineState(driver => driver.setUpSync()),
  link: defineState(async driver => {
    await driver.setUpSync();
    await driver.pressControl('sync.link.title');
  }),
  'unknown-key': defineState(async driver => {
    await openSyncScreen(driver);
    await driver.pressControl('sync.enter.title');
    await driver.submitKey(UNKNOWN_KEY);
    await driver.waitForText('sync.enter.unknown');
  }),
  delete: defineState(async driver => {
    await driver.setUpSync();
    await driver.pressControl('sync.delete.action');
  }),
  offline: defineState(syncOffline),
  failed: defineState(failSync),
  throttled: defineState(async (driver, page) => {
    const headers = {
      'Retry-After': '60',
      'Access-Control-Expose-Headers': 'Retry-After',
    };
    await stubResponse(page, '/accounts', { status: 429, headers });
    await driver.setUpSync('throttled');
  }),
  rejected: defineState(rejectRecords),
  'key-missing': defineState(removeKey),
  'new-key': defineState(async (driver, page) => {
    await removeKey(driver, page);
    await driver.pressControl('sync.newKey.action');
  }),
  'key-changed': defineState(async (driver, page) => {
    await driver.setUpSync();
    await changeDevice(page, { syncKey: UNKNOWN_KEY });
  }),

  'row-synced': defineSettingsState(driver => driver.setUpSync()),
  'row-offline': defineSettingsState(syncOffline),
  'row-failed': defineSettingsState(failSync),

  'banner-key-missing': defineBannerState(removeKey),
  'banner-update': defineBannerState(async (driver, page) => {
    const recurrence = buildRecurrence({ freq: 'hourly' });
    const json = {
      reminders: [buildReminder({ id: buildId(999), recurrence })],
      occurrences: [],
      places: [],
      nextSince: '2027-03-09T08:00:00Z',
      syncEpoch: '1',
    };
    await stubResponse(page, '/sync/pull', { json });
    await driver.setUpSync();
  }),
  'banner-deleted': defineBannerState(async (driver, page) => {
    await driver.setUpSync();
    await stubResponse(page, '/sync/pull', { status: 410 });
    await changeDevice(page, {});
  }),
});
