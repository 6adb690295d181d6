import { listSnoozedRecords } from '../occurrences/occurrenceRecord';
import {
  describeDueDate,
  findOccurrence,
  getTarget,
  isResolved,
} from '../occurrences/occurrences';
import { findNextDueDate } from '../recurrence';
import {
  getSchedule,
  listActiveReminders,
} from '../reminders/reminderSchedule';
import { MINUTE_MS } from '../time/calendar';

/**
 * @typedef {object} Alert
 * @property {string} id Stable across refills and independent of `fireAtMs`.
 * @property {'due' | 'early' | 'snooze'} kind
 * @property {number} fireAtMs
 * @property {import('../occurrences/occurrences').Occurrence} occurrence
 */

export function createDueAlert(occurrence) {
  const id = `${occurrence.id}:due`;
  return { id, kind: 'due', fireAtMs: occurrence.dueMs, occurrence };
}

function createEarlyAlert(occurrence, offsetMin) {
  const id = `${occurrence.id}:early:${offsetMin}`;
  const fireAtMs = occurrence.dueMs - offsetMin * MINUTE_MS;
  return { id, kind: 'early', fireAtMs, occurrence };
}

function createSnoozeAlert(occurrence) {
  const id = `${occurrence.id}:snooze`;
  const fireAtMs = Date.parse(occurrence.record.snoozedUntil);
  return { id, kind: 'snooze', fireAtMs, occurrence };
}

/** @param {import('../occurrences/occurrences').Occurrence | null} occurrence */
export function canAlert(occurrence) {
  return Boolean(occurrence?.reminder) && !isResolved(occurrence);
}

function listDueAndEarlyAlerts(occurrence) {
  const earlyAlerts = occurrence.reminder.earlyOffsetsMin.map(offsetMin =>
    createEarlyAlert(occurrence, offsetMin),
  );
  return [...earlyAlerts, createDueAlert(occurrence)];
}

/** Every alert of `occurrence`, past and future. */
export function listOccurrenceAlerts(occurrence) {
  const alerts = listDueAndEarlyAlerts(occurrence);
  return occurrence.record?.snoozedUntil
    ? [...alerts, createSnoozeAlert(occurrence)]
    : alerts;
}

function listSnoozeAlerts(records, context) {
  return listSnoozedRecords(records.occurrences)
    .filter(record => Date.parse(record.snoozedUntil) > context.nowMs)
    .map(record => findOccurrence(records, getTarget(record), context))
    .filter(canAlert)
    .map(createSnoozeAlert);
}

function compareFireTimes(item, otherItem) {
  return item.fireAtMs - otherItem.fireAtMs;
}

function insertByFireTime(sortedItems, item) {
  let lowIndex = 0;
  let highIndex = sortedItems.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (sortedItems[middleIndex].fireAtMs <= item.fireAtMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  sortedItems.splice(lowIndex, 0, item);
}

/**
 * The first due date of `reminder` after `afterMs`, with the time of its
 * earliest alert as `fireAtMs`, or null when the series has ended.
 */
function createCursor(reminder, afterMs, deviceZone) {
  const dueDate = findNextDueDate(getSchedule(reminder, deviceZone), afterMs);
  if (!dueDate) {
    return null;
  }
  const leadMs = Math.max(0, ...reminder.earlyOffsetsMin) * MINUTE_MS;
  return { reminder, dueDate, fireAtMs: dueDate.dueMs - leadMs };
}

/**
 * The `limit` soonest alerts after now, ascending. It merges the reminders'
 * series, expanding only the due dates that can contribute to the result.
 *
 * @returns {Alert[]}
 */
export function listSoonestAlerts(records, limit, context) {
  const { nowMs, deviceZone } = context;
  const alerts = listSnoozeAlerts(records, context).sort(compareFireTimes);
  const cursors = listActiveReminders(records.reminders)
    .map(reminder => createCursor(reminder, nowMs, deviceZone))
    .filter(Boolean)
    .sort(compareFireTimes);
  const getCutoffMs = () => alerts[limit - 1]?.fireAtMs ?? Infinity;

  while (cursors.length > 0 && cursors[0].fireAtMs < getCutoffMs()) {
    const { reminder, dueDate } = cursors.shift();
    const occurrence = describeDueDate(records, reminder, dueDate, context);
    if (canAlert(occurrence)) {
      listDueAndEarlyAlerts(occurrence)
        .filter(alert => alert.fireAtMs > nowMs)
        .forEach(alert => insertByFireTime(alerts, alert));
    }
    const nextCursor = createCursor(reminder, dueDate.dueMs, deviceZone);
    if (nextCursor) {
      insertByFireTime(cursors, nextCursor);
    }
  }
  return alerts.slice(0, limit);
}
