import { formatInstant } from '../records/records';
import { RECORD_SCHEMAS } from '../records/recordSchemas';
import { findWallDate } from '../recurrence';
import { findNextWallDate } from '../reminders/reminderSchedule';
import { addDays } from '../time/calendar';

// A newer version of the app may have added fields, which are pushed back.
const VALIDATION_OPTIONS = { allowUnknown: true };

/** The form in which `record` is stored, or null if it fails its schema. */
export function parsePulledRecord(kind, record, context) {
  const { value, error } = RECORD_SCHEMAS[kind].validate(
    record,
    VALIDATION_OPTIONS,
  );
  if (error) {
    return null;
  }
  if (kind === 'reminders' && value.nextWallDate === undefined) {
    return { ...value, nextWallDate: findNextWallDate(value, context) };
  }
  return value;
}

/** Shallow equality, which suffices for occurrences and places. */
export function isCopyOf(record, storedRecord = {}) {
  return Object.keys({ ...record, ...storedRecord }).every(
    field => record[field] === storedRecord[field],
  );
}

function hasScheduleOf(occurrence, reminder) {
  return (
    occurrence.wallTime === reminder.wallTime &&
    occurrence.floating === reminder.floating &&
    (reminder.floating || occurrence.tz === reminder.tz)
  );
}

/**
 * A pulled reminder has the `nextWallDate` of its last edit. Advancing it past
 * the `occurrences` pulled with it spares reconciliation one SHA-1 for each.
 */
export function advancePastOccurrences(reminder, occurrences, { nowMs }) {
  const now = formatInstant(nowMs);
  const generatedDates = new Set(
    occurrences
      .filter(record => record.dueUtc <= now && hasScheduleOf(record, reminder))
      .map(record => record.wallDate),
  );
  let { nextWallDate } = reminder;
  while (generatedDates.has(nextWallDate)) {
    nextWallDate = findWallDate(reminder, addDays(nextWallDate, 1));
  }
  return { ...reminder, nextWallDate };
}
