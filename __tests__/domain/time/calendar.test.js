import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthDay,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  getWeekday,
  isValidDate,
} from '../../../src/domain/time/calendar';

describe('addDays', () => {
  it.each([
    ['2027-02-28', 1, '2027-03-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
    ['1970-01-01', -1, '1969-12-31'],
  ])('moves %s by %i days to %s', (date, count, expected) => {
    expect(addDays(date, count)).toBe(expected);
  });
});

describe('addMonths', () => {
  it.each([
    ['2027-01-15', 1, '2027-02-15'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
    ['2027-01-31', -2, '2026-11-30'],
  ])('moves %s by %i months to %s', (date, count, expected) => {
    expect(addMonths(date, count)).toBe(expected);
  });
});

describe('countDaysBetween', () => {
  it.each([
    ['2027-03-27', '2027-03-29', 2],
    ['2027-03-09', '2027-03-09', 0],
    ['2029-01-01', '2028-01-01', -366],
  ])('counts %s to %s as %i days', (fromDate, toDate, expected) => {
    expect(countDaysBetween(fromDate, toDate)).toBe(expected);
  });
});

describe('getWeekday', () => {
  it.each([
    ['2027-03-08', 1],
    ['2027-03-14', 7],
    ['1969-07-20', 7],
  ])('numbers %s as weekday %i', (date, expected) => {
    expect(getWeekday(date)).toBe(expected);
  });
});

describe('getWeekStart', () => {
  it.each([
    [1, '2027-03-08'],
    [6, '2027-03-13'],
    [7, '2027-03-14'],
  ])(
    'with first weekday %i starts the week of a Sunday on %s',
    (firstWeekday, expected) => {
      expect(getWeekStart('2027-03-14', firstWeekday)).toBe(expected);
    },
  );
});

describe('month fields', () => {
  it('reads the day of the month', () => {
    expect(getMonthDay('2027-03-09')).toBe(9);
  });

  it('starts a month on its first day', () => {
    expect(getMonthStart('2027-03-09')).toBe('2027-03-01');
  });

  it.each([
    ['2027-02-10', '2027-02-28'],
    ['2028-02-10', '2028-02-29'],
    ['2100-02-10', '2100-02-28'],
    ['2027-12-31', '2027-12-31'],
  ])('ends the month of %s on %s', (date, expected) => {
    expect(getMonthEnd(date)).toBe(expected);
  });
});

describe('isValidDate', () => {
  it.each(['2028-02-29', '1950-06-01', '9999-12-31'])('accepts %s', date => {
    expect(isValidDate(date)).toBe(true);
  });

  it.each([
    '2027-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-01-00',
    '2027-3-9',
    '0027-03-09',
    '2027-03-09T00:00',
    '',
    null,
  ])('rejects %p', date => {
    expect(isValidDate(date)).toBe(false);
  });
});
