import { RECORD_SCHEMAS } from '../../../src/domain/records/recordSchemas';
import {
  buildOccurrence,
  buildRecurrence,
  buildReminder,
} from '../../../test/builders';

function validateReminder(fields) {
  return RECORD_SCHEMAS.reminders.validate(buildReminder(fields));
}

it.each([
  ['a title of 120 emoji', { title: '🔔'.repeat(120) }],
  ['an empty title in a tombstone', { title: '', deleted: true }],
  ['a zone alias', { tz: 'Asia/Calcutta' }],
])('accepts %s unchanged', (description, fields) => {
  expect(validateReminder(fields)).toEqual({ value: buildReminder(fields) });
});

it.each([
  ['id', 'not-a-uuid'],
  ['title', ''],
  ['title', ' '],
  ['title', 'a'.repeat(121)],
  ['notes', 'a\0b'],
  ['tz', 'Mars/Olympus'],
  ['wallDate', '2027-02-29'],
  ['wallDate', '1000-01-01'],
  ['wallDate', '9999-12-31'],
  ['wallTime', '24:00'],
  ['earlyOffsetsMin', [4]],
  ['earlyOffsetsMin', [5, 5]],
  ['earlyOffsetsMin', [5, 6, 7, 8, 9, 10, 11]],
  ['recurrence', buildRecurrence({ freq: 'hourly' })],
  ['recurrence', buildRecurrence({ freq: 'weekly' })],
  ['recurrence', buildRecurrence({ freq: 'monthly' })],
  [
    'recurrence',
    buildRecurrence({ freq: 'monthly', monthDay: 1, lastDayOfMonth: true }),
  ],
  ['updatedAt', '2027-03-09T08:00:00'],
  ['updatedAt', '2027-02-30T08:00:00Z'],
  ['updatedAt', '2027-02-30T08:00:00.000Z'],
  ['updatedAt', '2027-03-09T25:00:00.000Z'],
  ['updatedAt', '2027-03-09T08:00:60.000Z'],
  ['updatedAt', '1000-01-01T01:00:00+09:00'],
  ['updatedAt', '9999-12-31T23:00:00-09:00'],
])('rejects %s %j', (field, value) => {
  const { error } = validateReminder({ [field]: value });

  expect(error.details[0].path[0]).toBe(field);
});

it.each([
  ['2027-03-09T17:00+09:00', '2027-03-09T08:00:00.000Z'],
  ['2027-03-09T13:30:00+0530', '2027-03-09T08:00:00.000Z'],
  ['2027-03-09 03:00:00.5-05', '2027-03-09T08:00:00.500Z'],
  ['2027-03-09T08:00:00.123456789Z', '2027-03-09T08:00:00.123Z'],
  ['2027-03-09t08:00:00.000z', '2027-03-09T08:00:00.000Z'],
])('normalizes the instant %s', (updatedAt, expectedInstant) => {
  expect(validateReminder({ updatedAt }).value.updatedAt).toBe(expectedInstant);
});

it('derives the wall time of an occurrence that has none', () => {
  const occurrence = buildOccurrence(buildReminder(), '2027-03-10');

  const { value } = RECORD_SCHEMAS.occurrences.validate({
    ...occurrence,
    wallDate: undefined,
    wallTime: undefined,
  });

  expect(value).toEqual(occurrence);
});

it('names the invalid field each time an invalid value repeats', () => {
  const occurrence = buildOccurrence(buildReminder(), '2027-03-10');
  const fields = ['floating', 'deleted', 'floating'];

  const errors = fields.map(
    field =>
      RECORD_SCHEMAS.occurrences.validate({ ...occurrence, [field]: 7 }).error,
  );

  expect(errors.map(error => error.details[0].path[0])).toEqual(fields);
});
