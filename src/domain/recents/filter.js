import { addDays } from '../time/calendar';

export const FILTER_STATUSES = ['pending', 'done', 'dismissed', 'skipped'];

/** Both bounds are inclusive local dates. Null leaves that side open. */
export const OPEN_DATE_RANGE = Object.freeze({ fromDate: null, toDate: null });

export const EMPTY_FILTER = Object.freeze({
  query: '',
  status: null,
  dateRange: OPEN_DATE_RANGE,
});

export function isSameDateRange(range, otherRange) {
  return (
    range.fromDate === otherRange.fromDate && range.toDate === otherRange.toDate
  );
}

export function isFilterActive({ query, status, dateRange }) {
  return (
    query !== '' ||
    status !== null ||
    !isSameDateRange(dateRange, OPEN_DATE_RANGE)
  );
}

/** The last `dayCount` days, including `today`. */
export function getRecentDateRange(today, dayCount) {
  return { fromDate: addDays(today, 1 - dayCount), toDate: today };
}

/** Sets `bound` to `date`. The other bound follows if the range would be empty. */
export function setDateBound(range, bound, date) {
  const { fromDate, toDate } = { ...range, [bound]: date };
  const isReversed = fromDate !== null && toDate !== null && fromDate > toDate;
  return isReversed ? { fromDate: date, toDate: date } : { fromDate, toDate };
}

export function filterEntries(entries, status, { fromDate, toDate }) {
  return entries.filter(
    entry =>
      (status === null || entry.status === status) &&
      (fromDate === null || entry.date >= fromDate) &&
      (toDate === null || entry.date <= toDate),
  );
}
