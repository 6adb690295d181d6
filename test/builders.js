import { createOccurrenceRecord } from '../src/domain/occurrences/occurrenceRecord';
import { getTarget } from '../src/domain/occurrences/occurrences';
import { applyChanges, EMPTY_RECORDS } from '../src/domain/records/records';

const CREATED_AT = '2027-03-09T08:00:00.000Z';

/** A valid UUID for `index`. Consecutive indexes fall in different shards. */
export function buildId(index) {
  const digits = index.toString(16).padStart(12, '0');
  return `00000000-0000-4000-8000-${digits}`;
}

export function buildRecurrence(fields) {
  return {
    freq: 'daily',
    interval: 1,
    weekdays: [],
    monthDay: null,
    lastDayOfMonth: false,
    endDate: null,
    ...fields,
  };
}

/** Daily at 08:00 in Berlin from 10 March 2027 (07:00Z), kept pending. */
export function buildDraft(fields) {
  return {
    id: buildId(1),
    title: 'Vitamins',
    notes: '',
    tz: 'Europe/Berlin',
    floating: false,
    wallDate: '2027-03-10',
    wallTime: '08:00',
    earlyOffsetsMin: [],
    recurrence: buildRecurrence(),
    placeId: null,
    autoDismiss: false,
    ...fields,
  };
}

export function buildReminder(fields) {
  const draft = buildDraft(fields);
  return {
    nextWallDate: draft.wallDate,
    paused: false,
    deleted: false,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...draft,
  };
}

export function buildOccurrence(reminder, wallDate, fields) {
  const record = createOccurrenceRecord(reminder, wallDate, reminder.tz);
  return { ...record, status: 'pending', ...fields };
}

export function buildTarget(reminder, wallDate) {
  return getTarget(buildOccurrence(reminder, wallDate));
}

export function buildPlace(fields) {
  return {
    id: buildId(201),
    name: 'Tokyo Station',
    address: '1 Chome Marunouchi, Tokyo',
    lat: 35.6812,
    lon: 139.7671,
    providerId: null,
    tz: 'Asia/Tokyo',
    deleted: false,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildRecords(changes) {
  return applyChanges(EMPTY_RECORDS, changes);
}

export function buildContext(isoTime, deviceZone = 'Europe/Berlin') {
  return { nowMs: Date.parse(isoTime), deviceZone, lastFloatingDue: {} };
}
