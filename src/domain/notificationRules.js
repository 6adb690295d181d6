/**
 * Rules for notifications that the operating system already holds. Each is
 * `{ id, kind, fireAtMs, target }`; a trigger is one not yet delivered.
 */
import { canAlert, listOccurrenceAlerts } from './alerts';
import { DAY_MS } from './calendar';
import { findOccurrence } from './occurrences';

// Android discards a trigger that is overdue by more than this.
const MAX_DELIVERY_DELAY_MS = DAY_MS;

function findElapsedAlert(records, trigger, context) {
  const occurrence =
    trigger.target && findOccurrence(records, trigger.target, context);
  if (occurrence?.record?.deleted) {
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
      const occurrence = findOccurrence(records, target, context);
      return !canAlert(occurrence) || occurrence.record?.deleted;
    })
    .map(notification => notification.id);
}

/** The ids of reminders whose due trigger is past its time and undelivered. */
export function listOverdueReminderIds(triggers, nowMs) {
  return triggers
    .filter(trigger => trigger.kind === 'due' && trigger.fireAtMs <= nowMs)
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
