import { expect } from './test';

/** Tuesday 9 March 2027, 09:41 in Berlin. */
const DEFAULT_CONDITIONS = {
  time: '2027-03-09T08:41:00Z',
  zone: 'Europe/Berlin',
  locale: 'en-GB',
  colorScheme: 'dark',
};

/** `conditions` are the preview's URL parameters; null omits a default. */
export async function openPreview(page, conditions) {
  const parameters = Object.entries({
    ...DEFAULT_CONDITIONS,
    ...conditions,
  }).filter(([, value]) => value !== null);
  await page.goto(`/dev/?${new URLSearchParams(parameters)}`);
  await page.getByRole('heading').first().waitFor();
}

/** Moves the clock to the ISO instant `time` and delivers the notifications due by then. */
export function advanceClockTo(page, time) {
  return page.evaluate(
    targetMs =>
      window.simulator.advanceClock(targetMs - window.simulator.getNowMs()),
    Date.parse(time),
  );
}

/** Changes simulator fields, such as `zone`, while the app is in the background. */
export function changeDevice(page, changes) {
  return page.evaluate(
    fields => window.simulator.changeInBackground(fields),
    changes,
  );
}

/** Returns the simulator's state, with `scheduled`, `displayed` and `badgeCount`. */
export function getDeviceState(page) {
  return page.evaluate(() => window.simulator.getState());
}

/** Enters a date or time in the open DateTimeDialog and confirms it. */
export async function submitDateTime(page, value) {
  const dialog = page.getByRole('dialog').last();
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button').last().click();
}

/** Scrolls the Schedule until its virtualized list renders the row with `title`. */
export async function scrollToReminder(page, title) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, 5 * height);
    await expect(page.getByText(title)).toBeInViewport({ timeout: 1000 });
  }).toPass();
}

/** Opens Detail from the first Schedule row of the reminder with `title`. */
export function openReminder(page, title) {
  return page
    .getByRole('button', { name: `${title}, ` })
    .first()
    .click();
}
