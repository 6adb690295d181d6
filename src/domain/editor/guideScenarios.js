import { findWallDate } from '../recurrence';
import { addDays, getMonthEnd } from '../time/calendar';
import { isDaytime } from '../time/hourBands';
import { getCanonicalZone, getMinutesAhead } from '../time/zoneChoices';
import {
  convertUtcToWallDate,
  convertUtcToWallTime,
  convertWallTimeToUtc,
} from '../time/zones';
import { createRecurrence, LAST_DAY_FIELDS } from './recurrenceEditing';

const WORKDAYS = [1, 2, 3, 4, 5];
const TUESDAY = 2;

function findWeekday(fromDate, weekdays) {
  const recurrence = createRecurrence('weekly', fromDate, { weekdays });
  return findWallDate({ wallDate: fromDate, recurrence }, fromDate);
}

// `zones` are candidates, in order of preference; a scenario without them is
// floating. `getWallDate` receives tomorrow's date in the chosen zone.
const SCENARIOS = [
  {
    id: 'clientCall',
    zones: ['Asia/Tokyo', 'Europe/London', 'America/Los_Angeles'],
    getWallDate: tomorrow => findWeekday(tomorrow, WORKDAYS),
    fields: { wallTime: '16:00', earlyOffsetsMin: [5, 60] },
  },
  {
    id: 'officeMeeting',
    zones: [
      'Europe/London',
      'America/New_York',
      'Asia/Singapore',
      'America/Los_Angeles',
      'Asia/Dubai',
    ],
    getWallDate: tomorrow => findWeekday(tomorrow, [TUESDAY]),
    rule: { freq: 'weekly' },
    hasPlace: true,
    fields: { wallTime: '10:00', earlyOffsetsMin: [30], autoDismiss: true },
  },
  {
    id: 'routine',
    getWallDate: tomorrow => tomorrow,
    rule: { freq: 'daily' },
    fields: { wallTime: '08:00', earlyOffsetsMin: [] },
  },
  {
    id: 'invoice',
    zones: [
      'America/New_York',
      'Europe/London',
      'Asia/Singapore',
      'Australia/Sydney',
    ],
    getWallDate: getMonthEnd,
    rule: { freq: 'monthly', ...LAST_DAY_FIELDS },
    fields: { wallTime: '12:00', earlyOffsetsMin: [1440] },
  },
  {
    id: 'flight',
    zones: [
      'Asia/Singapore',
      'Europe/Lisbon',
      'America/Mexico_City',
      'Asia/Dubai',
    ],
    getWallDate: tomorrow => addDays(tomorrow, 3),
    fields: {
      wallTime: '18:20',
      earlyOffsetsMin: [120, 1440],
      autoDismiss: true,
    },
  },
  {
    id: 'birthday',
    zones: ['Australia/Sydney', 'America/Sao_Paulo', 'Europe/Madrid'],
    getWallDate: tomorrow => addDays(tomorrow, 14),
    rule: { freq: 'yearly' },
    fields: { wallTime: '09:00', earlyOffsetsMin: [10080] },
  },
];

function buildExample(scenario, tz, nowMs) {
  const { id, zones, getWallDate, rule, hasPlace = false, fields } = scenario;
  const wallDate = getWallDate(addDays(convertUtcToWallDate(nowMs, tz), 1));
  const recurrence = rule ? createRecurrence(rule.freq, wallDate, rule) : null;
  return {
    id,
    hasPlace,
    dueMs: convertWallTimeToUtc(wallDate, fields.wallTime, tz),
    prefill: { ...fields, tz, floating: !zones, wallDate, recurrence },
  };
}

/** Uses a zone with another time than the device's, at best in local daytime. */
function chooseExample(scenario, { nowMs, deviceZone }) {
  if (!scenario.zones) {
    return buildExample(scenario, getCanonicalZone(deviceZone), nowMs);
  }
  const examples = scenario.zones
    .map(tz => buildExample(scenario, tz, nowMs))
    .filter(
      ({ prefill, dueMs }) =>
        getMinutesAhead(prefill.tz, deviceZone, dueMs) !== 0,
    );
  const daytimeExample = examples.find(({ dueMs }) =>
    isDaytime(convertUtcToWallTime(dueMs, deviceZone).time),
  );
  return daytimeExample ?? examples[0];
}

/**
 * The Guide's scenarios. `prefill` is a reminder's schedule and options, first
 * due at `dueMs`, which is in the future.
 *
 * @returns {{ id: string, hasPlace: boolean, dueMs: number, prefill: object }[]}
 */
export function listGuideScenarios(context) {
  return SCENARIOS.map(scenario => chooseExample(scenario, context));
}
