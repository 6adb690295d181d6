import { listPendingRecords } from '../occurrenceRecord';
import { describeRecord, getLocalDate } from '../occurrences';
import { convertWallTimeToUtc } from '../zones';

/**
 * What sorting and grouping need of a stored occurrence. It does not depend on
 * the clock, so it stays valid until the record or the device zone changes.
 *
 * @typedef {{ record: object, dueMs: number, date: string }} RecentEntry
 */

function createEntry(record, deviceZone) {
  const { floating, wallDate, wallTime } = record;
  const dueMs = floating
    ? convertWallTimeToUtc(wallDate, wallTime, deviceZone)
    : Date.parse(record.dueUtc);
  const date = getLocalDate({ floating, wallDate, dueMs }, deviceZone);
  return { record, dueMs, date };
}

/**
 * Returns a function that lists the entries of an occurrence table, newest
 * first. It converts each shard once.
 */
export function createEntryLister(deviceZone) {
  const entriesByShard = new WeakMap();

  function listShardEntries(shard) {
    if (!entriesByShard.has(shard)) {
      const entries = Object.values(shard)
        .filter(record => !record.deleted && record.status !== 'upcoming')
        .map(record => createEntry(record, deviceZone));
      entriesByShard.set(shard, entries);
    }
    return entriesByShard.get(shard);
  }

  return occurrenceTable =>
    Object.values(occurrenceTable)
      .flatMap(listShardEntries)
      .sort((entry, otherEntry) => otherEntry.dueMs - entry.dueMs);
}

/**
 * By id, the presented status of each entry whose stored status differs. Only
 * pending and future entries can differ, so no other entry is read.
 */
export function findStatusOverrides(records, entries, context) {
  const pastIndex = entries.findIndex(entry => entry.dueMs <= context.nowMs);
  const futureEntries = pastIndex < 0 ? entries : entries.slice(0, pastIndex);
  const overrides = [
    ...futureEntries.map(entry => entry.record),
    ...listPendingRecords(records.occurrences),
  ]
    .map(record => describeRecord(records, record, context))
    .filter(({ status, record }) => status !== record.status)
    .map(({ id, status }) => [id, status]);
  return Object.fromEntries(overrides);
}

export function getEntryStatus({ record }, statusOverrides) {
  return statusOverrides[record.id] ?? record.status;
}

/** Whether Dismiss has an effect: it clears the badge or stops a snooze. */
export function canDismissEntry(entry, statusOverrides, { nowMs }) {
  return (
    getEntryStatus(entry, statusOverrides) === 'pending' ||
    Date.parse(entry.record.snoozedUntil) > nowMs
  );
}

/** @returns {{ key: string, data: RecentEntry[] }[]} `key` is the local date. */
export function groupEntriesByDate(entries) {
  const sectionsByDate = new Map();
  for (const entry of entries) {
    const section = sectionsByDate.get(entry.date);
    if (section) {
      section.data.push(entry);
    } else {
      sectionsByDate.set(entry.date, { key: entry.date, data: [entry] });
    }
  }
  return [...sectionsByDate.values()];
}
