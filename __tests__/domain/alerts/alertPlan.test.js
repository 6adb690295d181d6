import fc from 'fast-check';

import { planAlerts } from '../../../src/domain/alerts/alertPlan';
import { EARLY_OFFSET_CHOICES_MIN } from '../../../src/domain/records/fieldSchemas';
import { listDueTimes } from '../../../src/domain/recurrence';
import { MINUTE_MS } from '../../../src/domain/time/calendar';
import {
  buildContext,
  buildId,
  buildOccurrence,
  buildRecords,
  buildRecurrence,
  buildReminder,
} from '../../../test/builders';

const context = buildContext('2027-03-09T08:41Z');

function buildReminders(fieldsList) {
  return fieldsList.map((fields, index) =>
    buildReminder({ id: buildId(index), ...fields }),
  );
}

function planReminderAlerts(fieldsList) {
  return planAlerts(
    buildRecords({ reminders: buildReminders(fieldsList) }),
    context,
  );
}

it('ends the window at the 60th alert', () => {
  const { alerts } = planReminderAlerts([{ earlyOffsetsMin: [5, 60] }]);

  expect(alerts.slice(59)).toMatchObject([
    { fireAtMs: Date.parse('2027-03-29T06:00Z') },
  ]);
});

it('adds a refill one minute after a full window', () => {
  const { refills } = planReminderAlerts([{ earlyOffsetsMin: [5, 60] }]);

  expect(refills).toMatchObject([
    { fireAtMs: Date.parse('2027-03-29T06:01Z'), occurrence: null },
  ]);
});

it('adds no refill when exactly 60 alerts exist', () => {
  const { refills } = planReminderAlerts([
    { recurrence: buildRecurrence({ endDate: '2027-05-08' }) },
  ]);

  expect(refills).toEqual([]);
});

it('names only the first two one-offs beyond the window', () => {
  const oneOffs = ['2027-09-01', '2027-03-20', '2027-07-01', '2027-08-01'].map(
    wallDate => ({ wallDate, recurrence: null }),
  );

  const { refills } = planReminderAlerts([{}, ...oneOffs]);

  expect(refills.slice(1).map(({ occurrence }) => occurrence.wallDate)).toEqual(
    ['2027-07-01', '2027-08-01'],
  );
});

it('projects the badge count for the time of each alert', () => {
  const reminders = buildReminders([
    { recurrence: null, earlyOffsetsMin: [5] },
    { recurrence: null },
    { recurrence: null, wallTime: '09:00', autoDismiss: true },
  ]);
  const occurrences = [buildOccurrence(reminders[0], '2027-03-01')];

  const { alerts } = planAlerts(
    buildRecords({ reminders, occurrences }),
    context,
  );

  expect(alerts.map(alert => alert.badgeCount)).toEqual([1, 3, 3, 3]);
});

it('plans the same times as expanding and sorting every series', () => {
  const reminderFields = fc.record({
    tz: fc.constantFrom('Europe/Berlin', 'Asia/Tokyo', 'America/New_York'),
    wallDate: fc.constantFrom('2026-12-31', '2027-03-09', '2027-03-14'),
    wallTime: fc.constantFrom('00:00', '02:30', '09:45', '23:59'),
    earlyOffsetsMin: fc.subarray(EARLY_OFFSET_CHOICES_MIN, { maxLength: 6 }),
    recurrence: fc.constantFrom(
      null,
      buildRecurrence(),
      buildRecurrence({ freq: 'weekly', weekdays: [2, 7] }),
      buildRecurrence({ freq: 'monthly', monthDay: 31 }),
    ),
  });
  const listAllFireTimes = reminder =>
    listDueTimes(reminder, { afterMs: context.nowMs, limit: 70 }).flatMap(
      dueMs =>
        [0, ...reminder.earlyOffsetsMin].map(
          offsetMin => dueMs - offsetMin * MINUTE_MS,
        ),
    );

  fc.assert(
    fc.property(fc.array(reminderFields), fieldsList => {
      const expectedTimes = buildReminders(fieldsList)
        .flatMap(listAllFireTimes)
        .filter(fireAtMs => fireAtMs > context.nowMs)
        .sort((fireAtMs, otherMs) => fireAtMs - otherMs)
        .slice(0, 60);

      const { alerts } = planReminderAlerts(fieldsList);

      expect(alerts.map(alert => alert.fireAtMs)).toEqual(expectedTimes);
    }),
    { seed: 20270309 },
  );
});
