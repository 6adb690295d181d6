import { applyAutomaticEdit } from '../records/records';
import { getRecord } from '../records/recordTable';
import { listDueDates } from '../recurrence';
import {
  findNextWallDate,
  getSchedule,
  listActiveReminders,
  yieldsOccurrence,
} from '../reminders/reminderSchedule';
import { DAY_MS } from '../time/calendar';
import { convertWallTimeToUtc } from '../time/zones';
import { createOccurrenceId } from './occurrenceId';
import {
  createOccurrenceRecord,
  listUpcomingRecords,
} from './occurrenceRecord';
import { describeRecord } from './occurrences';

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

/**
 * The date before `nextWallDate` whose wall time is still ahead in this zone, or
 * null. A floating reminder alerts on that date, so it needs an occurrence too.
 */
function findRewoundWallDate(reminder, context) {
  if (!reminder.floating) {
    return null;
  }
  // The last edit bounds the backlog that a clock set backwards could create.
  const nowMs = Math.max(context.nowMs, Date.parse(reminder.updatedAt));
  const wallDate = findNextWallDate(reminder, { ...context, nowMs });
  if (wallDate === null) {
    return null;
  }
  const { nextWallDate } = reminder;
  return nextWallDate === null || wallDate < nextWallDate ? wallDate : null;
}

/** The next version of an upcoming `record` whose time has passed, or null. */
function settleUpcomingRecord(record, reminder, { deviceZone }) {
  if (!yieldsOccurrence(reminder, record.id, record.wallDate)) {
    return record.deleted
      ? null
      : applyAutomaticEdit(record, { deleted: true, snoozedUntil: null });
  }
  const { titleSnapshot, dueUtc, tz } = createOccurrenceRecord(
    reminder,
    record.wallDate,
    deviceZone,
  );
  // A tombstone is kept if the reminder changed after the due time. Otherwise
  // it comes from a device that had an outdated reminder.
  if (record.deleted && reminder.updatedAt >= dueUtc) {
    return null;
  }
  const status = getDueStatus(reminder);
  const fields = { status, titleSnapshot, dueUtc, tz, deleted: false };
  return applyAutomaticEdit(record, fields);
}

function settleUpcomingRecords(records, context) {
  return listUpcomingRecords(records.occurrences)
    .filter(
      record => describeRecord(records, record, context).dueMs <= context.nowMs,
    )
    .map(record => {
      // An absent reminder may still arrive through sync.
      const reminder = getRecord(records.reminders, record.reminderId);
      return reminder && settleUpcomingRecord(record, reminder, context);
    })
    .filter(Boolean);
}

/**
 * Brings `records` up to `context.nowMs`. Applying the result and calling this
 * again returns no changes.
 *
 * @returns {{ occurrences: object[], updatedReminders: object[] }} Occurrences
 *   to store and sync, and reminders whose new `nextWallDate` is only stored.
 */
export function reconcile(records, context) {
  const generatedRecords = [];
  const updatedReminders = [];
  for (const reminder of listActiveReminders(records.reminders)) {
    const dueDates = listElapsedDueDates(reminder, context);
    if (dueDates.length > 0) {
      generatedRecords.push(
        generateOccurrences(records, reminder, dueDates, context),
      );
      const nextWallDate = findNextWallDate(reminder, context);
      updatedReminders.push({ ...reminder, nextWallDate });
    } else {
      const nextWallDate = findRewoundWallDate(reminder, context);
      if (nextWallDate) {
        updatedReminders.push({ ...reminder, nextWallDate });
      }
    }
  }

  const occurrences = [
    ...generatedRecords.flat(),
    ...settleUpcomingRecords(records, context),
  ];
  return { occurrences, updatedReminders };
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
