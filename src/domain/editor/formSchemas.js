/** The rules of the Editor's forms. Screens translate each error's type. */
import Joi from 'joi';

import {
  createTextSchema,
  dateSchema,
  earlyOffsetsSchema,
  idSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  recurrenceSchema,
  timeSchema,
  zoneSchema,
} from '../records/fieldSchemas';
import { findWallDate } from '../recurrence';
import {
  findNextWallDate,
  hasSameSchedule,
} from '../reminders/reminderSchedule';

/** Removes a pasted NUL, which the user could not see to correct. */
function createInputSchema(limit) {
  return createTextSchema(limit).trim().replace('\0', '');
}

function createSingleLineSchema(limit) {
  return createInputSchema(limit).replace(/[\r\n]+/g, ' ');
}

/** An unchanged schedule may be in the past, so that its notes stay editable. */
function isRescheduledToPast(values, context) {
  const { savedReminder } = context;
  const isUnchanged = savedReminder && hasSameSchedule(savedReminder, values);
  return !isUnchanged && findNextWallDate(values, context) === null;
}

function validateOneOffTime(wallTime, { state, prefs, error }) {
  const [values] = state.ancestors;
  return !values.recurrence && isRescheduledToPast(values, prefs.context)
    ? error('schedule.past')
    : wallTime;
}

function validateSeries(recurrence, { state, prefs, error }) {
  const [values] = state.ancestors;
  const { wallDate } = values;
  if (recurrence.endDate !== null && recurrence.endDate < wallDate) {
    return error('schedule.endsBeforeStart');
  }
  if (!isRescheduledToPast(values, prefs.context)) {
    return recurrence;
  }
  const unboundedSchedule = {
    wallDate,
    recurrence: { ...recurrence, endDate: null },
  };
  return findWallDate(unboundedSchedule, wallDate) === null
    ? error('schedule.neverMatches')
    : error('schedule.ended');
}

/**
 * Its validation context is `{ nowMs, deviceZone, savedReminder }`, where
 * `savedReminder` is undefined for a new reminder.
 */
export const reminderFormSchema = Joi.object({
  id: idSchema.required(),
  title: createSingleLineSchema(MAX_TITLE_LENGTH).required(),
  notes: createInputSchema(MAX_NOTES_LENGTH).allow(''),
  tz: zoneSchema.required(),
  floating: Joi.boolean(),
  wallDate: dateSchema.required(),
  wallTime: timeSchema.required().custom(validateOneOffTime),
  earlyOffsetsMin: earlyOffsetsSchema,
  recurrence: recurrenceSchema.allow(null).custom(validateSeries),
  placeId: idSchema.allow(null),
  newPlace: Joi.object().allow(null),
  autoDismiss: Joi.boolean(),
}).messages({
  'schedule.past': '{{#label}} must be after nowMs',
  'schedule.endsBeforeStart': '{{#label}} has an endDate before wallDate',
  'schedule.neverMatches': '{{#label}} matches no date',
  'schedule.ended': '{{#label}} has no due time between nowMs and endDate',
});

export const placeFormSchema = Joi.object({
  name: createSingleLineSchema(MAX_PLACE_NAME_LENGTH).required(),
  address: createSingleLineSchema(MAX_ADDRESS_LENGTH).allow(''),
});
