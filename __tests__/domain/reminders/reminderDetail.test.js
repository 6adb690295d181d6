import { listPendingOccurrences } from '../../../src/domain/occurrences/occurrences';
import { describeReminder } from '../../../src/domain/reminders/reminderDetail';
import {
  buildContext,
  buildOccurrence,
  buildRecords,
  buildRecurrence,
  buildReminder,
  buildTarget,
} from '../../../test/builders';

const CONTEXT = buildContext('2027-03-09T08:41:00Z');

function getDetail(
  reminder,
  { occurrences, target = { reminderId: reminder.id } } = {},
) {
  const records = buildRecords({ reminders: [reminder], occurrences });
  return describeReminder(
    records,
    listPendingOccurrences(records, CONTEXT),
    target,
    CONTEXT,
  );
}

describe('the occurrence that actions apply to', () => {
  it('is the latest pending one without a target', () => {
    const reminder = buildReminder({ wallDate: '2027-03-08' });
    const occurrences = ['2027-03-08', '2027-03-09'].map(wallDate =>
      buildOccurrence(reminder, wallDate),
    );

    expect(getDetail(reminder, { occurrences }).occurrence.wallDate).toBe(
      '2027-03-09',
    );
  });

  it('is the next one without a target or a pending occurrence', () => {
    expect(getDetail(buildReminder()).occurrence.wallDate).toBe('2027-03-10');
  });

  it('is null when the reminder no longer produces the target', () => {
    const target = buildTarget(buildReminder(), '2027-03-10');

    expect(
      getDetail(buildReminder({ wallTime: '10:00' }), { target }).occurrence,
    ).toBeNull();
  });
});

describe('offset changes', () => {
  it.each([
    ['America/New_York', [-60]],
    ['Australia/Sydney', [60, 120]],
    ['Europe/London', []],
  ])(
    'accumulates the shifts of a weekly reminder in %s as %j',
    (tz, expected) => {
      const recurrence = buildRecurrence({ freq: 'weekly', weekdays: [3] });

      const { offsetChanges } = getDetail(buildReminder({ tz, recurrence }));

      expect(offsetChanges.map(change => change.shiftMin)).toEqual(expected);
    },
  );
});
