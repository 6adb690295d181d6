import { getTranslator } from '../src/i18n/i18n';
import { advanceClockTo, changeDevice, openPreview } from './support/preview';
import { navigateFromSettings } from './support/settings';
import { expect, test } from './support/test';

const t = getTranslator('en');

test('keeps the language and the theme after a reload', async ({ page }) => {
  await openPreview(page, { colorScheme: 'light' });
  await navigateFromSettings({ page, t }, 'settings.language');
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.getByRole('radio', { name: '森' }).click();

  await page.reload();
  await navigateFromSettings({ page, t: getTranslator('ja') });

  await expect(page.getByRole('radio', { name: '森' })).toBeChecked();
});

test('keeps a lifetime purchase after a reload offline', async ({ page }) => {
  await openPreview(page, { storeDelayMs: 0 });
  await page.getByRole('button', { name: 'Go Premium' }).click();
  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('Premium is now active').first().waitFor();

  await changeDevice(page, { isConnected: false });
  await page.reload();
  await navigateFromSettings({ page, t });

  await expect(page.getByLabel('Zonebell Premium, Lifetime')).toBeVisible();
  await expect(page.getByText('Go Premium')).toHaveCount(0);
});

test('delivers a test alert once notifications are allowed', async ({
  page,
}) => {
  await openPreview(page, { permission: 'denied' });
  await navigateFromSettings(
    { page, t },
    'alertCheck.title',
    'alertCheck.allow',
    'alertCheck.test.send',
  );

  await advanceClockTo(page, '2027-03-09T08:41:05Z');

  await expect(page.getByRole('article')).toContainText('Test alert');
});
