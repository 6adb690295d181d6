import { scrollToReminder, openReminder } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

/** The sample reminder with `title`, after pressing the button labelled `actionKey`. */
function defineState(title, actionKey, conditions) {
  return {
    conditions: { sample: true, ...conditions },
    async prepare({ page, t }) {
      await openReminder(page, title);
      if (actionKey) {
        await page
          .getByRole('button', { name: t(actionKey), exact: true })
          .click();
      }
    },
  };
}

defineScreenshots('detail', {
  recurring: defineState('Design review'),
  'twelve-hour': defineState('Design review', null, { clock: 12 }),
  'half-hour-offset': defineState('Pay the rent'),
  floating: defineState('Vitamins'),
  pending: defineState('Send the invoice'),
  snooze: defineState('Send the invoice', 'common.snooze'),
  done: defineState('Send the invoice', 'detail.markDone'),
  skipped: defineState('Call home', 'detail.skipNext'),
  paused: {
    conditions: { sample: true },
    async prepare({ page }) {
      await scrollToReminder(page, 'Book club');
      await openReminder(page, 'Book club');
    },
  },
});
