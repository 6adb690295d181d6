import { createEditorDriver } from './support/editor';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1200, height: 900 } });

test.beforeEach(async ({ page }) => {
  await page.goto('/dev/?time=2027-03-09T08:41:00Z&zone=Europe/Berlin');
  await page.getByRole('button', { name: 'Load sample data' }).click();
  await getPhone(page).getByText('Send the invoice').waitFor();
});

function getPhone(page) {
  return page.frameLocator('iframe');
}

test('the zone control changes the zone of the phone', async ({ page }) => {
  await page.getByLabel('Time zone').selectOption('Pacific/Chatham');

  await expect(
    getPhone(page).getByText(/Your time zone changed/),
  ).toBeVisible();
});

test('the clock control delivers the next notification', async ({ page }) => {
  await page.getByRole('button', { name: 'To the next notification' }).click();

  await expect(getPhone(page).getByRole('article').first()).toBeVisible();
});

test('the erase control restarts the app without reminders', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Erase all data' }).click();

  await expect(getPhone(page).getByText('No reminders yet')).toBeVisible();
});

test('the date dialog sets the day chosen in its grid', async ({ page }) => {
  const phone = getPhone(page);
  const editor = createEditorDriver(phone);
  await editor.pressControl('schedule.add');
  await editor.pressControl('editor.date');

  await editor.pressControl('schedule.calendar.nextMonth');
  await phone.getByRole('button', { name: '20', exact: true }).click();
  await editor.pressControl('common.done');

  await expect(phone.getByLabel('Date, Tue 20 Apr')).toBeVisible();
});
