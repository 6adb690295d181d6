import { downloadFile, pickFile } from './support/backup';
import { getDeviceState, openPreview } from './support/preview';
import { expect, test } from './support/test';

test('an exported backup restores deleted history and survives a relaunch', async ({
  page,
}) => {
  const historyRows = page.getByRole('button', {
    name: /local, (Pending|Done|Dismissed|Skipped)$/,
  });
  await openPreview(page, { sample: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  const file = await downloadFile(page, 'Export JSON');
  expect(file.name).toBe('zonebell-backup-2027-03-09.json');

  await page.getByRole('tab', { name: 'Recents' }).click();
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Delete selected' }).click();
  await expect(page.getByText('7 items deleted')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pickFile(page, 'Import JSON', file.text);
  await expect(page.getByText('7 stay deleted')).toBeVisible();
  await page.getByRole('button', { name: 'Replace' }).click();
  await page.getByRole('button', { name: 'Replace all' }).click();
  await expect(page.getByText('Backup imported')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Recents' }).click();
  await expect(historyRows).toHaveCount(7);
  expect((await getDeviceState(page)).badgeCount).toBe(1);
});
