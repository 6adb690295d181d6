/** Each function returns the changes that one user action makes. */
import {
  listPendingRecords,
  listSnoozedRecords,
} from '../occurrences/occurrenceRecord';
import { getLiveReminder } from '../occurrences/occurrences';
import {
  applyAutomaticEdit,
  applyUserEdit,
  formatInstant,
} from '../records/records';
import { getRecord } from '../records/recordTable';
import {
  findNextWallDate,
  getEffectiveZone,
  hasSameSchedule,
  isActive,
} from './reminderSchedule';

function clearSnoozes(records, reminder) {
  return listSnoozedRecords(records.occurrences)
    .filter(record => record.reminderId === reminder.id)
    .map(record => applyAutomaticEdit(record, { snoozedUntil: null }));
}

function dismissPendingRecords(records, reminder) {
  return listPendingRecords(records.occurrences)
    .filter(record => record.reminderId === reminder.id)
    .map(record =>
      applyAutomaticEdit(record, { status: 'dismissed', snoozedUntil: null }),
    );
}

/** The occurrences that change when `reminder` gets another schedule. */
function listRescheduleEdits(records, reminder) {
  const unsnoozedRecords = clearSnoozes(records, reminder);
  if (reminder.recurrence) {
    return unsnoozedRecords;
  }
  return [
    ...unsnoozedRecords.filter(record => record.status !== 'pending'),
    ...dismissPendingRecords(records, reminder),
  ];
}

/** A one-off whose time passes between validation and saving still comes due. */
function findFirstWallDate(draft, context) {
  return draft.recurrence ? findNextWallDate(draft, context) : draft.wallDate;
}

/**
 * Creates or updates the reminder with `draft.id`.
 *
 * @param {object} draft The validated fields that the user edits: id, title,
 *   notes, tz, floating, wallDate, wallTime, earlyOffsetsMin, recurrence,
 *   placeId and autoDismiss.
 */
export function planSave(records, draft, context) {
  const { nowMs, deviceZone } = context;
  const previous = getRecord(records.reminders, draft.id);
  const tz = getEffectiveZone(draft, deviceZone);
  const fields = { ...draft, tz, deleted: false };
  if (previous && !previous.deleted && hasSameSchedule(previous, draft)) {
    // The stored rule may have fields from a newer release.
    fields.recurrence = previous.recurrence;
    return { reminders: [applyUserEdit(previous, fields, nowMs)] };
  }

  fields.nextWallDate = findFirstWallDate(draft, context);
  if (previous) {
    // Only a recurring reminder can be resumed, so a one-off is never paused.
    fields.paused = previous.paused && draft.recurrence !== null;
    return {
      reminders: [applyUserEdit(previous, fields, nowMs)],
      occurrences: listRescheduleEdits(records, previous),
    };
  }
  const createdAt = formatInstant(nowMs);
  return {
    reminders: [{ ...fields, paused: false, createdAt, updatedAt: createdAt }],
  };
}

export function planPause(records, reminderId, { nowMs }) {
  const reminder = getLiveReminder(records, reminderId);
  if (!isActive(reminder) || !reminder.recurrence) {
    return {};
  }
  return {
    reminders: [applyUserEdit(reminder, { paused: true }, nowMs)],
    occurrences: clearSnoozes(records, reminder),
  };
}

export function planResume(records, reminderId, context) {
  const reminder = getLiveReminder(records, reminderId);
  if (!reminder?.paused) {
    return {};
  }
  const nextWallDate = findNextWallDate(reminder, context);
  const fields = { paused: false, nextWallDate };
  return { reminders: [applyUserEdit(reminder, fields, context.nowMs)] };
}

export function planReminderDeletion(records, reminderId, { nowMs }) {
  const reminder = getLiveReminder(records, reminderId);
  return reminder
    ? { reminders: [applyUserEdit(reminder, { deleted: true }, nowMs)] }
    : {};
}
