/**
 * Schemas for records from outside the app. A validated record has every field,
 * in the form that the rest of the domain relies on.
 */
import Joi from 'joi';

import { convertUtcToWallTime } from '../time/zones';
import {
  createTextSchema,
  dateSchema,
  earlyOffsetsSchema,
  idSchema,
  instantSchema,
  MAX_ADDRESS_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  recurrenceSchema,
  timeSchema,
  zoneSchema,
} from './fieldSchemas';
import { formatInstant } from './records';

const STATUSES = ['upcoming', 'pending', 'done', 'dismissed', 'skipped'];
const MAX_PROVIDER_ID_LENGTH = 200;
const MAX_CACHED_RESULT_COUNT = 5000;

const flagSchema = Joi.boolean().default(false);

function allowNull(schema) {
  return schema.allow(null).default(null);
}

function createOptionalTextSchema(limit) {
  return createTextSchema(limit).allow('').empty(null).default('');
}

/** The server empties the text of a tombstone. */
function createRequiredTextSchema(limit) {
  return createTextSchema(limit)
    .pattern(/\S/)
    .required()
    .when('deleted', { is: true, then: Joi.allow('') });
}

/**
 * Validates each distinct value of a field once. Joi's default cache clones its
 * result on every hit, which takes as long as the validation.
 */
function cacheResults(fieldSchema) {
  const resultsByValue = new Map();
  return fieldSchema.cache({
    get: value => resultsByValue.get(value),
    set(value, result) {
      if (resultsByValue.size >= MAX_CACHED_RESULT_COUNT) {
        resultsByValue.clear();
      }
      resultsByValue.set(value, result);
    },
  });
}

function addWallTime(occurrence) {
  if (occurrence.wallDate && occurrence.wallTime) {
    return occurrence;
  }
  const dueMs = Date.parse(occurrence.dueUtc);
  const { date, time } = convertUtcToWallTime(dueMs, occurrence.tz);
  return { ...occurrence, wallDate: date, wallTime: time };
}

const reminderSchema = Joi.object({
  id: idSchema.required(),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH),
  notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  tz: zoneSchema.required(),
  floating: flagSchema,
  wallDate: dateSchema.required(),
  wallTime: timeSchema.required(),
  // Its default depends on the clock, so the caller supplies it.
  nextWallDate: dateSchema.allow(null),
  nextDueUtc: Joi.any().strip(),
  skipCount: Joi.any().strip(),
  earlyOffsetsMin: earlyOffsetsSchema.default([]),
  recurrence: allowNull(recurrenceSchema),
  placeId: allowNull(idSchema),
  autoDismiss: flagSchema,
  paused: flagSchema,
  deleted: flagSchema,
  createdAt: instantSchema.default(Joi.ref('updatedAt')),
  updatedAt: instantSchema.required(),
});

// Most records are occurrences, and most of their fields have few distinct values.
const occurrenceSchema = Joi.object({
  id: idSchema.required(),
  reminderId: cacheResults(idSchema.required()),
  titleSnapshot: cacheResults(createOptionalTextSchema(MAX_TITLE_LENGTH)),
  dueUtc: instantSchema.required(),
  tz: cacheResults(zoneSchema.required()),
  wallDate: cacheResults(dateSchema),
  wallTime: cacheResults(timeSchema),
  floating: cacheResults(flagSchema),
  status: cacheResults(Joi.valid(...STATUSES).required()),
  snoozedUntil: cacheResults(allowNull(instantSchema)),
  resolvedAt: allowNull(instantSchema),
  deleted: cacheResults(flagSchema),
  updatedAt: instantSchema.required(),
}).custom(addWallTime);

const placeSchema = Joi.object({
  id: idSchema.required(),
  name: createRequiredTextSchema(MAX_PLACE_NAME_LENGTH),
  address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  lat: allowNull(Joi.number().min(-90).max(90)),
  lon: allowNull(Joi.number().min(-180).max(180)),
  providerId: allowNull(createTextSchema(MAX_PROVIDER_ID_LENGTH).allow('')),
  tz: allowNull(zoneSchema),
  deleted: flagSchema,
  updatedAt: instantSchema.default(formatInstant(0)),
});

export const RECORD_SCHEMAS = {
  reminders: reminderSchema,
  occurrences: occurrenceSchema,
  places: placeSchema,
};
