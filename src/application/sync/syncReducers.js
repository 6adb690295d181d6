import { createAction } from '@reduxjs/toolkit';

import {
  applyChanges,
  EMPTY_RECORDS,
  mapRecordKinds,
} from '../../domain/records/records';
import { getRecord, removeRecords } from '../../domain/records/recordTable';
import { isWaiting } from '../../domain/sync/outbox';
import { listChangedIds } from '../../domain/sync/replica';
import { recordsRemoved, recordsWritten } from '../recordsReducer';
import { syncPhaseSlice } from './syncPhaseSlice';
import { syncSlice } from './syncSlice';

/** Adds the ids of each kind in the payload to the outbox. */
export const recordsQueued = createAction('outbox/queued');

/** Removes the ids of each kind in the payload from the outbox. */
export const recordsDequeued = createAction('outbox/dequeued');

/** Stores the `{ id, rejectionCode }` entries of each kind in the payload. */
export const recordsRejected = createAction('outbox/rejected');

/** Stores the changes in the payload in the quarantine. */
export const recordsQuarantined = createAction('quarantine/stored');

// This and `removeIds` skip the ids that need no change, so that their shards
// are not written again.
function queueIds(outbox, ids) {
  const entries = mapRecordKinds(kind =>
    ids[kind]
      .filter(id => !isWaiting(getRecord(outbox[kind], id)))
      .map(id => ({ id })),
  );
  return applyChanges(outbox, entries);
}

function removeIds(tables, ids) {
  return mapRecordKinds(kind => {
    const table = tables[kind];
    const presentIds = (ids[kind] ?? []).filter(id => getRecord(table, id));
    return removeRecords(table, presentIds);
  });
}

function outboxReducer(outbox = EMPTY_RECORDS, { type, payload }) {
  switch (type) {
    case recordsWritten.type:
      return queueIds(outbox, listChangedIds(payload));
    case recordsQueued.type:
      return queueIds(outbox, payload);
    case recordsDequeued.type:
      return removeIds(outbox, payload);
    case recordsRejected.type:
      return applyChanges(outbox, payload);
    default:
      return outbox;
  }
}

function quarantineReducer(quarantine = EMPTY_RECORDS, { type, payload }) {
  switch (type) {
    case recordsQuarantined.type:
      return applyChanges(quarantine, payload);
    case recordsRemoved.type:
      return removeIds(quarantine, payload);
    default:
      return quarantine;
  }
}

export const syncReducers = {
  outbox: outboxReducer,
  quarantine: quarantineReducer,
  sync: syncSlice.reducer,
  syncPhase: syncPhaseSlice.reducer,
};
