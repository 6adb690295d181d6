import { deleteOccurrences } from '../../../src/application/occurrenceThunks';
import {
  selectBadgeCount,
  selectRecords,
  selectReminders,
} from '../../../src/application/selectors';
import { getRecord } from '../../../src/domain/records/recordTable';
import {
  buildBackupText,
  exportText,
  mergeText,
  previewText,
  replaceWithText,
} from '../../../test/backups';
import {
  buildId,
  buildOccurrence,
  buildPlace,
  buildReminder,
  buildTarget,
} from '../../../test/builders';
import { launchPhone, launchPhoneWithReminder } from '../../../test/phone';
import { skipNextOccurrence } from '../../../test/skipNextOccurrence';

const REMINDER = buildReminder();
const EARLIER = '2027-03-09T07:00:00.000Z';
const LATER = '2027-03-09T08:20:00.000Z';

function launchWithReminder(reminder = REMINDER) {
  return launchPhone({ records: { reminders: [reminder] } });
}

function buildReminderText(fields) {
  return buildBackupText({ reminders: [buildReminder(fields)] });
}

describe('Merge', () => {
  it.each([
    ['newer', LATER, 'Imported'],
    ['equally old', REMINDER.updatedAt, 'Vitamins'],
    ['older', EARLIER, 'Vitamins'],
  ])(
    'keeps the newer version when the imported one is %s',
    async (age, updatedAt, title) => {
      const phone = await launchWithReminder();

      await mergeText(
        phone,
        buildReminderText({ title: 'Imported', updatedAt }),
      );

      expect(phone.select(selectReminders)).toMatchObject([{ title }]);
    },
  );

  it('keeps records that are absent from the file', async () => {
    const phone = await launchWithReminder();

    await mergeText(phone, buildReminderText({ id: buildId(2) }));

    expect(phone.select(selectReminders)).toHaveLength(2);
  });

  it('leaves one reminder and the same alerts when repeated', async () => {
    const phone = await launchPhone();
    await mergeText(phone, buildReminderText());
    const alertTimes = phone.listAlertTimes();

    await mergeText(phone, buildReminderText());

    expect(phone.select(selectReminders)).toEqual([REMINDER]);
    expect(phone.listAlertTimes()).toEqual(alertTimes);
    expect(alertTimes[0]).toBe('2027-03-10T07:00Z');
  });
});

describe('Replace', () => {
  it('schedules an alert that was skipped after the export', async () => {
    const phone = await launchWithReminder();
    const text = await exportText(phone);
    await phone.dispatch(skipNextOccurrence(REMINDER.id));

    await replaceWithText(phone, text);

    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });

  it('lets a future occurrence come due that was skipped and deleted', async () => {
    const phone = await launchWithReminder();
    const text = await exportText(phone);
    await phone.dispatch(skipNextOccurrence(REMINDER.id));
    await phone.dispatch(
      deleteOccurrences([buildTarget(REMINDER, '2027-03-10')]),
    );

    await replaceWithText(phone, text);
    await phone.advanceTo('2027-03-10T07:00:00Z');

    expect(phone.select(selectBadgeCount)).toBe(1);
  });

  it.each([
    ['local', '2030-01-01T00:00:00.000Z', EARLIER],
    ['imported', EARLIER, '2030-01-01T00:00:00.000Z'],
  ])(
    'outdates a %s updatedAt that is ahead of the clock',
    async (side, local, imported) => {
      const phone = await launchWithReminder(
        buildReminder({ updatedAt: local }),
      );

      await replaceWithText(phone, buildReminderText({ updatedAt: imported }));

      expect(phone.select(selectReminders)).toMatchObject([
        { updatedAt: '2030-01-01T00:00:00.001Z' },
      ]);
    },
  );

  it.each([
    ['reminders', REMINDER],
    ['occurrences', buildOccurrence(REMINDER, '2027-03-08')],
    ['places', buildPlace()],
  ])(
    'turns %s that are absent from the file into tombstones',
    async (kind, record) => {
      const phone = await launchPhone({ records: { [kind]: [record] } });

      await replaceWithText(phone, buildBackupText());

      expect(getRecord(phone.select(selectRecords)[kind], record.id)).toEqual({
        ...record,
        deleted: true,
        updatedAt: '2027-03-09T08:41:00.000Z',
      });
    },
  );
});

describe.each([
  ['Merge', mergeText],
  ['Replace', replaceWithText],
])('%s of an old backup', (mode, importText) => {
  const now = '2027-06-01T12:00:00Z';

  it('continues a recurring reminder from now without a backlog', async () => {
    const phone = await launchPhone({ now });
    const text = buildBackupText({
      reminders: [REMINDER],
      occurrences: [
        buildOccurrence(REMINDER, '2027-03-10', { status: 'upcoming' }),
      ],
    });

    await importText(phone, text);

    expect(phone.listOccurrences()).toEqual([]);
    expect(phone.listAlertTimes()[0]).toBe('2027-06-02T06:00Z');
  });

  it('makes a one-off pending that came due after the export', async () => {
    const phone = await launchPhone({ now });

    await importText(phone, buildReminderText({ recurrence: null }));

    expect(phone.select(selectBadgeCount)).toBe(1);
  });

  it('generates nothing for a past one-off without nextWallDate', async () => {
    const phone = await launchPhone({ now });
    const text = buildReminderText({
      recurrence: null,
      nextWallDate: undefined,
    });

    await importText(phone, text);

    expect(phone.listOccurrences()).toEqual([]);
  });
});

it('imports the latest of several versions of one record', async () => {
  const phone = await launchPhone();
  const reminders = [
    buildReminder({ title: 'Latest', updatedAt: LATER }),
    REMINDER,
  ];

  await replaceWithText(phone, buildBackupText({ reminders }));

  expect(phone.select(selectReminders)).toMatchObject([{ title: 'Latest' }]);
});

it('imports a place with one coordinate as a place without any', async () => {
  const phone = await launchPhone();
  const place = buildPlace({ lat: null });

  await mergeText(phone, buildBackupText({ places: [place] }));

  expect(getRecord(phone.select(selectRecords).places, place.id)).toEqual({
    ...place,
    lon: null,
  });
});

it('titles an occurrence without a snapshot after its reminder', async () => {
  const phone = await launchWithReminder();
  const occurrences = [
    buildOccurrence(REMINDER, '2027-03-08', { titleSnapshot: undefined }),
  ];

  await mergeText(phone, buildBackupText({ occurrences }));

  expect(phone.listOccurrences()).toMatchObject([
    { titleSnapshot: 'Vitamins' },
  ]);
});

it('counts each outcome in the preview', async () => {
  const buildVersion = (index, fields) =>
    buildReminder({ id: buildId(index), ...fields });
  const phone = await launchPhone({
    records: {
      reminders: [
        ...[1, 2, 3, 4].map(index => buildVersion(index)),
        buildVersion(5, { deleted: true, updatedAt: LATER }),
      ],
    },
  });
  const text = buildBackupText({
    reminders: [
      buildVersion(1),
      buildVersion(2, { updatedAt: LATER }),
      buildVersion(3, { deleted: true, updatedAt: LATER }),
      buildVersion(5),
      buildVersion(6),
      buildVersion(7, { deleted: true }),
    ],
  });

  const { summary } = await previewText(phone, text);

  expect(summary.reminders).toEqual({
    recordCount: 4,
    mergeCounts: {
      added: 1,
      updated: 1,
      unchanged: 1,
      deleted: 1,
      staysDeleted: 1,
    },
    replaceDeletionCount: 2,
  });
});

it('keeps a one-off pending that came due between export and Replace', async () => {
  const phone = await launchPhoneWithReminder({ recurrence: null });
  const text = await exportText(phone);
  await phone.advanceTo('2027-03-10T07:05Z');

  await replaceWithText(phone, text);

  expect(phone.listHistory()).toEqual(['2027-03-10 pending']);
});

it('keeps a synced field of a newer release through Merge', async () => {
  const phone = await launchPhone({
    records: { reminders: [buildReminder({ priority: 'high' })] },
  });
  const newerReminder = buildReminder({
    title: 'Iron',
    updatedAt: '2027-03-09T08:30:00.000Z',
  });

  await mergeText(phone, buildBackupText({ reminders: [newerReminder] }));

  expect(phone.select(selectReminders)).toMatchObject([
    { title: 'Iron', priority: 'high' },
  ]);
});
