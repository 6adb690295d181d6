import { addDerivedFields } from '../records/derivedFields';
import { applyChanges, RECORD_KINDS } from '../records/records';
import { createRecordFilter, getRecord } from '../records/recordTable';
import { findLocalVersion } from './replica';

// A reminder's `nextWallDate` tells other devices that its earlier occurrences
// exist, so those reach the server first.
const PUSH_ORDER = ['occurrences', 'places', 'reminders'];

/** Whether `entry` exists and belongs in the next push. */
export function isWaiting(entry) {
  return entry !== undefined && !entry.rejectionCode;
}

const listWaitingEntries = createRecordFilter(isWaiting);

export const listRejectedEntries = createRecordFilter(entry =>
  Boolean(entry.rejectionCode),
);

export function countWaitingChanges(outbox) {
  return RECORD_KINDS.reduce(
    (count, kind) => count + listWaitingEntries(outbox[kind]).length,
    0,
  );
}

/**
 * The waiting records of `replica`, in the form and order of a push.
 *
 * @returns {{ kind: string, record: object }[]}
 */
export function listPushItems(replica, context) {
  const { records, outbox } = replica;
  const waitingReminders = listWaitingEntries(outbox.reminders)
    .map(entry => getRecord(records.reminders, entry.id))
    .filter(Boolean);
  const reminders = addDerivedFields(records, waitingReminders, context);
  const source = { ...replica, records: applyChanges(records, { reminders }) };
  return PUSH_ORDER.flatMap(kind =>
    listWaitingEntries(outbox[kind]).map(entry => ({
      kind,
      record: findLocalVersion(source, kind, entry.id),
    })),
  );
}

/** @returns {{ kind: string, id: string, name: string, code: string }[]} */
export function listRejectedRecords(replica) {
  return RECORD_KINDS.flatMap(kind =>
    listRejectedEntries(replica.outbox[kind]).map(({ id, rejectionCode }) => {
      const record = findLocalVersion(replica, kind, id);
      const name = record.title ?? record.titleSnapshot ?? record.name;
      return { kind, id, name, code: rejectionCode };
    }),
  );
}
