import { mapRecordKinds, RECORD_KINDS } from '../../domain/records/records';
import { getRecord } from '../../domain/records/recordTable';
import { planPullMerge } from '../../domain/sync/merge';
import {
  advancePastOccurrences,
  isCopyOf,
  parsePulledRecord,
} from '../../domain/sync/pulledRecords';
import { listAllIds } from '../../domain/sync/replica';
import { readTimeContext, selectRecords } from '../selectors';
import { mapInTimeSlices } from '../timeSlicing';
import { applyReplicaUpdate, reviewQuarantine } from './replicaThunks';
import { recordsDequeued, recordsQueued } from './syncReducers';
import { selectReplica } from './syncSelectors';
import { positionAdvanced, selectSync, START_POSITION } from './syncSlice';

function hasSameSource(position, otherPosition) {
  return (
    position.accountId === otherPosition.accountId &&
    position.syncEpoch === otherPosition.syncEpoch
  );
}

/** Resolves to the latest version of each record after `startPosition`. */
async function downloadRecords(api, account, startPosition) {
  const recordsById = mapRecordKinds(() => new Map());
  let position = startPosition;
  let hasMore = true;
  while (hasMore) {
    account.assertSyncing();
    const { cursor } = position;
    const page = await account.request(token => api.pullRecords(token, cursor));
    const nextPosition = {
      accountId: account.getId(),
      syncEpoch: page.syncEpoch,
      cursor: page.nextSince,
    };
    if (cursor !== null && !hasSameSource(position, nextPosition)) {
      return downloadRecords(api, account, START_POSITION);
    }
    for (const kind of RECORD_KINDS) {
      page[kind].forEach(record => recordsById[kind].set(record.id, record));
    }
    position = nextPosition;
    hasMore = page.hasMore;
  }
  const changes = mapRecordKinds(kind => [...recordsById[kind].values()]);
  return { changes, position };
}

async function validateRecords(device, changes, records, context) {
  const valid = mapRecordKinds(() => []);
  const invalid = mapRecordKinds(() => []);
  for (const kind of RECORD_KINDS) {
    await mapInTimeSlices(device, changes[kind], record => {
      // A device also pulls what it has pushed, which needs no validation.
      const storedRecord = getRecord(records[kind], record.id);
      const parsedRecord = isCopyOf(record, storedRecord)
        ? storedRecord
        : parsePulledRecord(kind, record, context);
      (parsedRecord ? valid : invalid)[kind].push(parsedRecord ?? record);
    });
  }
  return { valid, invalid };
}

function advanceReminders(device, { reminders, occurrences }, context) {
  const occurrencesByReminderId = new Map(reminders.map(({ id }) => [id, []]));
  for (const record of occurrences) {
    occurrencesByReminderId.get(record.reminderId)?.push(record);
  }
  return mapInTimeSlices(device, reminders, reminder =>
    advancePastOccurrences(
      reminder,
      occurrencesByReminderId.get(reminder.id),
      context,
    ),
  );
}

/** Synchronous, so that its actions are stored in one transaction. */
function applyPull(pulled, position) {
  return (dispatch, getState) => {
    const sync = selectSync(getState());
    if (!hasSameSource(sync.position, position)) {
      dispatch(recordsQueued(listAllIds(selectReplica(getState()))));
    }
    const replica = selectReplica(getState());
    const update = planPullMerge(replica, pulled, sync.historyUntil);
    dispatch(recordsDequeued(update.removedIds));
    dispatch(applyReplicaUpdate(update));
    dispatch(reviewQuarantine());
    dispatch(positionAdvanced(position));
  };
}

/**
 * Applies nothing before the last page has arrived: reconciling a reminder
 * without its occurrences would bring finished ones back as pending.
 *
 * Resolves to the records as they were just before the merge.
 */
export function pullChanges(account) {
  return async (dispatch, getState, { api, clock, device }) => {
    const { changes, position } = await downloadRecords(
      api,
      account,
      selectSync(getState()).position,
    );
    const records = selectRecords(getState());
    const context = readTimeContext(getState(), clock);
    const { valid, invalid } = await validateRecords(
      device,
      changes,
      records,
      context,
    );
    const reminders = await advanceReminders(device, valid, context);
    account.assertSyncing();
    const previousRecords = selectRecords(getState());
    dispatch(applyPull({ valid: { ...valid, reminders }, invalid }, position));
    return previousRecords;
  };
}
