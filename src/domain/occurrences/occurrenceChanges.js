/** Each function returns the changes that one user action makes. */
import {
  applyAutomaticEdit,
  applyUserEdit,
  formatInstant,
} from '../records/records';
import { yieldsOccurrence } from '../reminders/reminderSchedule';
import { MINUTE_MS } from '../time/calendar';
import { createOccurrenceRecord, UPCOMING_FIELDS } from './occurrenceRecord';
import {
  canRestore,
  findLiveOccurrence,
  findOccurrence,
  isResolved,
} from './occurrences';

/** The record of `occurrence`, created or revived if it has no live one. */
function getEditableRecord({ record, reminder, wallDate }, deviceZone) {
  if (!record) {
    return createOccurrenceRecord(reminder, wallDate, deviceZone);
  }
  // The server empties the text of a tombstone.
  return record.deleted && reminder
    ? { ...record, titleSnapshot: reminder.title, deleted: false }
    : record;
}

function editOccurrences(occurrences, fields, { nowMs, deviceZone }) {
  return {
    occurrences: occurrences.map(occurrence =>
      applyUserEdit(getEditableRecord(occurrence, deviceZone), fields, nowMs),
    ),
  };
}

function resolveOccurrences(occurrences, status, context) {
  const resolvedAt = formatInstant(context.nowMs);
  const fields = { status, resolvedAt, snoozedUntil: null };
  return editOccurrences(occurrences, fields, context);
}

function listLiveOccurrences(records, targets, context) {
  return targets
    .map(target => findLiveOccurrence(records, target, context))
    .filter(Boolean);
}

function listUnresolvedOccurrences(records, targets, context) {
  return listLiveOccurrences(records, targets, context).filter(
    occurrence => !isResolved(occurrence),
  );
}

export function planDone(records, target, context) {
  const occurrences = listLiveOccurrences(records, [target], context).filter(
    occurrence => occurrence.status !== 'done',
  );
  return resolveOccurrences(occurrences, 'done', context);
}

export function planDismissal(records, targets, context) {
  const occurrences = listUnresolvedOccurrences(records, targets, context);
  return resolveOccurrences(occurrences, 'dismissed', context);
}

export function planSkip(records, target, context) {
  const occurrences = listUnresolvedOccurrences(
    records,
    [target],
    context,
  ).filter(occurrence => occurrence.reminder?.recurrence);
  return resolveOccurrences(occurrences, 'skipped', context);
}

export function planSnooze(records, { target, snoozeMin }, context) {
  const occurrences = listUnresolvedOccurrences(records, [target], context);
  const snoozedUntil = formatInstant(context.nowMs + snoozeMin * MINUTE_MS);
  return editOccurrences(occurrences, { snoozedUntil }, context);
}

/** Resets a future occurrence that is skipped or done, so that it alerts. */
export function planRestore(records, target, context) {
  const occurrence = findOccurrence(records, target, context);
  return occurrence && canRestore(occurrence, context)
    ? editOccurrences([occurrence], UPCOMING_FIELDS, context)
    : {};
}

/**
 * No screen reaches a one-off whose occurrence is deleted, so it is deleted too.
 * As a side effect, that loses to a rescheduling on another device.
 */
function deleteOneOffs(occurrences) {
  return occurrences
    .filter(
      ({ id, reminder, wallDate }) =>
        reminder?.recurrence === null &&
        yieldsOccurrence(reminder, id, wallDate),
    )
    .map(({ reminder }) => applyAutomaticEdit(reminder, { deleted: true }));
}

export function planOccurrenceDeletion(records, targets, context) {
  const occurrences = listLiveOccurrences(records, targets, context);
  const fields = { deleted: true, snoozedUntil: null };
  return {
    ...editOccurrences(occurrences, fields, context),
    reminders: deleteOneOffs(occurrences),
  };
}
