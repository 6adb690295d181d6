import { selectRecentEntries } from '../../src/application/recentsSelectors';
import {
  deleteReminder,
  saveReminder,
} from '../../src/application/reminderThunks';
import { EMPTY_FILTER } from '../../src/domain/recents/filter';
import {
  buildDraft,
  buildId,
  buildOccurrence,
  buildReminder,
} from '../../test/builders';
import { launchPhone } from '../../test/phone';

/** Each reminder has one pending occurrence, on 9 March. */
function launchWithHistory(...reminderFields) {
  const reminders = reminderFields.map((fields, index) =>
    buildReminder({
      id: buildId(index + 1),
      wallDate: '2027-03-09',
      ...fields,
    }),
  );
  return launchPhone({ records: { reminders } });
}

function listEntries(phone, filterFields) {
  return phone.select(selectRecentEntries, {
    ...EMPTY_FILTER,
    ...filterFields,
  });
}

function listTitles(phone, filterFields) {
  return listEntries(phone, filterFields)
    .map(entry => entry.record.titleSnapshot)
    .sort();
}

it.each([
  ['INVOICE', ['Invoice 2026', 'Invoice 2027']],
  ['2027 invoice', ['Invoice 2027']],
  ['invocie', ['Invoice 2026', 'Invoice 2027']],
  ['invoice 2025', []],
  ['uberweisung', ['Überweisung']],
  ['strasse', ['Überweisung']],
  ['vermiter', ['Überweisung']],
  ['uberweisung miete', ['Überweisung']],
  ['会議', ['定例会議']],
  ['みーてぃんぐ', ['定例会議']],
  ['회의', ['주간 회의']],
  ['r&d', ['R&D sync']],
  ['[a-z]*', []],
  ['passport', []],
])('finds the titles and notes that match "%s"', async (query, expected) => {
  const phone = await launchWithHistory(
    { title: 'Invoice 2026' },
    { title: 'Invoice 2027' },
    { title: 'Überweisung', notes: 'Miete an den Vermieter,\nTorstraße 1' },
    { title: '定例会議', notes: 'ミーティングの資料' },
    { title: '주간 회의' },
    { title: 'R&D sync' },
  );

  expect(listTitles(phone, { query })).toEqual(expected);
});

it('adds no similar word to an exact match', async () => {
  const phone = await launchWithHistory(
    { title: 'Launch' },
    { title: 'Lunch' },
  );

  expect(listTitles(phone, { query: 'lunch' })).toEqual(['Lunch']);
});

it.each(['vitamins', 'supplements'])(
  'finds the history of a renamed reminder by "%s"',
  async query => {
    const phone = await launchWithHistory({ title: 'Vitamins' });

    await phone.dispatch(saveReminder(buildDraft({ title: 'Supplements' })));

    expect(listEntries(phone, { query })).toHaveLength(1);
  },
);

it('filters the pending occurrence of a deleted reminder as dismissed', async () => {
  const phone = await launchWithHistory({ title: 'Vitamins' });

  await phone.dispatch(deleteReminder(buildId(1)));

  expect(listTitles(phone, { status: 'pending' })).toEqual([]);
  expect(listTitles(phone, { status: 'dismissed' })).toEqual(['Vitamins']);
});

it('lists a floating occurrence from another device once it is due here', async () => {
  const reminder = buildReminder({ floating: true, tz: 'Asia/Tokyo' });
  const occurrence = buildOccurrence(reminder, '2027-03-10', {
    status: 'dismissed',
  });
  const phone = await launchPhone({
    now: '2027-03-10T06:59:00Z',
    records: { reminders: [reminder], occurrences: [occurrence] },
  });
  expect(listTitles(phone)).toEqual([]);

  await phone.advanceTo('2027-03-10T07:00:00Z');

  expect(listTitles(phone)).toEqual(['Vitamins']);
});

it('moves an entry to its local date after travel', async () => {
  const phone = await launchWithHistory({});
  expect(listEntries(phone)).toMatchObject([{ date: '2027-03-09' }]);

  await phone.travelTo('Pacific/Honolulu');

  expect(listEntries(phone)).toMatchObject([{ date: '2027-03-08' }]);
});

it('returns the same list after a minute tick', async () => {
  const phone = await launchWithHistory({});
  const entries = listEntries(phone, { query: 'vita' });

  await phone.advanceTo('2027-03-09T08:42:00Z');

  expect(listEntries(phone, { query: 'vita' })).toBe(entries);
});
