import { UPCOMING_FIELDS } from '../occurrences/occurrenceRecord';
import { applyUserEdit, mapRecordKinds } from './records';
import { getRecord } from './recordTable';

/** The version of a newly written `record` that is equivalent to its absence. */
function resetNewRecord(kind, record) {
  // An occurrence tombstone would keep that occurrence from being generated.
  return kind === 'occurrences'
    ? { ...record, ...UPCOMING_FIELDS }
    : { ...record, deleted: true };
}

/** The versions in `records` that `changes` replaces. */
export function createUndoSnapshot(records, changes) {
  return mapRecordKinds(kind =>
    (changes[kind] ?? []).map(
      record =>
        getRecord(records[kind], record.id) ?? resetNewRecord(kind, record),
    ),
  );
}

/** The changes that write `snapshot` back as a new user action. */
export function planUndo(records, snapshot, { nowMs }) {
  return mapRecordKinds(kind =>
    snapshot[kind].map(previous => {
      const current = getRecord(records[kind], previous.id) ?? previous;
      return applyUserEdit(current, previous, nowMs);
    }),
  );
}
