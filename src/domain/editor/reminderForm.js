/**
 * The Editor's values are the draft that `planSave` takes, and `newPlace`: the
 * place with `placeId` while it is not stored yet, else null.
 */
import { HOUR_MS, MINUTE_MS } from '../time/calendar';
import { getCanonicalZone } from '../time/zoneChoices';
import {
  convertUtcToWallDate,
  convertUtcToWallTime,
  getOffsetMinutes,
} from '../time/zones';

const MIN_LEAD_MS = 10 * MINUTE_MS;
const OTHER_DAY_TIME = '09:00';
/** The fields of a group are meaningful only together. */
const FIELD_GROUPS = [
  ['title'],
  ['notes'],
  ['tz', 'floating', 'wallDate', 'wallTime', 'recurrence'],
  ['earlyOffsetsMin'],
  ['placeId'],
  ['autoDismiss'],
];

/** The first whole hour that leaves the user time to fill in the form. */
function findNextWholeHour({ nowMs, deviceZone }) {
  const earliestMs = nowMs + MIN_LEAD_MS;
  const wallMs =
    earliestMs + getOffsetMinutes(deviceZone, earliestMs) * MINUTE_MS;
  return convertUtcToWallTime(Math.ceil(wallMs / HOUR_MS) * HOUR_MS, 'UTC');
}

function getDefaultStart(requestedDate, context) {
  const today = convertUtcToWallDate(context.nowMs, context.deviceZone);
  return requestedDate && requestedDate !== today
    ? { date: requestedDate, time: OTHER_DAY_TIME }
    : findNextWholeHour(context);
}

/** The values of a new reminder. `prefill` overrides any of the defaults. */
export function createFormValues(
  { id, defaultOffsetsMin, prefill = {} },
  context,
) {
  const start = prefill.wallTime
    ? { date: prefill.wallDate, time: prefill.wallTime }
    : getDefaultStart(prefill.wallDate, context);
  return {
    id,
    title: '',
    notes: '',
    tz: getCanonicalZone(context.deviceZone),
    floating: false,
    earlyOffsetsMin: defaultOffsetsMin,
    recurrence: null,
    placeId: null,
    newPlace: null,
    autoDismiss: false,
    ...prefill,
    wallDate: start.date,
    wallTime: start.time,
  };
}

export function getFormValues(reminder) {
  return {
    id: reminder.id,
    title: reminder.title,
    notes: reminder.notes,
    tz: reminder.tz,
    floating: reminder.floating,
    wallDate: reminder.wallDate,
    wallTime: reminder.wallTime,
    earlyOffsetsMin: reminder.earlyOffsetsMin,
    recurrence: reminder.recurrence,
    placeId: reminder.placeId,
    newPlace: null,
    autoDismiss: reminder.autoDismiss,
  };
}

/**
 * The fields that a form with `values` takes over when its stored reminder
 * changes from `previous` to `current`: each changed group that the user has
 * not edited.
 */
export function listFieldsToRefresh(values, previous, current) {
  function differsFromPrevious(fields, group) {
    return group.some(
      name => JSON.stringify(fields[name]) !== JSON.stringify(previous[name]),
    );
  }

  return FIELD_GROUPS.filter(
    group =>
      differsFromPrevious(current, group) &&
      !differsFromPrevious(values, group),
  ).flat();
}
