import { buildBackupText } from '../../test/backups';
import { buildId, buildOccurrence, buildReminder } from '../../test/builders';
import { restoreFromFile } from '../support/backup';
import { defineScreenshots } from '../support/screenshots';
import { pressButton } from '../support/settings';

const LONG_TITLE_REMINDER = buildReminder({
  title:
    'Quarterly planning with the Sydney, Singapore and San Francisco offices about the launch of the new customer portal 2027',
  tz: 'Australia/Sydney',
  wallDate: '2027-03-08',
});
const SHORT_TITLE_REMINDER = buildReminder({
  id: buildId(2),
  title: 'Call the bank',
  tz: 'Asia/Kathmandu',
  wallDate: '2027-03-09',
  wallTime: '11:30',
});

function openRecents({ page, t }) {
  return page.getByRole('tab', { name: t('navigation.recents') }).click();
}

function defineSampleState(interact) {
  return {
    conditions: { sample: true },
    async prepare(fixtures) {
      await openRecents(fixtures);
      await interact?.(fixtures);
    },
  };
}

async function selectTwoRows({ page, t }) {
  await pressButton({ page, t }, 'recents.select');
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
}

async function openLongRows({ page, t }) {
  const text = buildBackupText({
    reminders: [LONG_TITLE_REMINDER, SHORT_TITLE_REMINDER],
    occurrences: [
      buildOccurrence(LONG_TITLE_REMINDER, '2027-03-09', { status: 'skipped' }),
      buildOccurrence(SHORT_TITLE_REMINDER, '2027-03-09'),
      buildOccurrence(SHORT_TITLE_REMINDER, '2027-03-10', {
        status: 'skipped',
      }),
    ],
  });
  await restoreFromFile({ page, t }, text);
  await pressButton({ page, t }, 'backup.merge');
  await openRecents({ page, t });
}

defineScreenshots('recents', {
  empty: { prepare: openRecents },
  list: defineSampleState(),
  selection: defineSampleState(selectTwoRows),
  deleted: defineSampleState(async ({ page, t }) => {
    await selectTwoRows({ page, t });
    await pressButton({ page, t }, 'recents.deleteSelected');
  }),
  'no-results': defineSampleState(({ page }) =>
    page.getByRole('searchbox').fill('dentist'),
  ),
  'date-sheet': defineSampleState(({ page, t }) =>
    pressButton({ page, t }, 'recents.dates.title'),
  ),
  filtered: defineSampleState(async ({ page, t }) => {
    const presetName = t('recents.dates.lastDays', { dayCount: 7 });
    await pressButton({ page, t }, 'recents.dates.title');
    await page.getByRole('radio', { name: presetName }).click();
    await page
      .getByRole('radio', { name: t('common.status.done'), exact: true })
      .click();
  }),
  'long-rows': { conditions: { clock: 12 }, prepare: openLongRows },
  'long-rows-selection': {
    conditions: { clock: 12 },
    async prepare(fixtures) {
      await openLongRows(fixtures);
      await selectTwoRows(fixtures);
    },
  },
});
