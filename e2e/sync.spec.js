import { createEditorDriver } from './support/editor';
import {
  changeDevice,
  getDeviceState,
  openPreview,
  openReminder,
} from './support/preview';
import { createSyncDriver, serveApi } from './support/sync';
import {
  collectConsoleProblems,
  expect,
  test as baseTest,
} from './support/test';

const conditions = serveApi();

const test = baseTest.extend({
  /** A device with the sample data and sync on, showing the Schedule. */
  async phone({ page, context }, runTest) {
    const driver = createSyncDriver(page);
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openPreview(page, { ...conditions, sample: true });
    await driver.setUpSync();
    await driver.pressControl('sync.link.title');
    await driver.pressControl('sync.key.copy');
    await driver.pressControl('common.close');
    await driver.returnToSchedule();
    await runTest(page);
  },

  /** A device in Tokyo, linked with the key that `phone` copied. */
  async tablet({ browser, phone }, runTest) {
    const context = await browser.newContext();
    const problems = collectConsoleProblems(context);
    const page = await context.newPage();
    const driver = createSyncDriver(page);
    await openPreview(page, { ...conditions, zone: 'Asia/Tokyo' });
    await page.getByRole('button', { name: 'Restore my reminders' }).click();
    await page.getByRole('button', { name: /sync key/ }).click();
    await driver.submitKey(
      await phone.evaluate(() => navigator.clipboard.readText()),
    );
    await page.getByText('Send the invoice').waitFor();
    await runTest(page);
    await context.close();
    expect(problems).toEqual([]);
  },
});

// Each test loads the app in two browsers.
test.slow();

async function renameReminder(page, title, newTitle) {
  const editor = createEditorDriver(page);
  await openReminder(page, title);
  await editor.pressControl('common.edit');
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await editor.pressControl('common.save');
}

async function getBadgeCount(page) {
  return (await getDeviceState(page)).badgeCount;
}

test('shows an edit on a linked device without a reload', async ({
  phone,
  tablet,
}) => {
  await renameReminder(phone, 'Design review', 'Sprint review');

  await expect(tablet.getByText('Sprint review').first()).toBeVisible();
});

test('clears the badge of a linked device on Done', async ({
  phone,
  tablet,
}) => {
  expect(await getBadgeCount(phone)).toBe(1);

  await tablet.getByLabel('Mark done: Send the invoice').click();

  await expect.poll(() => getBadgeCount(phone)).toBe(0);
});

test('delivers an offline edit after a relaunch and a reconnect', async ({
  phone,
  tablet,
}) => {
  await changeDevice(phone, { isConnected: false });
  await renameReminder(phone, 'Design review', 'Sprint review');
  await phone
    .getByRole('button', { name: 'Sprint review, ' })
    .first()
    .waitFor();
  await phone.reload();
  await createSyncDriver(phone).openSettings();
  await expect(phone.getByText('Offline, 1 change waiting')).toBeVisible();

  await changeDevice(phone, { isConnected: true });

  await expect(tablet.getByText('Sprint review').first()).toBeVisible();
});
