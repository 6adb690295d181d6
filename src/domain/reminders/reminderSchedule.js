import { createOccurrenceId } from '../occurrences/occurrenceId';
import { isLive } from '../records/records';
import { createRecordFilter } from '../records/recordTable';
import { findNextDueDate, findWallDate } from '../recurrence';

/** Whether `reminder` produces occurrences and alerts. */
export function isActive(reminder) {
  return isLive(reminder) && !reminder.paused;
}

export const listActiveReminders = createRecordFilter(isActive);

/** The zone in which the wall time of `reminder` is resolved. */
export function getEffectiveZone(reminder, deviceZone) {
  return reminder.floating ? deviceZone : reminder.tz;
}

/** The argument that the recurrence functions take for `reminder`. */
export function getSchedule(reminder, deviceZone) {
  return {
    tz: getEffectiveZone(reminder, deviceZone),
    wallDate: reminder.wallDate,
    wallTime: reminder.wallTime,
    recurrence: reminder.recurrence,
  };
}

/** The wall date of the first due time after `nowMs`, or null. */
export function findNextWallDate(reminder, { nowMs, deviceZone }) {
  const dueDate = findNextDueDate(getSchedule(reminder, deviceZone), nowMs);
  return dueDate?.wallDate ?? null;
}

/** Whether `reminder` is active and produces `occurrenceId` on `wallDate`. */
export function yieldsOccurrence(reminder, occurrenceId, wallDate) {
  return (
    isActive(reminder) &&
    findWallDate(reminder, wallDate) === wallDate &&
    createOccurrenceId(reminder, wallDate) === occurrenceId
  );
}

function serializeSchedule({ tz, floating, wallDate, wallTime, recurrence }) {
  return JSON.stringify([
    floating ? null : tz,
    wallDate,
    wallTime,
    recurrence && [
      recurrence.freq,
      recurrence.interval,
      [...recurrence.weekdays].sort(),
      recurrence.monthDay,
      recurrence.lastDayOfMonth,
      recurrence.endDate,
    ],
  ]);
}

/** Whether two reminders have the same date, time, zone and recurrence. */
export function hasSameSchedule(reminder, otherReminder) {
  return serializeSchedule(reminder) === serializeSchedule(otherReminder);
}
