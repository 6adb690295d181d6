import { openPreview } from './support/preview';
import { expect, test } from './support/test';

test('a swipe shows the next scenario, which opens a prefilled Editor', async ({
  page,
}) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'See how it works' }).click();
  await page.getByRole('button', { name: 'Try it' }).waitFor();

  await page.mouse.move(340, 200);
  await page.mouse.down();
  await page.mouse.move(40, 200, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'A weekly meeting at the office',
  );
  await page.getByRole('button', { name: 'Try it' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Team meeting',
  );
});
