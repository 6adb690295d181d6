/**
 * Rules for notifications that the operating system already holds. Each is
 * `{ id, kind, fireAtMs, target }`; a trigger is one not yet delivered.
 */
import { findOccurrence, isDeleted } from '../occurrences/occurrences';
import {
  listActiveReminders,
  yieldsOccurrence,
} from '../reminders/reminderSchedule';
import { DAY_MS } from '../time/calendar';
import { canAlert, listOccurrenceAlerts } from './alerts';

// Android discards a trigger that is overdue by more than this.
const MAX_DELIVERY_DELAY_MS = DAY_MS;

function needsAttention(occurrence) {
  if (!canAlert(occurrence) || isDeleted(occurrence)) {
    return false;
  }
  const { id, reminder, wallDate } = occurrence;
  const isRescheduledOneOff =
    !reminder.recurrence &&
    occurrence.status !== 'pending' &&
    !yieldsOccurrence(reminder, id, wallDate);
  return !isRescheduledOneOff || Boolean(occurrence.record.snoozedUntil);
}

function findElapsedAlert(records, trigger, context) {
  const occurrence =
    trigger.target && findOccurrence(records, trigger.target, context);
  if (!needsAttention(occurrence)) {
    return undefined;
  }
  return listOccurrenceAlerts(occurrence).find(
    alert => alert.id === trigger.id && alert.fireAtMs <= context.nowMs,
  );
}

/**
 * Sorts the `triggers` that are absent from the alert plan. One that is still
 * valid and only delayed, as inexact alarms are, is in neither result.
 *
 * @returns {{ obsoleteIds: string[], missedAlerts: object[] }} Triggers to
 *   cancel, and due alerts to display at once because travel moved their wall
 *   time into the past.
 */
export function classifyUnplannedTriggers(records, triggers, context) {
  const obsoleteIds = [];
  const missedAlerts = [];
  for (const trigger of triggers.filter(({ kind }) => kind !== 'test')) {
    const alert = findElapsedAlert(records, trigger, context);
    const hasMoved = alert && alert.fireAtMs !== trigger.fireAtMs;
    const isExpired = context.nowMs - trigger.fireAtMs > MAX_DELIVERY_DELAY_MS;
    if (!alert || hasMoved || isExpired) {
      obsoleteIds.push(trigger.id);
    }
    if (hasMoved && alert.kind === 'due') {
      missedAlerts.push(alert);
    }
  }
  return { obsoleteIds, missedAlerts };
}

/** The ids of displayed `notifications` that no longer need attention. */
export function listObsoleteDisplayedIds(records, notifications, context) {
  return notifications
    .filter(({ kind, target }) => {
      if (!target) {
        return kind === 'refill';
      }
      return !needsAttention(findOccurrence(records, target, context));
    })
    .map(notification => notification.id);
}

/**
 * The ids of reminders that `triggers` do not show to have rung: a due trigger
 * is overdue, or the alert window ran out before a series ended.
 */
export function listUndeliveredReminderIds(records, triggers, nowMs) {
  const dueTriggers = triggers.filter(trigger => trigger.kind === 'due');
  if (dueTriggers.length === 0) {
    return listActiveReminders(records.reminders)
      .filter(reminder => reminder.recurrence)
      .map(reminder => reminder.id);
  }
  return dueTriggers
    .filter(trigger => trigger.fireAtMs <= nowMs)
    .map(trigger => trigger.target.reminderId);
}

/**
 * Whether `notification` fired before its occurrence was due, in which case
 * Dismiss closes it without resolving the occurrence.
 */
export function isAdvanceNotice(records, notification, context) {
  if (notification.kind !== 'snooze') {
    return notification.kind === 'early';
  }
  const occurrence = findOccurrence(records, notification.target, context);
  return occurrence === null || notification.fireAtMs < occurrence.dueMs;
}
