import { skipNextOccurrence } from '../../test/skipNextOccurrence';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  markOccurrenceDone,
  snoozeOccurrence,
} from '../../src/application/occurrenceThunks';
import { selectRecentEntries } from '../../src/application/recentsSelectors';
import { deleteReminder } from '../../src/application/reminderThunks';
import { selectBadgeCount } from '../../src/application/selectors';
import { formatInstant } from '../../src/domain/records/records';
import { HOUR_MS } from '../../src/domain/time/calendar';
import {
  buildId,
  buildOccurrence,
  buildReminder,
  buildTarget,
} from '../../test/builders';
import { pressControl, renderApp, runInAct } from '../../test/renderApp';

const ROW_NAME = /local, (Pending|Done|Dismissed|Skipped)$/;
const DAILY = buildReminder();
const HISTORY = [
  { title: 'Invoice', wallDate: '2027-03-09', status: 'pending' },
  { title: 'Dentist', wallDate: '2027-03-08', status: 'done' },
  { title: 'Visa run', wallDate: '2027-03-05', status: 'pending' },
  { title: 'Stand-up', wallDate: '2027-03-01', status: 'dismissed' },
  { title: 'Laundry', wallDate: '2027-02-01', status: 'done' },
];

function buildHistoryRecords() {
  const reminders = HISTORY.map(({ title, wallDate }, index) =>
    buildReminder({ id: buildId(index), title, wallDate, recurrence: null }),
  );
  const occurrences = HISTORY.map(({ wallDate, status }, index) =>
    buildOccurrence(reminders[index], wallDate, {
      status,
      resolvedAt: status === 'done' ? `${wallDate}T08:00:00.000Z` : null,
    }),
  );
  return { reminders, occurrences };
}

async function openRecents(records = buildHistoryRecords()) {
  const phone = await renderApp({ records });
  await pressControl('Recents');
  return phone;
}

function listRowNames() {
  return screen
    .queryAllByLabelText(ROW_NAME)
    .map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

function listRowTitles() {
  return listRowNames().map(name => name.split(',')[0]);
}

function typeQuery(query) {
  return fireEvent.changeText(screen.getByRole('searchbox'), query);
}

async function selectRows(...titles) {
  await pressControl('Select');
  for (const title of titles) {
    await pressControl(new RegExp(`^${title},`), 'checkbox');
  }
}

afterEach(() => jest.restoreAllMocks());

describe('list', () => {
  it('says that there is nothing yet without history', async () => {
    await openRecents({ reminders: [DAILY] });

    expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('lists the newest occurrence first', async () => {
    await openRecents();

    expect(listRowTitles()).toEqual(HISTORY.map(({ title }) => title));
  });

  it('groups by the local date and names a different target weekday', async () => {
    const reminder = buildReminder({ tz: 'Australia/Sydney' });
    const occurrences = [buildOccurrence(reminder, '2027-03-09')];

    await openRecents({ reminders: [reminder], occurrences });

    expect(
      screen.getByRole('heading', { name: 'Yesterday' }),
    ).toBeOnTheScreen();
    expect(listRowNames()).toEqual([
      'Vitamins, Tue 08:00 AEDT · 22:00 local, Pending',
    ]);
  });

  it('shows an auto-dismissed occurrence without raising the badge', async () => {
    const phone = await openRecents({
      reminders: [buildReminder({ autoDismiss: true })],
    });

    await runInAct(() => phone.advanceTo('2027-03-10T07:00:00Z'));

    expect(listRowNames()).toEqual([
      'Vitamins, 08:00 CET · 08:00 local, Dismissed',
    ]);
    expect(phone.select(selectBadgeCount)).toBe(0);
  });

  it('keeps the history of a deleted reminder', async () => {
    const phone = await openRecents();

    await runInAct(() => phone.dispatch(deleteReminder(buildId(0))));

    expect(listRowNames()[0]).toBe(
      'Invoice, 08:00 CET · 08:00 local, Dismissed',
    );
  });

  it('opens Detail for the occurrence of the pressed row', async () => {
    const phone = await openRecents({
      reminders: [buildReminder({ wallDate: '2027-03-08' })],
    });

    await runInAct(() =>
      fireEvent.press(screen.getAllByLabelText(ROW_NAME)[1]),
    );
    await pressControl(/^Mark.*done/);

    expect(phone.listOccurrences()).toMatchObject([
      { wallDate: '2027-03-08', status: 'done' },
      { wallDate: '2027-03-09', status: 'pending' },
    ]);
  });

  it.each([
    ['skipped', skipNextOccurrence(DAILY.id)],
    ['done', markOccurrenceDone(buildTarget(DAILY, '2027-03-10'))],
  ])('restores a future occurrence that is %s', async (status, action) => {
    const phone = await openRecents({ reminders: [DAILY] });
    await runInAct(() => phone.dispatch(action));

    await pressControl('Restore Vitamins');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
    expect(listRowTitles()).toEqual([]);
  });

  it('offers no Restore once the skipped time has passed', async () => {
    const phone = await openRecents({ reminders: [DAILY] });
    await runInAct(() => phone.dispatch(skipNextOccurrence(DAILY.id)));

    await runInAct(() => phone.advanceTo('2027-03-10T07:00:00Z'));

    expect(screen.queryByText('Restore')).toBeNull();
  });

  it('mounts only the rows near the viewport among 50,000', async () => {
    const template = buildOccurrence(DAILY, '2027-03-08', {
      status: 'dismissed',
    });
    const occurrences = Array.from({ length: 50000 }, (_, index) => ({
      ...template,
      id: buildId(index),
      dueUtc: formatInstant(Date.parse(template.dueUtc) - index * HOUR_MS),
    }));

    await openRecents({ occurrences });
    await runInAct(() => jest.advanceTimersByTime(5000));

    expect(listRowTitles().length).toBeGreaterThan(0);
    expect(listRowTitles().length).toBeLessThan(100);
  });

  it('computes nothing behind another tab', async () => {
    const phone = await openRecents({ reminders: [DAILY] });
    await pressControl('Settings');
    selectRecentEntries.resetDependencyRecomputations();

    await runInAct(() => phone.advanceTo('2027-03-10T07:00:00Z'));

    expect(selectRecentEntries.dependencyRecomputations()).toBe(0);
  });

  it('lists an occurrence that came due behind another tab', async () => {
    const phone = await openRecents({ reminders: [DAILY] });
    await pressControl('Settings');
    await runInAct(() => phone.advanceTo('2027-03-10T07:00:00Z'));

    await pressControl('Recents');

    expect(listRowTitles()).toEqual(['Vitamins']);
  });
});

describe('filters', () => {
  it('narrows the list by search', async () => {
    await openRecents();

    await typeQuery('dent');

    expect(listRowTitles()).toEqual(['Dentist']);
  });

  it('narrows the list by status', async () => {
    await openRecents();

    await pressControl('Done', 'radio');

    expect(listRowTitles()).toEqual(['Dentist', 'Laundry']);
  });

  it('narrows the list to the last 7 days', async () => {
    await openRecents();

    await pressControl('Filter by date');
    await pressControl('Last 7 days', 'radio');

    expect(listRowTitles()).toEqual(['Invoice', 'Dentist', 'Visa run']);
  });

  it('includes both ends of a chosen date range', async () => {
    await openRecents();

    await pressControl('Filter by date');
    await pressControl('From, Any date');
    await fireEvent.changeText(
      screen.getByTestId('date-dialog', { includeHiddenElements: true }),
      '2027-03-01',
    );
    await pressControl('To, Any date');
    await fireEvent.changeText(
      screen.getByTestId('date-dialog', { includeHiddenElements: true }),
      '2027-03-05',
    );
    await pressControl('Done');

    expect(listRowTitles()).toEqual(['Visa run', 'Stand-up']);
  });

  it('offers to clear filters that match nothing', async () => {
    await openRecents();
    await typeQuery('passport');
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressControl('Clear filters');

    expect(listRowTitles()).toHaveLength(5);
  });
});

describe('selection', () => {
  it('deletes the selected rows from the list and from search', async () => {
    const deletedTitles = ['Invoice', 'Dentist', 'Laundry'];
    await openRecents();
    await selectRows(...deletedTitles);

    await pressControl('Delete selected');

    expect(listRowTitles()).toEqual(['Visa run', 'Stand-up']);
    for (const title of deletedTitles) {
      await typeQuery(title);
      expect(listRowTitles()).toEqual([]);
    }
  });

  it('brings deleted rows back with Undo', async () => {
    await openRecents();
    const rowNames = listRowNames();
    await selectRows('Invoice', 'Dentist');
    await pressControl('Delete selected');

    await pressControl('Undo');

    expect(listRowNames()).toEqual(rowNames);
  });

  it('cancels the snooze of a deleted occurrence', async () => {
    const phone = await openRecents({ reminders: [DAILY] });
    await runInAct(async () => {
      await phone.advanceTo('2027-03-10T07:00:00Z');
      await phone.dispatch(
        snoozeOccurrence(buildTarget(DAILY, '2027-03-10'), 30),
      );
    });
    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:30Z');
    await selectRows('Vitamins');

    await pressControl('Delete selected');

    expect(phone.listAlertTimes()[0]).toBe('2027-03-11T07:00Z');
  });

  it('dismisses only the pending rows of a selection', async () => {
    await openRecents();
    await selectRows('Invoice', 'Dentist');

    await pressControl('Dismiss selected');

    expect(screen.getByText('1 item dismissed')).toBeOnTheScreen();
    expect(listRowNames().slice(0, 2)).toEqual([
      'Invoice, 08:00 CET · 08:00 local, Dismissed',
      'Dentist, 08:00 CET · 08:00 local, Done',
    ]);
  });

  it('explains why a selection without pending rows is not dismissed', async () => {
    await openRecents();
    await selectRows('Dentist');

    await pressControl('Dismiss selected');

    expect(
      screen.getByText('Only pending items can be dismissed'),
    ).toBeOnTheScreen();
  });

  it('selects only the filtered rows with Select all', async () => {
    await openRecents();
    await pressControl('Done', 'radio');
    await pressControl('Select');

    await pressControl('Select all');
    await pressControl('All', 'radio');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('does not delete a selected row that the filter hides', async () => {
    await openRecents();
    await selectRows('Invoice', 'Dentist');
    await typeQuery('dentist');

    await pressControl('Delete selected');

    await typeQuery('');
    expect(listRowTitles()).toEqual([
      'Invoice',
      'Visa run',
      'Stand-up',
      'Laundry',
    ]);
  });

  it('starts with a long press', async () => {
    await openRecents();

    await fireEvent(screen.getAllByLabelText(ROW_NAME)[0], 'longPress');

    expect(screen.getByRole('checkbox', { name: /^Invoice,/ })).toBeChecked();
  });

  it('replaces the tab bar until it ends', async () => {
    await openRecents();

    await pressControl('Select');
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();

    await pressControl('Cancel selection');
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it("ends with Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await openRecents();
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectRows('Invoice');
    const [, handleBackPress] = addListener.mock.lastCall;

    await runInAct(handleBackPress);

    expect(screen.getByRole('heading', { name: 'Recents' })).toBeOnTheScreen();
  });
});
