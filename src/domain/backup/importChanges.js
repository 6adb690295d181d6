/** `backup` is an array of parsed records for each kind. */
import { UPCOMING_FIELDS } from '../occurrences/occurrenceRecord';
import { describeRecord } from '../occurrences/occurrences';
import {
  applyChanges,
  applyUserEdit,
  isLive,
  listLiveRecords,
  mapRecordKinds,
  RECORD_KINDS,
} from '../records/records';
import { getRecord, listRecords } from '../records/recordTable';
import { yieldsOccurrence } from '../reminders/reminderSchedule';
import { normalizeBackup } from './normalization';

function supersedesLocal(imported, local) {
  return local === undefined || imported.updatedAt > local.updatedAt;
}

/** The newer version, with any fields that `local` has from a newer release. */
function mergeVersions(imported, local) {
  return supersedesLocal(imported, local) ? { ...local, ...imported } : local;
}

function listAbsentRecords(localRecords, importedRecords) {
  const importedIds = new Set(importedRecords.map(record => record.id));
  return localRecords.filter(record => !importedIds.has(record.id));
}

/** Keeps the newer version of each record, and the local one on a tie. */
export function planMerge(records, backup, context) {
  const imported = normalizeBackup(records, backup, context);
  return mapRecordKinds(kind =>
    imported[kind].flatMap(record => {
      const local = getRecord(records[kind], record.id);
      const merged = mergeVersions(record, local);
      return merged === local ? [] : [merged];
    }),
  );
}

/** The fields that remove a local `record`, or null if it is already removed. */
function getRemovalFields(records, kind, record, context) {
  if (kind !== 'occurrences') {
    return record.deleted ? null : { deleted: true };
  }
  const { dueMs, reminder } = describeRecord(records, record, context);
  const isNextToGenerate =
    yieldsOccurrence(reminder, record.id, record.wallDate) &&
    reminder.nextWallDate === record.wallDate;
  // Empty only for a synced tombstone whose reminder is deleted too.
  const titleSnapshot = reminder?.title ?? record.titleSnapshot;
  // A tombstone would keep these occurrences from being generated.
  if ((isNextToGenerate || dueMs > context.nowMs) && titleSnapshot !== '') {
    return { ...UPCOMING_FIELDS, titleSnapshot };
  }
  return record.deleted ? null : { deleted: true, snoozedUntil: null };
}

/**
 * Makes the records equal to `backup`. Every write is a user edit, so that it
 * also replaces the versions that the server and other devices hold.
 */
export function planReplace(records, backup, context) {
  const { nowMs } = context;
  const imported = normalizeBackup(records, backup, context);
  const { reminders } = imported;
  const recordsWithReminders = applyChanges(records, { reminders });

  return mapRecordKinds(kind => {
    const changes = imported[kind].map(record => {
      const local = getRecord(records[kind], record.id);
      return applyUserEdit(mergeVersions(record, local), record, nowMs);
    });
    const localRecords = listRecords(records[kind]);
    for (const local of listAbsentRecords(localRecords, imported[kind])) {
      const fields = getRemovalFields(
        recordsWithReminders,
        kind,
        local,
        context,
      );
      if (fields) {
        changes.push(applyUserEdit(local, fields, nowMs));
      }
    }
    return changes;
  });
}

/** What the user sees Merge do with `imported`, or null for an unseen tombstone. */
function getMergeOutcome(imported, local) {
  if (isLive(local)) {
    if (imported.deleted) {
      return supersedesLocal(imported, local) ? 'deleted' : null;
    }
    return supersedesLocal(imported, local) ? 'updated' : 'unchanged';
  }
  if (imported.deleted) {
    return null;
  }
  return supersedesLocal(imported, local) ? 'added' : 'staysDeleted';
}

function summarizeKind(localTable, importedRecords) {
  const mergeCounts = {
    added: 0,
    updated: 0,
    unchanged: 0,
    deleted: 0,
    staysDeleted: 0,
  };
  for (const record of importedRecords) {
    const outcome = getMergeOutcome(record, getRecord(localTable, record.id));
    if (outcome) {
      mergeCounts[outcome] += 1;
    }
  }
  const liveRecords = importedRecords.filter(isLive);
  const deletedRecords = listAbsentRecords(
    listLiveRecords(localTable),
    liveRecords,
  );
  return {
    recordCount: liveRecords.length,
    mergeCounts,
    replaceDeletionCount: deletedRecords.length,
  };
}

/**
 * For each kind, counts the live records of `backup`, the outcomes of Merge,
 * and the local records that Replace deletes.
 */
export function summarizeImport(records, backup, context) {
  const imported = normalizeBackup(records, backup, context);
  return mapRecordKinds(kind => summarizeKind(records[kind], imported[kind]));
}

/** The number of records in the backup that only Replace brings back. */
export function countStayingDeleted(summary) {
  return RECORD_KINDS.reduce(
    (count, kind) => count + summary[kind].mergeCounts.staysDeleted,
    0,
  );
}
