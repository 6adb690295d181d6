import { findNextOrStartDueDate, listDueDates } from '../recurrence';
import { DAY_MS } from '../time/calendar';
import { classifyWallTime, convertUtcToWallTime } from '../time/zones';

const LOOKAHEAD_COUNT = 31;
const LOOKAHEAD_MS = 366 * DAY_MS;

/**
 * Finds the first of the coming occurrences whose wall time a clock change
 * skips or repeats. `dueTime` is the wall time at which it comes due.
 *
 * @returns {?{ kind: 'gap' | 'overlap', wallDate: string, dueMs: number, dueTime: string }}
 */
export function findClockChangeConflict(schedule, nowMs) {
  const { wallTime, tz } = schedule;
  const dueDates = listDueDates(schedule, {
    afterMs: nowMs,
    untilMs: findNextOrStartDueDate(schedule, nowMs).dueMs + LOOKAHEAD_MS,
    limit: LOOKAHEAD_COUNT,
  });
  for (const { wallDate, dueMs } of dueDates) {
    const kind = classifyWallTime(wallDate, wallTime, tz);
    if (kind !== 'normal') {
      const dueTime = convertUtcToWallTime(dueMs, tz).time;
      return { kind, wallDate, dueMs, dueTime };
    }
  }
  return null;
}
