import { openPreview } from './support/preview';
import { expect, test } from './support/test';

const SWIPE_EVENTS = [
  ['mousePressed', 340],
  ['mouseMoved', 280],
  ['mouseMoved', 220],
  ['mouseMoved', 160],
  ['mouseMoved', 100],
  ['mouseReleased', 40],
];
const FRAME_SECONDS = 0.016;

/** Explicit timestamps give the swipe the same velocity on a slow machine. */
async function swipeLeft(page) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const [index, [type, x]] of SWIPE_EVENTS.entries()) {
    await session.send('Input.dispatchMouseEvent', {
      type,
      x,
      y: 200,
      button: 'left',
      timestamp: startSeconds + index * FRAME_SECONDS,
    });
  }
}

test('a swipe shows the next scenario, which opens a prefilled Editor', async ({
  page,
}) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'See how it works' }).click();
  await page.getByRole('button', { name: 'Try it' }).waitFor();

  await swipeLeft(page);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    'A weekly meeting at the office',
  );
  await page.getByRole('button', { name: 'Try it' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Team meeting',
  );
});
