import {
  addPages,
  getPageRange,
  listWeeks,
} from '../../../src/domain/agenda/calendarPage';

describe('addPages', () => {
  it.each([
    ['month', '2027-01-31', 1, '2027-02-28'],
    ['week', '2027-01-01', -1, '2026-12-25'],
  ])(
    'moves the %s view from %s by %i to %s',
    (view, date, pageCount, expected) => {
      expect(addPages(view, date, pageCount)).toBe(expected);
    },
  );
});

describe('listWeeks', () => {
  it.each([
    ['2027-02-10', 1, { firstDate: '2027-02-01', weekCount: 4 }],
    ['2027-02-10', 7, { firstDate: '2027-01-31', weekCount: 5 }],
    ['2027-05-10', 1, { firstDate: '2027-04-26', weekCount: 6 }],
  ])(
    'covers the month of %s from weekday %i',
    (date, firstWeekday, expected) => {
      const weeks = listWeeks(
        getPageRange('month', date, firstWeekday),
        firstWeekday,
      );

      expect({ firstDate: weeks[0][0], weekCount: weeks.length }).toEqual(
        expected,
      );
    },
  );
});
