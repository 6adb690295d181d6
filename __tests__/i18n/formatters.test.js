import { MINUTE_MS } from '../../src/domain/time/calendar';
import { createFormatters } from '../../src/i18n/formatters';

const TODAY = '2027-03-09';
const NOW_MS = Date.parse('2027-03-09T08:41:00Z');

function getFormatters(language, uses24HourClock = true) {
  return createFormatters({ language, uses24HourClock });
}

describe('times', () => {
  it('keeps the leading zero on a 24-hour clock', () => {
    expect(getFormatters('en').formatTime('07:30')).toBe('07:30');
  });

  it.each([
    ['en', '00:05', '12:05 AM'],
    ['en', '12:00', '12:00 PM'],
    ['es', '17:00', '5:00 p. m.'],
    ['ja', '12:30', '午後0:30'],
    ['ko', '09:00', '오전 9:00'],
    ['zh-Hans', '17:00', '下午5:00'],
  ])('formats %s %s on a 12-hour clock as %s', (language, time, expected) => {
    expect(getFormatters(language, false).formatTime(time)).toBe(expected);
  });

  it.each([
    ['en', { digits: '5:00', dayPeriod: 'PM', isDayPeriodFirst: false }],
    ['ko', { digits: '5:00', dayPeriod: '오후', isDayPeriodFirst: true }],
  ])('splits a time into digits and day period in %s', (language, expected) => {
    expect(getFormatters(language, false).splitTime('17:00')).toEqual(expected);
  });
});

describe('dates', () => {
  it.each([
    ['en', 'Tue 9 Mar', 'Tuesday 9 March', 'March 2027'],
    ['de', 'Di., 9. März', 'Dienstag, 9. März', 'März 2027'],
    ['es', 'mar. 9 mar.', 'martes, 9 de marzo', 'marzo de 2027'],
    ['ja', '3月9日(火)', '3月9日 火曜日', '2027年3月'],
    ['ko', '3월 9일 (화)', '3월 9일 화요일', '2027년 3월'],
    ['zh-Hans', '3月9日 周二', '3月9日 星期二', '2027年3月'],
    ['zh-Hant', '3月9日 週二', '3月9日 星期二', '2027年3月'],
  ])(
    'formats the short date, long date and month in %s',
    (language, ...expected) => {
      const { formatShortDate, formatLongDate, formatMonthTitle } =
        getFormatters(language);

      expect([
        formatShortDate(TODAY),
        formatLongDate(TODAY),
        formatMonthTitle(TODAY),
      ]).toEqual(expected);
    },
  );

  it('adds the year to a date of another year', () => {
    expect(getFormatters('en').formatDayMonth('2028-03-14', TODAY)).toBe(
      '14 March 2028',
    );
  });

  it.each([
    ['2027-03-07', 'Sun 7 Mar'],
    ['2027-03-08', 'Yesterday'],
    ['2027-03-09', 'Today'],
    ['2027-03-10', 'Tomorrow · Wed 10 Mar'],
    ['2028-01-03', 'Mon 3 Jan 2028'],
  ])('formats the heading of %s as %s', (date, expected) => {
    expect(getFormatters('en').formatDayHeading(date, TODAY)).toBe(expected);
  });

  it.each([
    ['en', '2027-03-08', '2027-03-08', '8 March'],
    ['en', '2027-03-08', '2027-03-14', '8 – 14 March'],
    ['en', '2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
    ['en', '2027-12-27', '2028-01-02', '27 Dec – 2 Jan 2028'],
    ['de', '2027-03-08', '2027-03-14', '8. – 14. März'],
    ['ja', '2028-03-06', '2028-03-12', '2028年3月6日～12日'],
  ])('formats the %s range from %s to %s', (language, from, to, expected) => {
    expect(getFormatters(language).formatDateRange(from, to, TODAY)).toBe(
      expected,
    );
  });

  it.each([
    ['en', 7, 'long', 'Sunday'],
    ['de', 1, 'short', 'Mo.'],
    ['es', 3, 'narrow', 'X'],
  ])(
    'names %s weekday %i at %s width',
    (language, weekday, width, expected) => {
      expect(getFormatters(language).formatWeekdayName(weekday, width)).toBe(
        expected,
      );
    },
  );
});

describe('durations', () => {
  it.each([
    [0, '0 min', '0 min', '0 min'],
    [5, '5 min', '5 minutes', '5m'],
    [60, '1 h', '1 hour', '1h'],
    [90, '1 h 30 min', '1 hour 30 minutes', '1h 30m'],
    [2880, '2 days', '2 days', '2d'],
    [10080, '1 week', '1 week', '1w'],
  ])(
    'formats %i minutes in the short, long and chip styles',
    (totalMin, ...expected) => {
      const { formatDuration, formatLongDuration, formatDurationChip } =
        getFormatters('en');

      expect([
        formatDuration(totalMin),
        formatLongDuration(totalMin),
        formatDurationChip(totalMin),
      ]).toEqual(expected);
    },
  );

  it.each([
    ['en', 0.5, 'now'],
    ['en', -41, '41 min ago'],
    ['en', 439, 'in 7 h 19 min'],
    ['en', 1700, 'in 1 day 4 h'],
    ['en', 10500, 'in 7 days'],
    ['de', 4320, 'in 3 Tagen'],
    ['ja', 439, '7時間19分後'],
  ])(
    'formats %s %d minutes from now as %s',
    (language, differenceMin, expected) => {
      const instantMs = NOW_MS + differenceMin * MINUTE_MS;

      expect(
        getFormatters(language).formatRelativeTime(instantMs, NOW_MS),
      ).toBe(expected);
    },
  );

  it.each([
    [0, 'Same time'],
    [570, '9 h 30 min ahead'],
    [1500, '25 h ahead'],
    [-360, '6 h behind'],
  ])(
    'formats an offset difference of %i minutes as %s',
    (differenceMin, expected) => {
      expect(getFormatters('en').formatOffsetDifference(differenceMin)).toBe(
        expected,
      );
    },
  );
});

describe('formatList', () => {
  it.each([
    ['en', [], ''],
    ['en', ['a'], 'a'],
    ['en', ['a', 'b', 'c'], 'a, b and c'],
    ['zh-Hans', ['a', 'b', 'c'], 'a、b和c'],
  ])('joins %s %j', (language, items, expected) => {
    expect(getFormatters(language).formatList(items)).toBe(expected);
  });
});

describe('formatRecurrence', () => {
  it('names a reminder without a rule', () => {
    expect(getFormatters('en').formatRecurrence({ recurrence: null })).toBe(
      'Once',
    );
  });

  it.each([
    ['en', { freq: 'daily' }, 'Every day'],
    ['en', { freq: 'daily', endDate: '2027-05-03' }, 'Every day until 3 May'],
    ['en', { freq: 'weekly', weekdays: [2] }, 'Every Tuesday'],
    ['en', { freq: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Every weekday'],
    [
      'en',
      { freq: 'weekly', interval: 2, weekdays: [3, 1] },
      'Every 2 weeks on Mon and Wed',
    ],
    ['en', { freq: 'monthly', monthDay: 15 }, 'Monthly on day 15'],
    [
      'en',
      { freq: 'monthly', lastDayOfMonth: true },
      'Monthly on the last day',
    ],
    ['en', { freq: 'yearly' }, 'Every year on 9 March'],
    [
      'de',
      { freq: 'monthly', interval: 3, monthDay: 1 },
      'Alle 3 Monate am 1.',
    ],
    ['ja', { freq: 'daily' }, '毎日'],
    ['ja', { freq: 'daily', interval: 2 }, '2日ごと'],
  ])('summarizes %s %j', (language, rule, expected) => {
    const schedule = { wallDate: TODAY, recurrence: { interval: 1, ...rule } };

    expect(getFormatters(language).formatRecurrence(schedule, TODAY)).toBe(
      expected,
    );
  });
});
