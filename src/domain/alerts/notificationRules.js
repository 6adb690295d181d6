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

/**
 * Whether the triggers and displayed notifications of `occurrence` are valid.
 * Those of a rescheduled one-off are not, unless the user snoozed it afterwards.
 */
function hasValidNotifications(occurrence) {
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
  if (!hasValidNotifications(occurrence)) {
    return undefined;
  }
  return listOccurrenceAlerts(occurrence).find(
    alert => alert.id === trigger.id && alert.fireAtMs <= context.nowMs,
  );
}

/**
 * Classifies the `triggers` that are absent from the alert plan. One that is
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

/** The ids of displayed `notifications` that are no longer valid. */
export function listObsoleteDisplayedIds(records, notifications, context) {
  return notifications
    .filter(({ kind, target }) => {
      if (!target) {
        return kind === 'refill';
      }
      return !hasValidNotifications(findOccurrence(records, target, context));
    })
    .map(notification => notification.id);
}

/**
 * The ids of reminders whose last due alert may be undelivered: those with an
 * overdue due trigger. Without any due trigger, the alert window may have been
 * exhausted, so the result is every recurring reminder.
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
export function hasFiredBeforeDueTime(records, notification, context) {
  if (notification.kind !== 'snooze') {
    return notification.kind === 'early';
  }
  const occurrence = findOccurrence(records, notification.target, context);
  return occurrence === null || notification.fireAtMs < occurrence.dueMs;
}
