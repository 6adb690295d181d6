// Expands a schedule, `{ tz, wallDate, wallTime, recurrence }`, into due times.
// Every `...Day` is an epoch day and every `...Month` an epoch month. Each rule
// computes its next match directly, so the age of a series costs nothing.
import {
  DAY_MS,
  MINUTE_MS,
  formatEpochDay,
  getEpochDayWeekday,
  getEpochMonth,
  getFirstEpochDay,
  getLastEpochDay,
  getMonthDay,
  parseDate,
  parseTime,
} from './time/calendar';
import { convertWallMsToUtc, convertWallTimeToUtc } from './time/zones';

const NO_MATCH = Infinity;
const MAX_DATE = '9999-12-31';

// A monthly rule returns to the same calendar month within 12 periods, and to a
// leap February within 8. If that many periods lack its day, all of them do.
const MAX_MONTHLY_ATTEMPTS = 12;

/** Returns the first of `start`, `start + step`, ... that is at least `minimum`. */
function alignToStep(minimum, start, step) {
  return start + Math.ceil((minimum - start) / step) * step;
}

function getMonday(day) {
  return day - getEpochDayWeekday(day) + 1;
}

function findDailyMatch({ startDay, interval }, fromDay) {
  return alignToStep(fromDay, startDay, interval);
}

function findWeeklyMatch({ startDay, interval, weekdays }, fromDay) {
  const startMonday = getMonday(startDay);
  const nextDays = weekdays.map(weekday =>
    alignToStep(fromDay, startMonday + weekday - 1, interval * 7),
  );
  return Math.min(...nextDays, NO_MATCH);
}

/** Skips a month that lacks `monthDay`. */
function findMonthlyMatch(rule, fromDay) {
  const { startMonth, interval, monthDay, lastDayOfMonth } = rule;
  const firstMonth = alignToStep(getEpochMonth(fromDay), startMonth, interval);
  for (let attempt = 0; attempt <= MAX_MONTHLY_ATTEMPTS; attempt++) {
    const month = firstMonth + attempt * interval;
    const lastDay = getLastEpochDay(month);
    const day = lastDayOfMonth
      ? lastDay
      : getFirstEpochDay(month) + monthDay - 1;
    if (day >= fromDay && day <= lastDay) {
      return day;
    }
  }
  return NO_MATCH;
}

/** 29 February becomes 28 February in a common year. */
function getAnniversaryDay(month, monthDay) {
  return Math.min(
    getFirstEpochDay(month) + monthDay - 1,
    getLastEpochDay(month),
  );
}

function findYearlyMatch({ startMonth, interval, monthDay }, fromDay) {
  const step = interval * 12;
  const month = alignToStep(getEpochMonth(fromDay), startMonth, step);
  const day = getAnniversaryDay(month, monthDay);
  return day >= fromDay ? day : getAnniversaryDay(month + step, monthDay);
}

const MATCH_FINDERS = {
  daily: findDailyMatch,
  weekly: findWeeklyMatch,
  monthly: findMonthlyMatch,
  yearly: findYearlyMatch,
};

/** A one-off is a daily rule that ends on its first day. */
function buildRule({ wallDate, recurrence }) {
  const { freq, interval, weekdays, monthDay, lastDayOfMonth, endDate } =
    recurrence ?? { freq: 'daily', interval: 1, endDate: wallDate };
  const startDay = parseDate(wallDate);
  return {
    freq,
    interval,
    weekdays,
    monthDay: freq === 'monthly' && monthDay ? monthDay : getMonthDay(wallDate),
    lastDayOfMonth,
    startDay,
    startMonth: getEpochMonth(startDay),
    endDay: parseDate(endDate ?? MAX_DATE),
  };
}

/**
 * Returns the first matching day on or after `fromDay`, or null. A rule with an
 * unknown `freq` or an `interval` below 1 matches nothing.
 */
function findMatch(rule, fromDay) {
  const findFrequencyMatch = MATCH_FINDERS[rule.freq];
  if (!findFrequencyMatch || rule.interval < 1) {
    return null;
  }
  const day = findFrequencyMatch(rule, Math.max(fromDay, rule.startDay));
  return day <= rule.endDay ? day : null;
}

/** Returns the first matching wall date on or after `fromDate`, or null. */
export function findWallDate(schedule, fromDate) {
  const day = findMatch(buildRule(schedule), parseDate(fromDate));
  return day === null ? null : formatEpochDay(day);
}

/**
 * Returns up to `limit` occurrences with `afterMs < dueMs <= untilMs`,
 * ascending.
 *
 * @returns {{ wallDate: string, dueMs: number }[]}
 */
export function listDueDates(
  schedule,
  { afterMs, untilMs = Infinity, limit = Infinity },
) {
  const rule = buildRule(schedule);
  const timeOfDayMs = parseTime(schedule.wallTime) * MINUTE_MS;
  const dueDates = [];
  // An offset is under 24 hours, so no earlier day is due after `afterMs`.
  let fromDay = Math.floor((afterMs - timeOfDayMs) / DAY_MS);
  let previousMs = afterMs;

  while (dueDates.length < limit) {
    const day = findMatch(rule, fromDay);
    if (day === null) {
      break;
    }
    const dueMs = convertWallMsToUtc(day * DAY_MS + timeOfDayMs, schedule.tz);
    if (dueMs > untilMs) {
      break;
    }
    // A day that the zone skipped has the same instant as the following day.
    if (dueMs > previousMs) {
      dueDates.push({ wallDate: formatEpochDay(day), dueMs });
      previousMs = dueMs;
    }
    fromDay = day + 1;
  }
  return dueDates;
}

/** Returns the first `{ wallDate, dueMs }` strictly after `afterMs`, or null. */
export function findNextDueDate(schedule, afterMs) {
  return listDueDates(schedule, { afterMs, limit: 1 })[0] ?? null;
}

/** Like `findNextDueDate`, but returns the start of a series that has ended. */
export function findNextOrStartDueDate(schedule, afterMs) {
  const { wallDate, wallTime, tz } = schedule;
  return (
    findNextDueDate(schedule, afterMs) ?? {
      wallDate,
      dueMs: convertWallTimeToUtc(wallDate, wallTime, tz),
    }
  );
}

/** Returns up to `limit` due times strictly after `afterMs`, ascending. */
export function listDueTimes(schedule, { afterMs, limit }) {
  return listDueDates(schedule, { afterMs, limit }).map(({ dueMs }) => dueMs);
}
