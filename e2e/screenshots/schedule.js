import { createEditorDriver } from '../support/editor';
import {
  scrollToReminder,
  advanceClockTo,
  changeDevice,
} from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

const LONGEST_TITLE = 'Quarterly planning with every regional team '
  .repeat(3)
  .slice(0, 120);

const conditions = { sample: true };

function openView({ page, t }, view) {
  return page
    .getByRole('tab', { name: t(`schedule.view.${view}`), exact: true })
    .click();
}

defineScreenshots('schedule', {
  all: { conditions },
  'twelve-hour': {
    conditions: { ...conditions, clock: 12, exactAlarms: false },
  },
  empty: { conditions: { permission: 'denied' } },
  'list-end': {
    conditions,
    prepare: ({ page }) => scrollToReminder(page, 'Book club'),
  },
  travelled: {
    conditions,
    async prepare({ page }) {
      await advanceClockTo(page, '2027-03-09T16:05:00Z');
      await changeDevice(page, { zone: 'Asia/Kathmandu', isTrayOpen: false });
    },
  },
  backlog: {
    conditions,
    async prepare({ page, t }) {
      await advanceClockTo(page, '2027-03-12T09:00:00Z');
      await changeDevice(page, { isTrayOpen: false });
      await page
        .getByText(t('schedule.row.dismissEarlier'))
        .evaluate(element => element.scrollIntoView({ block: 'center' }));
    },
  },
  'long-title': {
    conditions: { clock: 12 },
    async prepare({ page, t }) {
      const editor = createEditorDriver(page, t);
      await editor.pressControl('schedule.empty.create');
      await page.getByRole('textbox').first().fill(LONGEST_TITLE);
      await editor.pressControl('common.save');
      await page.getByRole('button', { name: LONGEST_TITLE }).waitFor();
      await advanceClockTo(page, '2027-03-09T10:00:00Z');
      await changeDevice(page, { isTrayOpen: false });
    },
  },
  week: { conditions, prepare: context => openView(context, 'week') },
  month: { conditions, prepare: context => openView(context, 'month') },
  day: {
    conditions,
    async prepare({ page, t }) {
      await openView({ page, t }, 'day');
      await page.getByLabel(t('schedule.calendar.nextWeek')).click();
    },
  },
  'empty-day': { prepare: context => openView(context, 'day') },
});
