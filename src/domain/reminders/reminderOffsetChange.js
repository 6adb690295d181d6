import { listDueDates } from '../recurrence';
import { DAY_MS } from '../time/calendar';
import { findOffsetChange } from '../time/offsetChange';
import { getSchedule } from './reminderSchedule';

// At an interval of 1, these exceed the gap between consecutive occurrences. A
// monthly rule skips the months that lack its day.
const LOOKBACK_DAYS = { daily: 2, weekly: 8, monthly: 367, yearly: 367 };

function findPreviousDueMs(schedule, dueMs) {
  const { freq, interval } = schedule.recurrence;
  const afterMs = dueMs - interval * LOOKBACK_DAYS[freq] * DAY_MS;
  const dueDates = listDueDates(schedule, { afterMs, untilMs: dueMs - 1 });
  return dueDates.at(-1)?.dueMs ?? null;
}

/**
 * Every result of `findOffsetChange` within consecutive `dueTimes` of
 * `reminder`. Each `shiftMin` is measured from the local time before the first
 * change, and a change that returns to that time is omitted.
 */
export function listOffsetChanges(reminder, dueTimes, deviceZone) {
  if (!reminder.recurrence) {
    return [];
  }
  const schedule = getSchedule(reminder, deviceZone);
  const changes = [];
  let remainingDueTimes = dueTimes;
  let shiftMin = 0;

  while (remainingDueTimes.length > 0) {
    const change = findOffsetChange({
      tz: schedule.tz,
      deviceZone,
      previousDueMs: findPreviousDueMs(schedule, remainingDueTimes[0]),
      dueTimes: remainingDueTimes,
    });
    if (!change) {
      break;
    }
    shiftMin += change.shiftMin;
    changes.push({ ...change, shiftMin });
    const lastAffectedMs = change.affectedDueTimes.at(-1);
    remainingDueTimes = dueTimes.filter(dueMs => dueMs > lastAffectedMs);
  }
  return changes.filter(change => change.shiftMin !== 0);
}
