/**
 * A device's copy of the account. Each property has one record table per kind.
 *
 * @typedef {object} Replica
 * @property {object} records What the app shows and reconciles.
 * @property {object} quarantine Pulled records that fail this version's schemas,
 *   and the occurrences of such reminders.
 * @property {object} outbox `{ id, rejectionCode? }` for each unpushed record.
 */

/**
 * @typedef {object} ReplicaUpdate
 * @property {object} removedIds By kind, the ids to erase before the writes.
 * @property {object} stored The changes to write to `records`.
 * @property {object} quarantined The changes to write to `quarantine`.
 */
import {
  listLiveRecords,
  mapRecordKinds,
  RECORD_KINDS,
} from '../records/records';
import { getRecord, listRecords } from '../records/recordTable';

/** Whether both versions exist and `record` was updated after `otherRecord`. */
export function isNewer(record, otherRecord) {
  return (
    record !== undefined &&
    otherRecord !== undefined &&
    record.updatedAt > otherRecord.updatedAt
  );
}

/** The latest version that `replica` holds, or undefined. */
export function findLocalVersion({ records, quarantine }, kind, id) {
  const record = getRecord(records[kind], id);
  const quarantinedRecord = getRecord(quarantine[kind], id);
  return isNewer(record, quarantinedRecord)
    ? record
    : (quarantinedRecord ?? record);
}

export function hasLiveRecords(tables) {
  return RECORD_KINDS.some(kind => listLiveRecords(tables[kind]).length > 0);
}

/** By kind, the ids of the records in all of `changeSets`. */
export function listChangedIds(...changeSets) {
  return mapRecordKinds(kind =>
    changeSets.flatMap(changes => changes[kind] ?? []).map(({ id }) => id),
  );
}

/** By kind, the id of every record that `replica` holds. */
export function listAllIds({ records, quarantine }) {
  return listChangedIds(
    mapRecordKinds(kind => listRecords(records[kind])),
    mapRecordKinds(kind => listRecords(quarantine[kind])),
  );
}
