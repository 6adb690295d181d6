import { HOUR_MS, parseTime } from './calendar';
import { convertUtcToWallTime } from './zones';

// 13 visible cells, and one on each side that a shift can bring into view.
const CELL_COUNT = 15;
const DUE_CELL_INDEX = 7;

const DAYTIME_HOURS = { first: 7, last: 21 };
const WORK_HOURS = { first: 9, last: 17 };

function getHour(time) {
  return Math.floor(parseTime(time) / 60);
}

function isWithinHours(time, { first, last }) {
  const hour = getHour(time);
  return hour >= first && hour <= last;
}

/** True from 07:00 to 21:59. */
export function isDaytime(time) {
  return isWithinHours(time, DAYTIME_HOURS);
}

function classifyTime(time) {
  if (isWithinHours(time, WORK_HOURS)) {
    return 'work';
  }
  return isDaytime(time) ? 'edge' : 'night';
}

function buildCells(dueMs, tz) {
  return Array.from({ length: CELL_COUNT }, (_, index) => {
    const instantMs = dueMs + (index - DUE_CELL_INDEX) * HOUR_MS;
    const { time } = convertUtcToWallTime(instantMs, tz);
    return {
      hour: getHour(time),
      kind: classifyTime(time),
      isDue: index === DUE_CELL_INDEX,
    };
  });
}

function getMinuteOfHour(instantMs, tz) {
  return parseTime(convertUtcToWallTime(instantMs, tz).time) % 60;
}

/**
 * @typedef {object} HourBand
 * @property {number} shift Fraction of a cell, between -1 and 1, by which the
 *   band moves right so that equal instants line up in both bands.
 * @property {{ hour: number, kind: 'work'|'edge'|'night', isDue: boolean }[]} cells
 *   15 consecutive hours centered on the due hour. An `hour` (0 to 23) is
 *   missing or repeated where the clocks change, so it is not a unique key.
 */

/** @returns {{ target: HourBand, local: HourBand }} */
export function buildHourBands({ dueMs, tz, deviceZone }) {
  const shiftMin =
    getMinuteOfHour(dueMs, tz) - getMinuteOfHour(dueMs, deviceZone);
  return {
    target: { shift: 0, cells: buildCells(dueMs, tz) },
    local: { shift: shiftMin / 60, cells: buildCells(dueMs, deviceZone) },
  };
}
