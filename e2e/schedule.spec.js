import { openPreview } from './support/preview';
import { expect, test } from './support/test';

// Without the ad banner, the add button is where toasts appear.
test.beforeEach(({ page }) =>
  openPreview(page, { sample: true, plan: 'lifetime' }),
);

test('a swipe on the month grid pages without opening a day', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Month' }).click();

  await page
    .getByLabel(/^Saturday 20 March/)
    .dragTo(page.getByLabel(/^Tuesday 16 March/), { steps: 10 });

  await expect(page.getByRole('heading', { name: 'April 2027' })).toBeVisible();
});

test('the add button stays reachable while a toast is shown', async ({
  page,
}) => {
  await page.getByLabel('Mark done: Send the invoice').click();
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await undoButton.hover();

  await page.getByLabel('New reminder').click({ trial: true });

  await expect(undoButton).toBeVisible();
});
