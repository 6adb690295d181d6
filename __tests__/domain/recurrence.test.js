import {
  findNextOrStartDueDate,
  findWallDate,
  listDueDates,
  listDueTimes,
} from '../../src/domain/recurrence';
import { convertUtcToWallTime } from '../../src/domain/time/zones';
import { buildRecurrence } from '../../test/builders';

function buildSchedule({
  tz = 'Europe/Berlin',
  wallDate = '2027-03-10',
  wallTime = '09:00',
  ...rule
}) {
  return {
    tz,
    wallDate,
    wallTime,
    recurrence: rule.freq ? buildRecurrence(rule) : null,
  };
}

function listFirstDates(fields, limit) {
  const dueDates = listDueDates(buildSchedule(fields), { afterMs: 0, limit });
  return dueDates.map(({ wallDate }) => wallDate);
}

function listFirstDueTimes(fields, limit) {
  return listDueTimes(buildSchedule(fields), { afterMs: 0, limit });
}

function parseInstants(...instants) {
  return instants.map(instant => Date.parse(instant));
}

describe('rules', () => {
  it.each([
    [
      'repeats daily',
      { freq: 'daily' },
      ['2027-03-10', '2027-03-11', '2027-03-12'],
    ],
    [
      'counts a daily interval from the start',
      { freq: 'daily', interval: 15 },
      ['2027-03-10', '2027-03-25', '2027-04-09'],
    ],
    [
      'repeats on weekdays given in any order',
      { freq: 'weekly', weekdays: [7, 1, 3] },
      ['2027-03-10', '2027-03-14', '2027-03-15'],
    ],
    [
      'counts a weekly interval from the week of the start',
      { freq: 'weekly', interval: 2, weekdays: [1] },
      ['2027-03-22', '2027-04-05', '2027-04-19'],
    ],
    [
      'ends a week on Sunday',
      { freq: 'weekly', interval: 2, weekdays: [1, 7], wallDate: '2027-03-14' },
      ['2027-03-14', '2027-03-22', '2027-03-28'],
    ],
    [
      'counts a monthly interval from the month of the start',
      { freq: 'monthly', interval: 3, monthDay: 5 },
      ['2027-06-05', '2027-09-05', '2027-12-05'],
    ],
    [
      'takes the day of the start when monthDay is null',
      { freq: 'monthly' },
      ['2027-03-10', '2027-04-10', '2027-05-10'],
    ],
    [
      'repeats on the last day of each month',
      { freq: 'monthly', lastDayOfMonth: true, wallDate: '2028-01-10' },
      ['2028-01-31', '2028-02-29', '2028-03-31'],
    ],
    [
      'finds 29 February across a century without a leap day',
      { freq: 'monthly', interval: 12, monthDay: 29, wallDate: '2093-02-01' },
      ['2096-02-29', '2104-02-29', '2108-02-29'],
    ],
    [
      'counts a yearly interval from the year of the start',
      { freq: 'yearly', interval: 5 },
      ['2027-03-10', '2032-03-10', '2037-03-10'],
    ],
    [
      'moves a yearly 29 February to the 28th in common years',
      { freq: 'yearly', interval: 2, wallDate: '2028-02-29' },
      ['2028-02-29', '2030-02-28', '2032-02-29'],
    ],
    [
      'ignores the monthly fields in a yearly rule',
      { freq: 'yearly', monthDay: 20, lastDayOfMonth: true },
      ['2027-03-10', '2028-03-10', '2029-03-10'],
    ],
    [
      'includes endDate in the zone of the reminder',
      {
        freq: 'daily',
        endDate: '2027-03-11',
        tz: 'Pacific/Honolulu',
        wallTime: '23:30',
      },
      ['2027-03-10', '2027-03-11'],
    ],
    ['yields a one-off once', {}, ['2027-03-10']],
    [
      'stops at the year 9999',
      { freq: 'yearly', wallDate: '9998-12-31' },
      ['9998-12-31', '9999-12-31'],
    ],
  ])('%s', (_, fields, expected) => {
    expect(listFirstDates(fields, 3)).toEqual(expected);
  });

  it.each([
    [
      'day 30 of every February',
      { freq: 'monthly', interval: 12, monthDay: 30, wallDate: '2027-02-01' },
    ],
    [
      '29 February of common years',
      { freq: 'monthly', interval: 48, monthDay: 29, wallDate: '2027-02-01' },
    ],
    ['a weekly rule without weekdays', { freq: 'weekly' }],
    [
      'an endDate before the first match',
      { freq: 'weekly', weekdays: [1], endDate: '2027-03-14' },
    ],
    ['an interval of zero', { freq: 'daily', interval: 0 }],
    ['an unknown freq', { freq: 'hourly' }],
  ])('terminates without a match for %s', (_, fields) => {
    expect(listFirstDates(fields, Infinity)).toEqual([]);
  });
});

describe('clock changes', () => {
  it('follows the target zone while the device zone changes its clocks', () => {
    const dueTimes = listFirstDueTimes(
      {
        freq: 'weekly',
        weekdays: [1],
        wallDate: '2027-03-22',
        tz: 'America/Los_Angeles',
      },
      2,
    );
    const localTimes = dueTimes.map(
      dueMs => convertUtcToWallTime(dueMs, 'Europe/Berlin').time,
    );

    expect(dueTimes).toEqual(
      parseInstants('2027-03-22T16:00Z', '2027-03-29T16:00Z'),
    );
    expect(localTimes).toEqual(['17:00', '18:00']);
  });

  it('matches weekdays in the target zone, not the device zone', () => {
    const [dueMs] = listFirstDueTimes(
      {
        freq: 'weekly',
        weekdays: [1],
        wallDate: '2027-03-22',
        wallTime: '08:00',
        tz: 'Asia/Tokyo',
      },
      1,
    );

    expect(dueMs).toBe(Date.parse('2027-03-21T23:00Z'));
    expect(convertUtcToWallTime(dueMs, 'America/Los_Angeles')).toEqual({
      date: '2027-03-21',
      time: '16:00',
    });
  });

  it('returns to its wall time on the day after a gap', () => {
    const dueTimes = listFirstDueTimes(
      { freq: 'daily', wallDate: '2027-03-27', wallTime: '02:30' },
      3,
    );

    expect(dueTimes).toEqual(
      parseInstants(
        '2027-03-27T01:30Z',
        '2027-03-28T01:30Z',
        '2027-03-29T00:30Z',
      ),
    );
  });

  it('is due once in an overlap', () => {
    const dueTimes = listFirstDueTimes(
      { freq: 'daily', wallDate: '2027-10-31', wallTime: '02:30' },
      2,
    );

    expect(dueTimes).toEqual(
      parseInstants('2027-10-31T00:30Z', '2027-11-01T01:30Z'),
    );
  });

  it('keeps its wall time while skipping months without day 31', () => {
    const dueTimes = listFirstDueTimes(
      { freq: 'monthly', monthDay: 31, wallDate: '2027-01-01' },
      3,
    );

    expect(dueTimes).toEqual(
      parseInstants(
        '2027-01-31T08:00Z',
        '2027-03-31T07:00Z',
        '2027-05-31T07:00Z',
      ),
    );
  });

  it('yields no duplicate for a calendar day that the zone skipped', () => {
    const dueTimes = listFirstDueTimes(
      { freq: 'daily', wallDate: '2011-12-29', tz: 'Pacific/Apia' },
      3,
    );

    expect(dueTimes).toEqual(
      parseInstants(
        '2011-12-29T19:00Z',
        '2011-12-30T19:00Z',
        '2011-12-31T19:00Z',
      ),
    );
  });
});

describe('listDueDates', () => {
  it('excludes afterMs and includes untilMs', () => {
    const [afterMs, untilMs] = parseInstants(
      '2027-03-11T08:00Z',
      '2027-03-12T08:00Z',
    );

    const dueDates = listDueDates(buildSchedule({ freq: 'daily' }), {
      afterMs,
      untilMs,
    });

    expect(dueDates).toEqual([{ wallDate: '2027-03-12', dueMs: untilMs }]);
  });

  it('includes a wall date that has already ended in UTC', () => {
    const schedule = buildSchedule({
      freq: 'daily',
      wallTime: '23:59',
      tz: 'Etc/GMT+12',
    });
    const dueMs = Date.parse('2027-03-13T11:59Z');

    const dueDates = listDueDates(schedule, { afterMs: dueMs - 1, limit: 1 });

    expect(dueDates).toEqual([{ wallDate: '2027-03-12', dueMs }]);
  });

  it('omits a one-off that has passed', () => {
    const afterMs = Date.parse('2027-03-10T08:00Z');

    expect(listDueDates(buildSchedule({}), { afterMs })).toEqual([]);
  });
});

describe('findWallDate', () => {
  const schedule = buildSchedule({
    freq: 'weekly',
    weekdays: [1],
    endDate: '2027-03-22',
  });

  it.each([
    ['2020-01-01', '2027-03-15'],
    ['2027-03-15', '2027-03-15'],
    ['2027-03-16', '2027-03-22'],
    ['2027-03-23', null],
  ])('from %s returns %s', (fromDate, expected) => {
    expect(findWallDate(schedule, fromDate)).toBe(expected);
  });
});

describe('findNextOrStartDueDate', () => {
  const start = {
    tz: 'Europe/Berlin',
    wallDate: '2027-03-10',
    wallTime: '08:00',
  };
  const afterMs = Date.parse('2027-03-15T12:00Z');

  it('returns the next due date of a running series', () => {
    const schedule = { ...start, recurrence: { freq: 'daily', interval: 1 } };

    expect(findNextOrStartDueDate(schedule, afterMs).wallDate).toBe(
      '2027-03-16',
    );
  });

  it('returns the due date of a past one-off', () => {
    const schedule = { ...start, recurrence: null };

    expect(findNextOrStartDueDate(schedule, afterMs)).toEqual({
      wallDate: '2027-03-10',
      dueMs: Date.parse('2027-03-10T07:00Z'),
    });
  });
});
