import { recurrenceSchema } from '../records/fieldSchemas';
import { addMonths, getMonthDay, getWeekday } from '../time/calendar';

const SHORTEST_MONTH_DAY_COUNT = 28;

const DEFAULT_SERIES_MONTHS = { daily: 1, weekly: 3, monthly: 12, yearly: 60 };

export const LAST_DAY_FIELDS = { monthDay: null, lastDayOfMonth: true };

/** A rule of frequency `freq` whose first occurrence is `wallDate`. */
export function createRecurrence(freq, wallDate, fields) {
  return {
    freq,
    interval: 1,
    weekdays: freq === 'weekly' ? [getWeekday(wallDate)] : [],
    monthDay: freq === 'monthly' ? getMonthDay(wallDate) : null,
    lastDayOfMonth: false,
    endDate: null,
    ...fields,
  };
}

/** The schedule's rule with frequency `freq`, or null for a null `freq`. */
export function changeFrequency({ recurrence, wallDate }, freq) {
  if (freq === null) {
    return null;
  }
  const endDate = recurrence?.endDate ?? null;
  return recurrence?.freq === freq
    ? recurrence
    : createRecurrence(freq, wallDate, { endDate });
}

/**
 * The schedule's rule after its start moves to `newDate`. A weekday or day of
 * the month follows the start unless the user chose another one.
 */
export function moveRecurrence({ recurrence, wallDate }, newDate) {
  if (
    recurrence?.freq === 'weekly' &&
    recurrence.weekdays.length === 1 &&
    recurrence.weekdays[0] === getWeekday(wallDate)
  ) {
    return { ...recurrence, weekdays: [getWeekday(newDate)] };
  }
  if (
    recurrence?.freq === 'monthly' &&
    recurrence.monthDay === getMonthDay(wallDate)
  ) {
    return { ...recurrence, monthDay: getMonthDay(newDate) };
  }
  return recurrence;
}

export function isValidInterval(interval) {
  return !recurrenceSchema.extract('interval').validate(interval).error;
}

export function suggestEndDate({ recurrence, wallDate }, today) {
  const fromDate = wallDate > today ? wallDate : today;
  return addMonths(fromDate, DEFAULT_SERIES_MONTHS[recurrence.freq]);
}

export function skipsShortMonths({ recurrence }) {
  return (
    recurrence?.freq === 'monthly' &&
    recurrence.monthDay > SHORTEST_MONTH_DAY_COUNT
  );
}

export function repeatsOnLeapDay({ recurrence, wallDate }) {
  return recurrence?.freq === 'yearly' && wallDate.endsWith('-02-29');
}
