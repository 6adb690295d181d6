import { openPreview } from './support/preview';
import { createSyncDriver, serveApi } from './support/sync';
import { expect, test } from './support/test';

const conditions = serveApi({ sample: true });

test('undoes a Done by restoring the automatic cloud backup', async ({
  page,
}) => {
  const driver = createSyncDriver(page);
  const markDoneButton = page.getByLabel('Mark done: Send the invoice');
  await openPreview(page, conditions);
  await driver.setUpSyncWithBackup();
  await driver.returnToSchedule();
  await markDoneButton.click();
  await markDoneButton.waitFor({ state: 'detached' });

  await driver.openSettings();
  await driver.pressControl('cloudBackups.title');
  await page.getByRole('button', { name: /in history/ }).click();
  await driver.pressControl('cloudBackups.restore.title');
  await driver.pressControl('backup.replace');
  await page.getByRole('dialog').getByRole('button').last().click();

  await expect(markDoneButton).toBeVisible();
});

test('sends feedback with sync off', async ({ page }) => {
  const driver = createSyncDriver(page);
  await openPreview(page, conditions);
  await driver.openSettings();
  await driver.pressControl('feedback.title');
  await page.getByRole('textbox', { name: 'Message' }).fill('会議 🔔');
  await page
    .getByRole('textbox', { name: 'Your email' })
    .fill('me@example.org');
  await page.getByRole('checkbox').click();

  await driver.pressControl('feedback.send');

  await expect(page.getByText('Thank you')).toBeVisible();
});
