/**
 * Adapts the valid records of a backup to the current time and to the local
 * records. A file from another program has arbitrary occurrence ids and lacks
 * the fields from which the app schedules.
 */
import { createOccurrenceId } from '../occurrences/occurrenceId';
import { formatInstant } from '../records/records';
import { getRecord, listRecords, putRecords } from '../records/recordTable';
import { findNextWallDate } from '../reminders/reminderSchedule';
import { convertWallTimeToUtc } from '../time/zones';

function keepLatestVersions(recordList) {
  const recordsById = new Map();
  for (const record of recordList) {
    const previous = recordsById.get(record.id);
    if (!previous || record.updatedAt > previous.updatedAt) {
      recordsById.set(record.id, record);
    }
  }
  return [...recordsById.values()];
}

/** A recurring reminder continues from now, so an old backup creates no backlog. */
function setNextWallDate(reminder, context) {
  return reminder.recurrence || reminder.nextWallDate === undefined
    ? { ...reminder, nextWallDate: findNextWallDate(reminder, context) }
    : reminder;
}

function clearPartialCoordinates(place) {
  return place.lat === null || place.lon === null
    ? { ...place, lat: null, lon: null }
    : place;
}

function isBacklog(record, reminder, now) {
  return (
    record.status === 'upcoming' &&
    !record.deleted &&
    record.dueUtc <= now &&
    Boolean(reminder?.recurrence)
  );
}

/** Alerts and actions read `resolvedAt`, so it has to agree with `status`. */
function getResolvedAt(record, now) {
  const { status, resolvedAt, updatedAt } = record;
  if (status === 'upcoming' || status === 'pending') {
    return null;
  }
  const canBeAutoDismissed =
    status === 'dismissed' && (record.floating || record.dueUtc <= now);
  return canBeAutoDismissed ? resolvedAt : (resolvedAt ?? updatedAt);
}

function getTitleSnapshot({ titleSnapshot, deleted }, reminder) {
  const isMissing = !deleted && titleSnapshot.trim() === '';
  return isMissing && reminder ? reminder.title : titleSnapshot;
}

function getDueKey({ reminderId, dueUtc, tz }) {
  return `${reminderId}|${dueUtc}|${tz}`;
}

/** Whether `reminder` has yet to alert for, or to generate, the time of `record`. */
function isStillScheduled(record, reminder) {
  if (!reminder || reminder.floating || reminder.tz !== record.tz) {
    return false;
  }
  const { nextWallDate, wallTime, tz } = reminder;
  const isUngenerated =
    nextWallDate !== null && record.wallDate >= nextWallDate;
  return (
    (isUngenerated || record.status === 'upcoming') &&
    convertWallTimeToUtc(record.wallDate, wallTime, tz) ===
      Date.parse(record.dueUtc)
  );
}

/**
 * Returns a function that gives the id under which this device holds or will
 * generate an imported occurrence. Any other occurrence keeps its id.
 */
function createIdResolver(localOccurrences) {
  let localIdsByDueKey;
  return (record, reminder) => {
    if (record.floating || getRecord(localOccurrences, record.id)) {
      return record.id;
    }
    if (isStillScheduled(record, reminder)) {
      return createOccurrenceId(reminder, record.wallDate);
    }
    localIdsByDueKey ??= new Map(
      listRecords(localOccurrences)
        .filter(local => !local.floating)
        .map(local => [getDueKey(local), local.id]),
    );
    return localIdsByDueKey.get(getDueKey(record)) ?? record.id;
  };
}

/** Returns the records of `backup` for each kind, with one version for each id. */
export function normalizeBackup(records, backup, context) {
  const now = formatInstant(context.nowMs);
  const reminders = keepLatestVersions(backup.reminders).map(reminder =>
    setNextWallDate(reminder, context),
  );
  const reminderTable = putRecords(records.reminders, reminders);
  const resolveId = createIdResolver(records.occurrences);

  const occurrences = [];
  for (const record of backup.occurrences) {
    const reminder = getRecord(reminderTable, record.reminderId);
    if (!isBacklog(record, reminder, now)) {
      occurrences.push({
        ...record,
        id: resolveId(record, reminder),
        titleSnapshot: getTitleSnapshot(record, reminder),
        resolvedAt: getResolvedAt(record, now),
      });
    }
  }
  return {
    reminders,
    occurrences: keepLatestVersions(occurrences),
    places: keepLatestVersions(backup.places).map(clearPartialCoordinates),
  };
}
