import { isLive } from '../records/records';
import { getRecord } from '../records/recordTable';
import { findNextDueDate } from '../recurrence';
import {
  getEffectiveZone,
  getSchedule,
  isActive,
  yieldsOccurrence,
} from '../reminders/reminderSchedule';
import { convertUtcToWallDate, convertWallTimeToUtc } from '../time/zones';
import { createOccurrenceId } from './occurrenceId';
import { listPendingRecords } from './occurrenceRecord';

/**
 * @typedef {object} TimeContext
 * @property {number} nowMs
 * @property {string} deviceZone
 * @property {Object<string, { wallDate: string, wallTime: string }>} lastFloatingDue
 *   By reminder id, the last floating occurrence that came due on this device.
 */

/**
 * An occurrence as this device presents it. A future one has a stored record
 * only after the user has acted on it.
 *
 * @typedef {object} Occurrence
 * @property {string} id
 * @property {string} reminderId
 * @property {object | undefined} reminder Undefined when deleted or absent.
 * @property {object | undefined} record
 * @property {string} title
 * @property {string} wallDate
 * @property {number} dueMs
 * @property {string} tz The zone in which `dueMs` is the reminder's wall time.
 * @property {boolean} floating
 * @property {'upcoming' | 'pending' | 'done' | 'dismissed' | 'skipped'} status
 */

/**
 * Addresses an occurrence, stored or not, in actions, routes and notifications.
 *
 * @typedef {{ reminderId: string, occurrenceId: string, wallDate: string }} Target
 */

function isLastFloatingDue(record, { lastFloatingDue }) {
  const lastDue = lastFloatingDue[record.reminderId];
  return (
    lastDue?.wallDate === record.wallDate &&
    lastDue.wallTime === record.wallTime
  );
}

/**
 * A floating occurrence is due at its wall time in the device zone, except that
 * westward travel does not move one that came due here back into the future.
 */
function getDueTime(record, context) {
  if (record.floating) {
    const tz = context.deviceZone;
    const dueMs = convertWallTimeToUtc(record.wallDate, record.wallTime, tz);
    if (dueMs <= context.nowMs || !isLastFloatingDue(record, context)) {
      return { dueMs, tz };
    }
  }
  return { dueMs: Date.parse(record.dueUtc), tz: record.tz };
}

function getPresentedStatus(record, reminder, isFuture) {
  if (!reminder) {
    return record.status === 'pending' ? 'dismissed' : record.status;
  }
  // It came due on a device further east, or while a clock was ahead.
  const isPremature = isFuture && record.resolvedAt === null;
  return isPremature ? 'upcoming' : record.status;
}

/** The reminder with `reminderId`, or undefined when deleted or absent. */
export function getLiveReminder(records, reminderId) {
  const reminder = getRecord(records.reminders, reminderId);
  return isLive(reminder) ? reminder : undefined;
}

/** @returns {Occurrence} */
export function describeRecord(records, record, context) {
  const reminder = getLiveReminder(records, record.reminderId);
  const { dueMs, tz } = getDueTime(record, context);
  const isFuture = dueMs > context.nowMs;
  const status = getPresentedStatus(record, reminder, isFuture);
  const hasCurrentTitle = reminder && (isFuture || status === 'pending');
  return {
    id: record.id,
    reminderId: record.reminderId,
    reminder,
    record,
    title: hasCurrentTitle ? reminder.title : record.titleSnapshot,
    wallDate: record.wallDate,
    dueMs,
    tz,
    floating: record.floating,
    status,
  };
}

/** @returns {Occurrence} The occurrence of `reminder` on a due date. */
export function describeDueDate(records, reminder, dueDate, context) {
  const id = createOccurrenceId(reminder, dueDate.wallDate);
  const record = getRecord(records.occurrences, id);
  if (record) {
    return describeRecord(records, record, context);
  }
  return {
    id,
    reminderId: reminder.id,
    reminder,
    record,
    title: reminder.title,
    wallDate: dueDate.wallDate,
    dueMs: dueDate.dueMs,
    tz: getEffectiveZone(reminder, context.deviceZone),
    floating: reminder.floating,
    status: 'upcoming',
  };
}

/** @returns {Target} */
export function getTarget({ id, reminderId, wallDate }) {
  return { reminderId, occurrenceId: id, wallDate };
}

/** Whether the user chose Done, Dismiss or Skip for `occurrence`. */
export function isResolved(occurrence) {
  return Boolean(occurrence.record?.resolvedAt);
}

/**
 * Whether `occurrence` is deleted. Deleting an unresolved one ahead of its due
 * time only removes it from the history: it still alerts and takes actions.
 */
export function isDeleted(occurrence) {
  const { record, dueMs } = occurrence;
  return (
    Boolean(record?.deleted) &&
    (isResolved(occurrence) || Date.parse(record.updatedAt) >= dueMs)
  );
}

/** Whether `occurrence` is resolved ahead of time and could still alert. */
export function canRestore(occurrence, { nowMs }) {
  const { id, reminder, wallDate, dueMs } = occurrence;
  return (
    isResolved(occurrence) &&
    dueMs > nowMs &&
    yieldsOccurrence(reminder, id, wallDate)
  );
}

/** When the snooze of `occurrence` alerts, or null without a running snooze. */
export function getSnoozeEndMs({ record, reminder }, nowMs) {
  if (!reminder || !record?.snoozedUntil) {
    return null;
  }
  const snoozeEndMs = Date.parse(record.snoozedUntil);
  return snoozeEndMs > nowMs ? snoozeEndMs : null;
}

/** The date under which lists group `occurrence`. */
export function getLocalDate(occurrence, deviceZone) {
  return occurrence.floating
    ? occurrence.wallDate
    : convertUtcToWallDate(occurrence.dueMs, deviceZone);
}

/**
 * @param {Target} target
 * @returns {Occurrence | null} Null when the occurrence never came due and its
 *   reminder no longer produces it.
 */
export function findOccurrence(records, target, context) {
  const { reminderId, occurrenceId, wallDate } = target;
  const record = getRecord(records.occurrences, occurrenceId);
  if (record && record.status !== 'upcoming') {
    return describeRecord(records, record, context);
  }
  const reminder = getRecord(records.reminders, reminderId);
  if (!yieldsOccurrence(reminder, occurrenceId, wallDate)) {
    return null;
  }
  const tz = getEffectiveZone(reminder, context.deviceZone);
  const dueMs = convertWallTimeToUtc(wallDate, reminder.wallTime, tz);
  return describeDueDate(records, reminder, { wallDate, dueMs }, context);
}

/** Like `findOccurrence`, but also null for a deleted occurrence. */
export function findLiveOccurrence(records, target, context) {
  const occurrence = findOccurrence(records, target, context);
  return occurrence && isDeleted(occurrence) ? null : occurrence;
}

/** Yields the occurrences of `reminder` after now, resolved ones included. */
function* iterateFutureOccurrences(records, reminder, context) {
  if (!isActive(reminder)) {
    return;
  }
  const schedule = getSchedule(reminder, context.deviceZone);
  let dueDate = findNextDueDate(schedule, context.nowMs);
  while (dueDate) {
    const occurrence = describeDueDate(records, reminder, dueDate, context);
    if (occurrence.dueMs > context.nowMs) {
      yield occurrence;
    }
    dueDate = findNextDueDate(schedule, dueDate.dueMs);
  }
}

/** The next `limit` occurrences of `reminder`, skipped and done included. */
export function listNextOccurrences(records, reminder, limit, context) {
  const occurrences = [];
  for (const next of iterateFutureOccurrences(records, reminder, context)) {
    occurrences.push(next);
    if (occurrences.length === limit) {
      break;
    }
  }
  return occurrences;
}

/** The next occurrence of `reminder` that will alert, or null. */
export function findNextOccurrence(records, reminder, context) {
  for (const next of iterateFutureOccurrences(records, reminder, context)) {
    if (!isResolved(next)) {
      return next;
    }
  }
  return null;
}

/** The occurrences that the badge counts, in no particular order. */
export function listPendingOccurrences(records, context) {
  return listPendingRecords(records.occurrences)
    .map(record => describeRecord(records, record, context))
    .filter(occurrence => occurrence.status === 'pending');
}
