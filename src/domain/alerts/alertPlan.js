import {
  findNextOccurrence,
  listPendingOccurrences,
} from '../occurrences/occurrences';
import { listActiveReminders } from '../reminders/reminderSchedule';
import { MINUTE_MS } from '../time/calendar';
import { listSoonestAlerts } from './alerts';

// iOS keeps 64 pending notifications: 60 alerts, 3 refills and 1 test alert.
const MAX_ALERT_COUNT = 60;
const MAX_NAMED_REFILL_COUNT = 2;

/** Adds to each alert the badge count at the time that it fires. */
function projectBadgeCounts(alerts, badgeCount) {
  const pendingTimes = alerts
    .filter(alert => alert.kind === 'due')
    .filter(alert => !alert.occurrence.reminder.autoDismiss)
    .map(alert => alert.fireAtMs);
  let elapsedCount = 0;
  return alerts.map(alert => {
    while (pendingTimes[elapsedCount] <= alert.fireAtMs) {
      elapsedCount += 1;
    }
    return { ...alert, badgeCount: badgeCount + elapsedCount };
  });
}

function listUnscheduledOneOffs(records, alerts, context) {
  const scheduledReminderIds = new Set(
    alerts
      .filter(alert => alert.kind === 'due')
      .map(alert => alert.occurrence.reminderId),
  );
  return listActiveReminders(records.reminders)
    .filter(
      ({ id, recurrence }) => !recurrence && !scheduledReminderIds.has(id),
    )
    .map(reminder => findNextOccurrence(records, reminder, context))
    .filter(Boolean)
    .sort((occurrence, other) => occurrence.dueMs - other.dueMs);
}

function createRefill(fireAtMs, occurrence) {
  const id = occurrence ? `${occurrence.id}:refill` : 'refill';
  return { id, kind: 'refill', fireAtMs, occurrence, badgeCount: null };
}

/**
 * The notifications that keep a closed app from going silent after `alerts`:
 * one that asks to open the app, and some that name the next one-offs.
 */
function listRefills(records, alerts, context) {
  const namedRefills = listUnscheduledOneOffs(records, alerts, context)
    .slice(0, MAX_NAMED_REFILL_COUNT)
    .map(occurrence => createRefill(occurrence.dueMs, occurrence));
  const lastAlertMs = alerts.at(-1).fireAtMs;
  return [createRefill(lastAlertMs + MINUTE_MS, null), ...namedRefills];
}

/**
 * What the operating system should hold for reconciled `records`.
 *
 * @returns {{ alerts: object[], refills: object[], badgeCount: number }}
 */
export function planAlerts(records, context) {
  const badgeCount = listPendingOccurrences(records, context).length;
  const soonest = listSoonestAlerts(records, MAX_ALERT_COUNT + 1, context);
  const alerts = soonest.slice(0, MAX_ALERT_COUNT);
  const isTruncated = soonest.length > MAX_ALERT_COUNT;
  return {
    alerts: projectBadgeCounts(alerts, badgeCount),
    refills: isTruncated ? listRefills(records, alerts, context) : [],
    badgeCount,
  };
}
