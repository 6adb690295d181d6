import { DAY_MS } from './calendar';
import { createOccurrenceId } from './occurrenceId';
import {
  createOccurrenceRecord,
  listUpcomingRecords,
} from './occurrenceRecord';
import { describeRecord } from './occurrences';
import { applyAutomaticEdit } from './records';
import { getRecord } from './recordTable';
import { listDueDates } from './recurrence';
import {
  findNextWallDate,
  getSchedule,
  listActiveReminders,
  yieldsOccurrence,
} from './reminderSchedule';
import { convertWallTimeToUtc } from './zones';

// Longer than the largest difference between two UTC offsets.
const FLOATING_LOOKBACK_MS = 2 * DAY_MS;

function getDueStatus(reminder) {
  return reminder.autoDismiss ? 'dismissed' : 'pending';
}

/** The due dates of `reminder` from its `nextWallDate` up to now. */
function listElapsedDueDates(reminder, { nowMs, deviceZone }) {
  const { nextWallDate, wallTime } = reminder;
  if (nextWallDate === null) {
    return [];
  }
  const schedule = getSchedule(reminder, deviceZone);
  const firstMs = convertWallTimeToUtc(nextWallDate, wallTime, schedule.tz);
  return firstMs > nowMs
    ? []
    : listDueDates(schedule, { afterMs: firstMs - 1, untilMs: nowMs });
}

function generateOccurrences(records, reminder, dueDates, { deviceZone }) {
  return dueDates
    .map(({ wallDate }) => ({
      ...createOccurrenceRecord(reminder, wallDate, deviceZone),
      status: getDueStatus(reminder),
    }))
    .filter(record => !getRecord(records.occurrences, record.id));
}

function markRecordDue(record, reminder, { deviceZone }) {
  if (!yieldsOccurrence(reminder, record.id, record.wallDate)) {
    return applyAutomaticEdit(record, { deleted: true, snoozedUntil: null });
  }
  const { titleSnapshot, dueUtc, tz } = createOccurrenceRecord(
    reminder,
    record.wallDate,
    deviceZone,
  );
  const status = getDueStatus(reminder);
  return applyAutomaticEdit(record, { status, titleSnapshot, dueUtc, tz });
}

/**
 * Brings `records` up to `context.nowMs`. Applying the result and calling this
 * again returns no changes.
 *
 * @returns {{ occurrences: object[], advancedReminders: object[] }} Occurrences
 *   to store and sync, and reminders whose new `nextWallDate` is only stored.
 */
export function reconcile(records, context) {
  const generatedRecords = [];
  const advancedReminders = [];
  for (const reminder of listActiveReminders(records.reminders)) {
    const dueDates = listElapsedDueDates(reminder, context);
    if (dueDates.length > 0) {
      generatedRecords.push(
        generateOccurrences(records, reminder, dueDates, context),
      );
      const nextWallDate = findNextWallDate(reminder, context);
      advancedReminders.push({ ...reminder, nextWallDate });
    }
  }

  const occurrences = generatedRecords.flat();
  for (const record of listUpcomingRecords(records.occurrences)) {
    // An absent reminder may still arrive through sync.
    const reminder = getRecord(records.reminders, record.reminderId);
    const { dueMs } = describeRecord(records, record, context);
    if (reminder && dueMs <= context.nowMs) {
      occurrences.push(markRecordDue(record, reminder, context));
    }
  }
  return { occurrences, advancedReminders };
}

function findNewFloatingDue(records, reminder, context) {
  const { nowMs, deviceZone, lastFloatingDue } = context;
  const dueDate = listDueDates(getSchedule(reminder, deviceZone), {
    afterMs: nowMs - FLOATING_LOOKBACK_MS,
    untilMs: nowMs,
  }).at(-1);
  if (!dueDate) {
    return null;
  }
  const { wallDate } = dueDate;
  const { wallTime } = reminder;
  const lastDue = lastFloatingDue[reminder.id];
  const isNew = lastDue?.wallTime !== wallTime || wallDate > lastDue.wallDate;
  const occurrenceId = createOccurrenceId(reminder, wallDate);
  return isNew && getRecord(records.occurrences, occurrenceId)
    ? { wallDate, wallTime }
    : null;
}

/** The entries of `context.lastFloatingDue` that reconciled `records` outdate. */
export function findFloatingDueUpdates(records, context) {
  const entries = listActiveReminders(records.reminders)
    .filter(reminder => reminder.floating)
    .map(reminder => [
      reminder.id,
      findNewFloatingDue(records, reminder, context),
    ]);
  return Object.fromEntries(entries.filter(([, lastDue]) => lastDue));
}
