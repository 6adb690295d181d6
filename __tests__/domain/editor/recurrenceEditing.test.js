import {
  changeFrequency,
  moveRecurrence,
  suggestEndDate,
} from '../../../src/domain/editor/recurrenceEditing';
import { buildRecurrence } from '../../../test/builders';

/** Starts on Wednesday 10 March 2027. */
function buildSchedule(fields) {
  return { wallDate: '2027-03-10', recurrence: buildRecurrence(fields) };
}

describe('changeFrequency', () => {
  const schedule = buildSchedule({
    freq: 'weekly',
    interval: 2,
    weekdays: [1],
    endDate: '2028-01-01',
  });

  it('keeps only the end date for another frequency', () => {
    expect(changeFrequency(schedule, 'monthly')).toEqual(
      buildRecurrence({ freq: 'monthly', monthDay: 10, endDate: '2028-01-01' }),
    );
  });

  it('keeps the rule for the same frequency', () => {
    expect(changeFrequency(schedule, 'weekly')).toBe(schedule.recurrence);
  });
});

describe('moveRecurrence', () => {
  it.each([
    [{ freq: 'weekly', weekdays: [3] }, { weekdays: [5] }],
    [{ freq: 'monthly', monthDay: 10 }, { monthDay: 12 }],
  ])('moves %j with the start date', (fields, expected) => {
    expect(moveRecurrence(buildSchedule(fields), '2027-03-12')).toMatchObject(
      expected,
    );
  });

  it.each([
    { freq: 'weekly', weekdays: [1] },
    { freq: 'weekly', weekdays: [3, 4] },
    { freq: 'monthly', monthDay: 15 },
    { freq: 'monthly', lastDayOfMonth: true },
  ])('keeps the chosen days of %j', fields => {
    expect(moveRecurrence(buildSchedule(fields), '2027-03-12')).toEqual(
      buildRecurrence(fields),
    );
  });
});

describe('suggestEndDate', () => {
  it.each([
    ['2027-01-01', '2027-04-10'],
    ['2029-06-01', '2029-07-01'],
  ])('counts from the later of the start and %s', (today, expected) => {
    expect(suggestEndDate(buildSchedule(), today)).toBe(expected);
  });
});
