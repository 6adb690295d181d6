/** The dates that the 'day', 'week' and 'month' views show around a date. */
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
} from '../time/calendar';

const WEEK_LENGTH = 7;

/** The inclusive range of the month grid, or of the other views' date strip. */
export function getPageRange(view, date, firstWeekday) {
  if (view === 'month') {
    return { fromDate: getMonthStart(date), toDate: getMonthEnd(date) };
  }
  const fromDate = getWeekStart(date, firstWeekday);
  return { fromDate, toDate: addDays(fromDate, WEEK_LENGTH - 1) };
}

export function addPages(view, date, pageCount) {
  return view === 'month'
    ? addMonths(date, pageCount)
    : addDays(date, pageCount * WEEK_LENGTH);
}

export function isInRange(date, { fromDate, toDate }) {
  return date >= fromDate && date <= toDate;
}

/** The whole weeks that cover a range, each as seven dates. */
export function listWeeks({ fromDate, toDate }, firstWeekday) {
  const startDate = getWeekStart(fromDate, firstWeekday);
  const weekCount =
    Math.floor(countDaysBetween(startDate, toDate) / WEEK_LENGTH) + 1;
  return Array.from({ length: weekCount }, (week, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (day, dayIndex) =>
      addDays(startDate, weekIndex * WEEK_LENGTH + dayIndex),
    ),
  );
}
