import { DAY_MS } from './calendar';
import { findOffsetChange } from './offsetChange';
import { listDueDates } from './recurrence';
import { getSchedule } from './reminderSchedule';

// At an interval of 1, these exceed the gap between consecutive occurrences. A
// monthly rule skips the months that lack its day.
const LOOKBACK_DAYS = { daily: 2, weekly: 8, monthly: 367, yearly: 367 };

function findPreviousDueMs(schedule, dueMs) {
  const { freq, interval } = schedule.recurrence;
  const afterMs = dueMs - interval * LOOKBACK_DAYS[freq] * DAY_MS;
  return (
    listDueDates(schedule, { afterMs, untilMs: dueMs - 1 }).at(-1)?.dueMs ??
    null
  );
}

/** Applies `findOffsetChange` to consecutive `dueTimes` of `reminder`. */
export function findReminderOffsetChange(reminder, dueTimes, deviceZone) {
  if (!reminder.recurrence || dueTimes.length === 0) {
    return null;
  }
  const schedule = getSchedule(reminder, deviceZone);
  const previousDueMs = findPreviousDueMs(schedule, dueTimes[0]);
  return findOffsetChange({
    tz: schedule.tz,
    deviceZone,
    previousDueMs,
    dueTimes,
  });
}
