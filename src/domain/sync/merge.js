import { GENERATED_UPDATED_AT } from '../occurrences/occurrenceRecord';
import { mapRecordKinds } from '../records/records';
import { listRecords } from '../records/recordTable';
import { findLocalVersion, isNewer, listChangedIds } from './replica';

/** The server keeps the first of two equal versions, so a pulled one wins ties. */
function omitOutdatedRecords(replica, changes) {
  return mapRecordKinds(kind =>
    changes[kind].filter(
      record => !isNewer(findLocalVersion(replica, kind, record.id), record),
    ),
  );
}

/**
 * The unpushed occurrences that were generated from an outdated version of one
 * of `pulledReminders`. Reconciliation generates again those that still apply.
 */
function listBacklogIds(replica, pulledReminders, historyUntil) {
  const outdatedReminderIds = new Set(
    pulledReminders
      .filter(reminder =>
        isNewer(reminder, findLocalVersion(replica, 'reminders', reminder.id)),
      )
      .map(reminder => reminder.id),
  );
  if (outdatedReminderIds.size === 0) {
    return [];
  }
  return listRecords(replica.outbox.occurrences)
    .map(entry => findLocalVersion(replica, 'occurrences', entry.id))
    .filter(
      record =>
        outdatedReminderIds.has(record.reminderId) &&
        record.updatedAt === GENERATED_UPDATED_AT &&
        record.dueUtc > historyUntil,
    )
    .map(record => record.id);
}

/**
 * Merges a complete pull into `replica`; the last writer wins.
 *
 * @param {import('./replica').Replica} replica
 * @param {{ valid: object, invalid: object }} pulled Changes by schema outcome.
 * @param {string} historyUntil An occurrence due by this instant is history and
 *   is never discarded. It is in the outbox only because linking, a new epoch or
 *   an import queued it.
 * @returns {import('./replica').ReplicaUpdate} Its `removedIds` also leave the
 *   outbox.
 */
export function planPullMerge(replica, pulled, historyUntil) {
  const stored = omitOutdatedRecords(replica, pulled.valid);
  const quarantined = omitOutdatedRecords(replica, pulled.invalid);
  const replacedIds = listChangedIds(stored, quarantined);
  const backlogIds = listBacklogIds(
    replica,
    [...stored.reminders, ...quarantined.reminders],
    historyUntil,
  );
  const occurrences = replacedIds.occurrences.concat(backlogIds);
  return { removedIds: { ...replacedIds, occurrences }, stored, quarantined };
}
