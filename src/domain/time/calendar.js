// Calendar arithmetic without zones. A `date` is 'YYYY-MM-DD' and a `time` is
// 'HH:mm'. An epoch day or epoch month counts from 1 January 1970.
import moment from 'moment';
import { memoize } from '../memoize';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const EPOCH_YEAR = 1970;
const FIRST_MONDAY_EPOCH_DAY = 4;
const DATE_PATTERN = /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

/** Returns the epoch day of a date. */
export const parseDate = memoize(
  date => Date.parse(`${date}T00:00:00Z`) / DAY_MS,
);

/** Returns the date of an epoch day. */
export const formatEpochDay = memoize(epochDay =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

/** Returns the minutes from midnight to a time. */
export const parseTime = memoize(
  time => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)),
);

/** Returns the time that is `minuteOfDay` minutes after midnight. */
export const formatMinuteOfDay = memoize(minuteOfDay =>
  new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16),
);

export function getEpochMonth(epochDay) {
  const utcDate = new Date(epochDay * DAY_MS);
  return (utcDate.getUTCFullYear() - EPOCH_YEAR) * 12 + utcDate.getUTCMonth();
}

export function getFirstEpochDay(epochMonth) {
  return Date.UTC(EPOCH_YEAR, epochMonth, 1) / DAY_MS;
}

export function getLastEpochDay(epochMonth) {
  return getFirstEpochDay(epochMonth + 1) - 1;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getEpochDayWeekday(epochDay) {
  const remainder = (epochDay - FIRST_MONDAY_EPOCH_DAY) % 7;
  return ((remainder + 7) % 7) + 1;
}

export function addDays(date, count) {
  return formatEpochDay(parseDate(date) + count);
}

/** Clamps to the end of a shorter month: 31 January + 1 is 28 February. */
export function addMonths(date, count) {
  const resultMs = moment.utc(date).add(count, 'months').valueOf();
  return formatEpochDay(resultMs / DAY_MS);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return parseDate(toDate) - parseDate(fromDate);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date) {
  return getEpochDayWeekday(parseDate(date));
}

export function getMonthDay(date) {
  return Number(date.slice(8));
}

/** Returns the last date on or before `date` whose weekday is `firstWeekday`. */
export function getWeekStart(date, firstWeekday) {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonthStart(date) {
  return `${date.slice(0, 8)}01`;
}

export const getMonthEnd = memoize(date => {
  const epochMonth = getEpochMonth(parseDate(getMonthStart(date)));
  return formatEpochDay(getLastEpochDay(epochMonth));
});

/** True for an existing date in the years 1000 to 9999. */
export function isValidDate(date) {
  return (
    typeof date === 'string' &&
    DATE_PATTERN.test(date) &&
    date <= getMonthEnd(date)
  );
}
