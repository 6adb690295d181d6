/* global TextEncoder */
import { addDerivedFields } from '../records/derivedFields';
import {
  formatInstant,
  isLive,
  listLiveRecords,
  mapRecordKinds,
} from '../records/records';
import { listRecords } from '../records/recordTable';
import { convertUtcToWallDate } from '../time/zones';
import {
  assertBackupSize,
  assertRecordCount,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  countRecords,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_RECORD_COUNT,
} from './format';

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

/** A backup may be shared, so it must not reveal text that the user deleted. */
function eraseDeletedText(occurrence) {
  return occurrence.deleted ? { ...occurrence, titleSnapshot: '' } : occurrence;
}

function countLiveRecords(recordList) {
  return recordList.filter(isLive).length;
}

/** Newest first, except that tombstones in the past, which show nowhere, are last. */
function sortByRetentionPriority(occurrences, exportedAt) {
  return occurrences
    .map(record => {
      const isPastTombstone = record.deleted && record.dueUtc <= exportedAt;
      return {
        record,
        priority: isPastTombstone ? 0 : Date.parse(record.dueUtc),
      };
    })
    .sort((item, otherItem) => otherItem.priority - item.priority)
    .map(({ record }) => record);
}

/** Returns `file` with as many occurrences as the import limits allow. */
function truncateHistory(file) {
  const truncatedFile = { ...file, occurrences: [] };
  let byteCount = countBytes(JSON.stringify(truncatedFile));
  assertBackupSize(byteCount);
  assertRecordCount(countRecords(truncatedFile));

  const candidates = sortByRetentionPriority(file.occurrences, file.exportedAt);
  const maxCount = MAX_BACKUP_RECORD_COUNT - countRecords(truncatedFile);
  for (const record of candidates.slice(0, maxCount)) {
    byteCount += countBytes(`${JSON.stringify(record)},`);
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      break;
    }
    truncatedFile.occurrences.push(record);
  }
  return truncatedFile;
}

function serializeWithinLimits(file) {
  if (countRecords(file) <= MAX_BACKUP_RECORD_COUNT) {
    const text = JSON.stringify(file);
    if (countBytes(text) <= MAX_BACKUP_BYTE_COUNT) {
      return { file, text };
    }
  }
  const truncatedFile = truncateHistory(file);
  return { file: truncatedFile, text: JSON.stringify(truncatedFile) };
}

/**
 * Writes the live records and the occurrence tombstones. The result always
 * imports: beyond the import limits, `omittedCount` occurrences are left out.
 *
 * @throws {InvalidBackupError} When reminders and places alone exceed a limit.
 */
export function serializeBackup(records, context) {
  const { nowMs, deviceZone } = context;
  const reminders = listLiveRecords(records.reminders);
  const occurrences = listRecords(records.occurrences).map(eraseDeletedText);
  const { file, text } = serializeWithinLimits({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: formatInstant(nowMs),
    reminders: addDerivedFields(records, reminders, context),
    occurrences,
    places: listLiveRecords(records.places),
  });
  const date = convertUtcToWallDate(nowMs, deviceZone);
  return {
    fileName: `zonebell-backup-${date}.json`,
    text,
    recordCounts: mapRecordKinds(kind => file[kind].length),
    omittedCount:
      countLiveRecords(occurrences) - countLiveRecords(file.occurrences),
  };
}
