import { instantSchema, isStorableDate } from '../records/fieldSchemas';
import { mapRecordKinds, RECORD_KINDS } from '../records/records';
import { RECORD_SCHEMAS } from '../records/recordSchemas';
import { resolveZoneId } from '../time/zoneCatalog';
import {
  assertRecordCount,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  countRecords,
  InvalidBackupError,
} from './format';

// An edit adds to `updatedAt`, and the sum must keep a four-digit year.
const MAX_UPDATED_AT = '9999-01-01T00:00:00.000Z';

const IMPORT_SCHEMAS = mapRecordKinds(kind =>
  RECORD_SCHEMAS[kind].prefs({ stripUnknown: { objects: true } }),
);

function parseJson(text) {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new InvalidBackupError('empty');
  }
  try {
    return JSON.parse(json);
  } catch {
    const startsAsObject = /^{\s*("|$)/.test(json);
    throw new InvalidBackupError(startsAsObject ? 'damaged' : 'notJson');
  }
}

/**
 * Checks everything but the records, each of which `parseBackupRecord` checks.
 *
 * @returns {{ exportedAt: ?string, recordCount: number, valuesByKind: object }}
 * @throws {InvalidBackupError}
 */
export function parseBackupEnvelope(text) {
  const file = parseJson(text);
  if (file?.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError('wrongFormat');
  }
  if (file.version !== BACKUP_VERSION) {
    const isNewer =
      Number.isInteger(file.version) && file.version > BACKUP_VERSION;
    throw new InvalidBackupError(isNewer ? 'newerVersion' : 'unknownVersion');
  }
  const missingKind = RECORD_KINDS.find(kind => !Array.isArray(file[kind]));
  if (missingKind) {
    throw new InvalidBackupError('missingList', { field: missingKind });
  }
  const recordCount = countRecords(file);
  assertRecordCount(recordCount);

  // `exportedAt` is only displayed, so a bad one does not cost the user a backup.
  const exportTime = instantSchema.required().validate(file.exportedAt);
  return {
    exportedAt: exportTime.error ? null : exportTime.value,
    recordCount,
    valuesByKind: mapRecordKinds(kind => file[kind]),
  };
}

/** The field whose valid instant would make a later export invalid, if any. */
function findOutOfRangeField(record) {
  if (record.updatedAt > MAX_UPDATED_AT) {
    return 'updatedAt';
  }
  return record.dueUtc && !isStorableDate(record.wallDate) ? 'dueUtc' : null;
}

/**
 * Returns `value` as a record with every field, without unknown ones, and with a
 * canonical zone id. `index` locates an error.
 *
 * @throws {InvalidBackupError} Its `field` is empty for a non-object value.
 */
export function parseBackupRecord(kind, index, value) {
  const { value: record, error } = IMPORT_SCHEMAS[kind].validate(value);
  const field = error
    ? error.details[0].path.join('.')
    : findOutOfRangeField(record);
  if (field !== null) {
    throw new InvalidBackupError('invalidRecord', { kind, index, field });
  }
  const canonicalZone = record.tz && resolveZoneId(record.tz);
  return canonicalZone ? { ...record, tz: canonicalZone } : record;
}
