import { buildId } from '../../test/builders';
import { changeDevice } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';
import { createStateDefiner, serveApi, stubResponse } from '../support/sync';

const BACKUPS = [
  ['2027-03-09T07:12:00.000Z', 12, 1248, 3],
  ['2027-03-02T06:55:00.000Z', 11, 1201, 3],
  ['2027-02-22T21:30:00.000Z', 11, 1163, 2],
  ['2026-12-28T10:04:00.000Z', 1, 0, 1],
].map(([createdAt, reminderCount, occurrenceCount, placeCount], index) => ({
  id: buildId(index),
  createdAt,
  reminderCount,
  occurrenceCount,
  placeCount,
}));

const defineState = createStateDefiner(serveApi({ sample: true }));

/** Opens the screen with sync on, after `beforeOpening`. */
async function openBackups(driver, beforeOpening) {
  await driver.setUpSyncWithBackup();
  await beforeOpening?.();
  await driver.pressControl('common.back');
  await driver.pressControl('cloudBackups.title');
}

async function openActions(driver, page) {
  await openBackups(driver);
  await page.getByRole('button', { name: /\d.* · / }).click();
}

function defineListingState(response) {
  return defineState((driver, page) =>
    openBackups(driver, () => stubResponse(page, '/backups', response)),
  );
}

defineScreenshots('cloud-backups', {
  list: defineListingState({ json: BACKUPS }),
  empty: defineListingState({ json: [] }),
  unavailable: defineListingState({ status: 501 }),
  loading: defineState((driver, page) =>
    openBackups(driver, () => page.route('**/backups', () => {})),
  ),
  offline: defineState((driver, page) =>
    openBackups(driver, () => changeDevice(page, { isConnected: false })),
  ),
  'sync-off': defineState(async driver => {
    await driver.openSettings();
    await driver.pressControl('cloudBackups.title');
  }),
  'upload-failed': defineState(async (driver, page) => {
    await openBackups(driver);
    await driver.waitForText('cloudBackups.list.section');
    await changeDevice(page, { isConnected: false });
    await driver.pressControl('cloudBackups.backUpNow');
  }),
  actions: defineState(openActions),
  delete: defineState(async (driver, page) => {
    await openActions(driver, page);
    await driver.pressControl('cloudBackups.delete.action');
  }),
  restore: defineState(async (driver, page) => {
    await openActions(driver, page);
    await driver.pressControl('cloudBackups.restore.title');
    await driver.waitForText('backup.mergeHint');
  }),
});
