import { expect, test } from './support/test';

test.use({ viewport: { width: 1200, height: 900 } });

test('the desktop controls drive the simulated phone', async ({ page }) => {
  await page.goto('/dev/');
  const phone = page.frameLocator('iframe');

  await page.getByRole('button', { name: 'Load sample data' }).click();
  await expect(phone.getByText('Send the invoice')).toBeVisible();

  await page.getByLabel('Time zone').selectOption('Pacific/Chatham');
  await expect(phone.getByText(/Your time zone changed/)).toBeVisible();

  await page.getByRole('button', { name: 'To the next notification' }).click();
  await expect(phone.getByRole('article').first()).toBeVisible();
});
