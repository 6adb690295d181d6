import { listPendingRecords } from '../occurrences/occurrenceRecord';
import { describeRecord, getLocalDate } from '../occurrences/occurrences';
import { convertWallTimeToUtc } from '../time/zones';

/**
 * What sorting and filtering need of a stored occurrence. It is valid until the
 * record or the device zone changes; only `status` can depend on the clock.
 *
 * @typedef {object} RecentEntry
 * @property {object} record
 * @property {object} shard The shard of the occurrence table that holds `record`.
 * @property {number} dueMs
 * @property {string} date The local date.
 * @property {string} status
 */

function createShardEntries(shard, deviceZone) {
  return Object.values(shard)
    .filter(record => !record.deleted && record.status !== 'upcoming')
    .map(record => {
      const { floating, wallDate, wallTime } = record;
      const dueMs = floating
        ? convertWallTimeToUtc(wallDate, wallTime, deviceZone)
        : Date.parse(record.dueUtc);
      const date = getLocalDate({ floating, wallDate, dueMs }, deviceZone);
      return { record, shard, dueMs, date, status: record.status };
    });
}

/** The id keeps simultaneous entries from swapping when one of them changes. */
function compareNewestFirst(entry, otherEntry) {
  return (
    otherEntry.dueMs - entry.dueMs ||
    (entry.record.id < otherEntry.record.id ? -1 : 1)
  );
}

function mergeSortedEntries(entries, otherEntries) {
  const mergedEntries = [];
  let otherIndex = 0;
  for (const entry of entries) {
    while (
      otherIndex < otherEntries.length &&
      compareNewestFirst(otherEntries[otherIndex], entry) < 0
    ) {
      mergedEntries.push(otherEntries[otherIndex]);
      otherIndex += 1;
    }
    mergedEntries.push(entry);
  }
  return mergedEntries.concat(otherEntries.slice(otherIndex));
}

/**
 * Returns a function that lists the entries of an occurrence table, newest
 * first. It converts and sorts only the shards that changed since its last call.
 */
export function createEntryLister(deviceZone) {
  let listedShards = new Set();
  let entries = [];

  return occurrenceTable => {
    const shards = new Set(Object.values(occurrenceTable));
    const keptEntries = entries.filter(entry => shards.has(entry.shard));
    const newEntries = [...shards]
      .filter(shard => !listedShards.has(shard))
      .flatMap(shard => createShardEntries(shard, deviceZone))
      .sort(compareNewestFirst);
    listedShards = shards;
    entries = mergeSortedEntries(keptEntries, newEntries);
    return entries;
  };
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

/** Gives `entries` their presented status, and drops what is upcoming here. */
export function applyStatusOverrides(entries, statusOverrides) {
  if (Object.keys(statusOverrides).length === 0) {
    return entries;
  }
  return entries
    .map(entry => {
      const status = statusOverrides[entry.record.id];
      return status ? { ...entry, status } : entry;
    })
    .filter(entry => entry.status !== 'upcoming');
}

/** Whether Dismiss has an effect: it lowers the badge or stops a snooze. */
export function canDismissEntry({ status, record }, nowMs) {
  return status === 'pending' || Date.parse(record.snoozedUntil) > nowMs;
}

/** @returns {{ key: string, data: RecentEntry[] }[]} `key` is the local date. */
export function groupEntriesByDate(entries) {
  const sectionsByDate = new Map();
  let section;
  for (const entry of entries) {
    if (section?.key !== entry.date) {
      section = sectionsByDate.get(entry.date) ?? { key: entry.date, data: [] };
      sectionsByDate.set(entry.date, section);
    }
    section.data.push(entry);
  }
  return [...sectionsByDate.values()];
}
