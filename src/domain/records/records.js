/**
 * `records` is one record table for each kind. `changes` is an array of records
 * to write for each kind; a kind without changes may be omitted.
 */
import { createRecordFilter, EMPTY_TABLE, putRecords } from './recordTable';

export const RECORD_KINDS = ['reminders', 'occurrences', 'places'];

/** Builds `{ reminders, occurrences, places }` from `getValue(kind)`. */
export function mapRecordKinds(getValue) {
  return Object.fromEntries(RECORD_KINDS.map(kind => [kind, getValue(kind)]));
}

export const EMPTY_RECORDS = mapRecordKinds(() => EMPTY_TABLE);

export function hasChanges(changes) {
  return RECORD_KINDS.some(kind => changes[kind]?.length > 0);
}

export function applyChanges(records, changes) {
  return mapRecordKinds(kind => putRecords(records[kind], changes[kind] ?? []));
}

/** Whether `record` exists and is not a tombstone. */
export function isLive(record) {
  return record !== undefined && !record.deleted;
}

export const listLiveRecords = createRecordFilter(isLive);

export function formatInstant(instantMs) {
  return new Date(instantMs).toISOString();
}

/**
 * Applies `fields` to the record that a user action targets. The result is newer
 * than the previous version even when the device clock is behind.
 */
export function applyUserEdit(record, fields, nowMs) {
  const updatedAtMs = Math.max(nowMs, Date.parse(record.updatedAt) + 1);
  return { ...record, ...fields, updatedAt: formatInstant(updatedAtMs) };
}

/**
 * Applies `fields` as a side effect. The result is newer than the previous
 * version, and older than a later user action on any device.
 */
export function applyAutomaticEdit(record, fields) {
  const updatedAtMs = Date.parse(record.updatedAt) + 1;
  return { ...record, ...fields, updatedAt: formatInstant(updatedAtMs) };
}
