/** The rules for each field, shared by forms, backup files and sync. */
import Joi from 'joi';

import { isValidDate } from '../time/calendar';
import { isSupportedZone } from '../time/zones';
import { formatInstant } from './records';

/** Text lengths count Unicode code points, as the server does. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_PLACE_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_EARLY_ALERT_COUNT = 6;

export const EARLY_OFFSET_CHOICES_MIN = [
  5, 10, 15, 30, 60, 120, 1440, 2880, 10080,
];
export const SNOOZE_CHOICES_MIN = [5, 10, 30, 60];
export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];

// In every zone, a time on these dates has a UTC year from 1000 to 9999.
const MIN_DATE = '1000-01-02';
const MAX_DATE = '9999-12-30';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const INSTANT_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?:Z|([+-]\d\d):?(\d\d)?)$/i;
const NORMALIZED_INSTANT_PATTERN =
  /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/**
 * Rewrites an ISO instant with any offset and precision as UTC with
 * milliseconds, so that instants compare as strings. Returns null if invalid.
 */
function normalizeInstant(text) {
  if (!isValidDate(text.slice(0, 10))) {
    return null;
  }
  if (NORMALIZED_INSTANT_PATTERN.test(text)) {
    return text;
  }
  const match = INSTANT_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, date, time, seconds = '00', fraction = ''] = match;
  const offset = `${match[5] ?? '+00'}:${match[6] ?? '00'}`;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const instantMs = Date.parse(
    `${date}T${time}:${seconds}.${milliseconds}${offset}`,
  );
  const utcYear = new Date(instantMs).getUTCFullYear();
  return utcYear >= 1000 && utcYear <= 9999 ? formatInstant(instantMs) : null;
}

export function createTextSchema(limit) {
  return Joi.string().custom((text, helpers) => {
    if (text.length > limit && [...text].length > limit) {
      return helpers.error('string.max', { limit });
    }
    // The server cannot store NUL.
    return text.includes('\0') ? helpers.error('any.invalid') : text;
  });
}

// Joi's `lowercase` calls `toLocaleLowerCase`, which is much slower.
export const idSchema = Joi.string().custom((id, helpers) =>
  UUID_PATTERN.test(id) ? id.toLowerCase() : helpers.error('any.invalid'),
);

export function isStorableDate(date) {
  return isValidDate(date) && date >= MIN_DATE && date <= MAX_DATE;
}

export const dateSchema = Joi.string().custom((date, helpers) =>
  isStorableDate(date) ? date : helpers.error('any.invalid'),
);

export const timeSchema = Joi.string().pattern(TIME_PATTERN);

export const instantSchema = Joi.string().custom(
  (text, helpers) => normalizeInstant(text) ?? helpers.error('any.invalid'),
);

export const zoneSchema = Joi.string().custom((tz, helpers) =>
  isSupportedZone(tz) ? tz : helpers.error('any.invalid'),
);

export const earlyOffsetsSchema = Joi.array()
  .items(Joi.number().integer().min(5).max(10080))
  .unique()
  .max(MAX_EARLY_ALERT_COUNT);

export const recurrenceSchema = Joi.object({
  freq: Joi.valid(...FREQUENCIES).required(),
  interval: Joi.number().integer().min(1).max(99).default(1),
  weekdays: Joi.array()
    .items(Joi.number().integer().min(1).max(7))
    .unique()
    .empty(null)
    .default([])
    .when('freq', { is: 'weekly', then: Joi.array().min(1).required() }),
  monthDay: Joi.number().integer().min(1).max(31).allow(null).default(null),
  lastDayOfMonth: Joi.boolean().default(false),
  endDate: dateSchema.allow(null).default(null),
}).custom((recurrence, helpers) => {
  const { freq, monthDay, lastDayOfMonth } = recurrence;
  const hasOneMonthRule = (monthDay !== null) !== lastDayOfMonth;
  return freq !== 'monthly' || hasOneMonthRule
    ? recurrence
    : helpers.error('any.invalid');
});
