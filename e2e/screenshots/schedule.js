import { advanceClockTo, changeDevice } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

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
    async prepare({ page }) {
      await page.getByText('Book club').scrollIntoViewIfNeeded();
      await page.getByText('Book club').hover();
      await page.mouse.wheel(0, 1000);
    },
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
