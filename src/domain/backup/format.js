export const BACKUP_FORMAT = 'reminders-export';
export const BACKUP_VERSION = 1;

const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;
export const MAX_BACKUP_RECORD_COUNT = 100000;

/**
 * `code` is 'empty', 'notJson', 'damaged', 'wrongFormat', 'unknownVersion',
 * 'newerVersion', 'tooLarge', 'tooManyRecords', 'missingList' or
 * 'invalidRecord'. `details` locates the problem in the file.
 */
export class InvalidBackupError extends Error {
  constructor(code, details = {}) {
    super(`invalid backup: code=${code}, details=${JSON.stringify(details)}`);
    this.name = 'InvalidBackupError';
    this.code = code;
    this.details = details;
  }
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new InvalidBackupError('tooLarge', { limit: MAX_BACKUP_MEGABYTES });
  }
}

export function countRecords({ reminders, occurrences, places }) {
  return reminders.length + occurrences.length + places.length;
}

export function assertRecordCount(recordCount) {
  if (recordCount > MAX_BACKUP_RECORD_COUNT) {
    throw new InvalidBackupError('tooManyRecords', {
      limit: MAX_BACKUP_RECORD_COUNT,
    });
  }
}
