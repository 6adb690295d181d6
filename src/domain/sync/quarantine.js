import { mapRecordKinds } from '../records/records';
import { getRecord, listRecords } from '../records/recordTable';
import { parsePulledRecord } from './pulledRecords';
import { findLocalVersion, listChangedIds } from './replica';

/**
 * Releases each quarantined record that passes its schema, as after an update
 * of the app. Removes from `records` each one that does not, and the
 * occurrences of such reminders.
 *
 * @param {import('./replica').Replica} replica
 * @returns {import('./replica').ReplicaUpdate}
 */
export function planQuarantineReview(replica, context) {
  const { records, quarantine } = replica;
  const stored = mapRecordKinds(() => []);
  const quarantined = mapRecordKinds(() => []);
  const invalidReminderIds = new Set();

  function reviewRecord(kind, id) {
    const record = findLocalVersion(replica, kind, id);
    const parsedRecord = invalidReminderIds.has(record.reminderId)
      ? null
      : parsePulledRecord(kind, record, context);
    if (parsedRecord) {
      stored[kind].push(parsedRecord);
      return;
    }
    if (kind === 'reminders') {
      invalidReminderIds.add(id);
    }
    if (getRecord(records[kind], id)) {
      quarantined[kind].push(record);
    }
  }

  // Reminders come first, because their outcome decides that of occurrences.
  for (const kind of ['reminders', 'occurrences', 'places']) {
    listRecords(quarantine[kind]).forEach(({ id }) => reviewRecord(kind, id));
  }
  if (invalidReminderIds.size > 0) {
    listRecords(records.occurrences)
      .filter(record => invalidReminderIds.has(record.reminderId))
      .forEach(({ id }) => reviewRecord('occurrences', id));
  }
  return {
    removedIds: listChangedIds(stored, quarantined),
    stored,
    quarantined,
  };
}
