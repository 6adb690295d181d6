import { DAY_MS, HOUR_MS, MINUTE_MS } from './calendar';
import { findTransition, getOffsetMinutes } from './zones';

// The longest daylight-saving gap, that of Antarctica/Troll.
const MAX_GAP_MS = 2 * HOUR_MS;

/**
 * Returns the minutes by which the local time of day moves from one occurrence
 * to another, and the part of it that each zone's clock changes cause.
 */
function measureShift(fromMs, toMs, deviceZone) {
  const elapsedMs = toMs - fromMs;
  const wholeDaysMs = Math.round(elapsedMs / DAY_MS) * DAY_MS;
  const targetMin = (elapsedMs - wholeDaysMs) / MINUTE_MS;
  const deviceMin =
    getOffsetMinutes(deviceZone, toMs) - getOffsetMinutes(deviceZone, fromMs);
  return { totalMin: targetMin + deviceMin, targetMin, deviceMin };
}

function findLastTransition(tz, fromMs, toMs) {
  let lastMs = null;
  let nextMs = findTransition(tz, fromMs, toMs);
  while (nextMs !== null) {
    lastMs = nextMs;
    nextMs = findTransition(tz, lastMs, toMs);
  }
  return lastMs;
}

/** Returns the clock change that moves the local time of `dueMs`, or null. */
function findCause(previousMs, dueMs, { tz, deviceZone }) {
  const { totalMin, targetMin, deviceMin } = measureShift(
    previousMs,
    dueMs,
    deviceZone,
  );
  if (totalMin === 0) {
    return null;
  }
  const zone = Math.abs(targetMin) >= Math.abs(deviceMin) ? tz : deviceZone;
  // An occurrence in a gap is due just after the transition but still at the
  // earlier offset, so the transition first shifts the occurrence after it.
  const transitionMs = findLastTransition(zone, previousMs - MAX_GAP_MS, dueMs);
  return transitionMs === null
    ? null
    : { zone, transitionMs, shiftMin: totalMin };
}

/** Returns the leading `dueTimes` that share the local time of the first. */
function takeSameLocalTime(dueTimes, deviceZone) {
  const endIndex = dueTimes.findIndex(
    dueMs => measureShift(dueTimes[0], dueMs, deviceZone).totalMin !== 0,
  );
  return endIndex === -1 ? dueTimes : dueTimes.slice(0, endIndex);
}

/**
 * Finds the first of `dueTimes` that a clock change puts at another local time
 * than the occurrence before it. `previousDueMs` is the occurrence before
 * `dueTimes[0]`, or null.
 *
 * @returns {?{ zone: string, transitionMs: number, shiftMin: number,
 *   affectedDueTimes: number[], isLasting: boolean }} `zone` changes its clocks
 *   at `transitionMs`. A positive `shiftMin` is later for the user. `isLasting`
 *   is true when the shift holds through the last of `dueTimes`.
 */
export function findOffsetChange({ tz, deviceZone, previousDueMs, dueTimes }) {
  let previousMs = previousDueMs ?? dueTimes[0];
  for (const [index, dueMs] of dueTimes.entries()) {
    const cause = findCause(previousMs, dueMs, { tz, deviceZone });
    if (cause) {
      const remainingDueTimes = dueTimes.slice(index);
      const affectedDueTimes = takeSameLocalTime(remainingDueTimes, deviceZone);
      const isLasting = affectedDueTimes.length === remainingDueTimes.length;
      return { ...cause, affectedDueTimes, isLasting };
    }
    previousMs = dueMs;
  }
  return null;
}
