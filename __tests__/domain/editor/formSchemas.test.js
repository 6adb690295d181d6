import { reminderFormSchema } from '../../../src/domain/editor/formSchemas';
import {
  buildContext,
  buildDraft,
  buildRecurrence,
  buildReminder,
} from '../../../test/builders';

function validateFields(fields, savedReminder) {
  return reminderFormSchema.validate(buildDraft(fields), {
    abortEarly: false,
    context: { ...buildContext('2027-03-12T07:00Z'), savedReminder },
  });
}

function listErrorTypes(fields, savedReminder) {
  const { error } = validateFields(fields, savedReminder);
  return error?.details.map(detail => detail.type) ?? [];
}

it.each([
  ['120 emoji in the title', { title: '🔔'.repeat(120) }],
  ['a series that started in the past', { wallDate: '2020-01-01' }],
  [
    'a one-off a minute from now',
    { recurrence: null, wallDate: '2027-03-12', wallTime: '08:01' },
  ],
  [
    "a one-off on yesterday's date in a zone that is behind",
    {
      recurrence: null,
      tz: 'Pacific/Honolulu',
      wallDate: '2027-03-11',
      wallTime: '22:00',
    },
  ],
  [
    'a floating one-off that has passed only in its saved zone',
    {
      recurrence: null,
      floating: true,
      tz: 'Asia/Tokyo',
      wallDate: '2027-03-12',
      wallTime: '09:00',
    },
  ],
  [
    'an end date on the start date',
    {
      wallDate: '2027-04-01',
      recurrence: buildRecurrence({ endDate: '2027-04-01' }),
    },
  ],
])('accepts %s', (_description, fields) => {
  expect(listErrorTypes(fields)).toEqual([]);
});

it.each([
  ['2,001 characters of notes', { notes: 'a'.repeat(2001) }, 'string.max'],
  ['an offset under 5 minutes', { earlyOffsetsMin: [4] }, 'number.min'],
  [
    'a one-off that is due now',
    { recurrence: null, wallDate: '2027-03-12' },
    'schedule.past',
  ],
  [
    'an end date before the start',
    { recurrence: buildRecurrence({ endDate: '2027-03-09' }) },
    'schedule.endsBeforeStart',
  ],
  [
    'a series that has ended',
    { recurrence: buildRecurrence({ endDate: '2027-03-11' }) },
    'schedule.ended',
  ],
  [
    'day 30 of every February',
    {
      wallDate: '2028-02-01',
      recurrence: buildRecurrence({
        freq: 'monthly',
        interval: 12,
        monthDay: 30,
      }),
    },
    'schedule.neverMatches',
  ],
])('rejects %s', (_description, fields, expectedType) => {
  expect(listErrorTypes(fields)).toEqual([expectedType]);
});

it.each([
  ['one-off', null],
  ['series', buildRecurrence({ endDate: '2027-03-11' })],
])('accepts a past %s whose schedule is unchanged', (_kind, recurrence) => {
  expect(
    listErrorTypes({ recurrence, notes: 'New' }, buildReminder({ recurrence })),
  ).toEqual([]);
});

it('reports an empty title and a past time together', () => {
  expect(listErrorTypes({ title: '', recurrence: null })).toEqual([
    'string.empty',
    'schedule.past',
  ]);
});

it('cleans pasted text, and keeps line breaks only in notes', () => {
  const text = ' Call\r\nAi\0ko ';

  expect(validateFields({ title: text, notes: text }).value).toMatchObject({
    title: 'Call Aiko',
    notes: 'Call\r\nAiko',
  });
});
