import { findNextDueDate, listDueDates } from '../recurrence';
import { DAY_MS } from '../time/calendar';
import {
  classifyWallTime,
  convertUtcToWallTime,
  convertWallTimeToUtc,
} from '../time/zones';

const LOOKAHEAD_COUNT = 31;
const LOOKAHEAD_MS = 366 * DAY_MS;

/**
 * The next due date of `schedule`, or its start if none remains.
 *
 * @returns {{ wallDate: string, dueMs: number }}
 */
export function findPreviewDueDate(schedule, nowMs) {
  const { wallDate, wallTime, tz } = schedule;
  return (
    findNextDueDate(schedule, nowMs) ?? {
      wallDate,
      dueMs: convertWallTimeToUtc(wallDate, wallTime, tz),
    }
  );
}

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
    untilMs: findPreviewDueDate(schedule, nowMs).dueMs + LOOKAHEAD_MS,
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
