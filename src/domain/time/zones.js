// Conversion between instants and wall times. A `wallMs` is a wall date and
// time encoded as epoch milliseconds, as if its zone were UTC.
import {
  DAY_MS,
  MINUTE_MS,
  formatEpochDay,
  formatMinuteOfDay,
  parseDate,
  parseTime,
} from './calendar';
import { formatOffset } from './offsetText';
import { listZonePeriods } from './zoneCatalog';
import { findTransition, getOffsetMinutes } from './zoneOffsets';
import { findOffsetSource } from './zoneOffsetSource';

export { findTransition, getOffsetMinutes };

/** True for a fixed offset and for a zone that the catalog or Intl knows. */
export function isSupportedZone(tz) {
  return typeof tz === 'string' && findOffsetSource(tz) !== null;
}

function encodeWallTime(date, time) {
  return parseDate(date) * DAY_MS + parseTime(time) * MINUTE_MS;
}

/** True when the clocks of `tz` show `wallMs` while `offsetMin` is in effect. */
function occursAtOffset(wallMs, offsetMin, tz) {
  return getOffsetMinutes(tz, wallMs - offsetMin * MINUTE_MS) === offsetMin;
}

/**
 * Uses the offset from before a nearby transition unless only the later one
 * fits. A wall time in a gap thereby moves forward by the gap, and one in an
 * overlap resolves to its first instance.
 */
export function convertWallMsToUtc(wallMs, tz) {
  const earlierOffsetMin = getOffsetMinutes(tz, wallMs - DAY_MS);
  const laterOffsetMin = getOffsetMinutes(tz, wallMs + DAY_MS);
  const isAfterTransition =
    earlierOffsetMin !== laterOffsetMin &&
    !occursAtOffset(wallMs, earlierOffsetMin, tz) &&
    occursAtOffset(wallMs, laterOffsetMin, tz);
  const offsetMin = isAfterTransition ? laterOffsetMin : earlierOffsetMin;
  return wallMs - offsetMin * MINUTE_MS;
}

/** Resolves gaps and overlaps as `convertWallMsToUtc` does. */
export function convertWallTimeToUtc(date, time, tz) {
  return convertWallMsToUtc(encodeWallTime(date, time), tz);
}

function convertUtcToWallMs(instantMs, tz) {
  return instantMs + getOffsetMinutes(tz, instantMs) * MINUTE_MS;
}

export function convertUtcToWallDate(instantMs, tz) {
  return formatEpochDay(Math.floor(convertUtcToWallMs(instantMs, tz) / DAY_MS));
}

/** @returns {{ date: string, time: string }} */
export function convertUtcToWallTime(instantMs, tz) {
  const wallMs = convertUtcToWallMs(instantMs, tz);
  const epochDay = Math.floor(wallMs / DAY_MS);
  const minuteOfDay = Math.floor((wallMs - epochDay * DAY_MS) / MINUTE_MS);
  return {
    date: formatEpochDay(epochDay),
    time: formatMinuteOfDay(minuteOfDay),
  };
}

/**
 * Tells whether the clocks of `tz` show a wall time once, never or twice.
 *
 * @returns {'normal' | 'gap' | 'overlap'}
 */
export function classifyWallTime(date, time, tz) {
  const wallMs = encodeWallTime(date, time);
  const instantMs = convertWallMsToUtc(wallMs, tz);
  const offsetMin = getOffsetMinutes(tz, instantMs);
  if (instantMs + offsetMin * MINUTE_MS !== wallMs) {
    return 'gap';
  }
  const laterOffsetMin = getOffsetMinutes(tz, wallMs + DAY_MS);
  const occursAgain =
    laterOffsetMin !== offsetMin && occursAtOffset(wallMs, laterOffsetMin, tz);
  return occursAgain ? 'overlap' : 'normal';
}

/** Returns 'JST', or an offset such as 'GMT+5' where no abbreviation exists. */
export function getZoneAbbreviation(tz, instantMs) {
  const offsetMin = getOffsetMinutes(tz, instantMs);
  const periods = listZonePeriods(tz);
  // Matching by offset keeps the abbreviation right outside the catalog's range
  // and on a runtime with newer rules.
  const hasOffset = period => period.offsetMin === offsetMin;
  const match =
    periods.find(period => instantMs < period.untilMs && hasOffset(period)) ??
    periods.find(hasOffset);
  return match?.abbreviation ?? formatOffset(offsetMin);
}
