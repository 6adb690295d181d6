import { hasChanges, mapRecordKinds } from '../../domain/records/records';
import { listRejectedEntries } from '../../domain/sync/outbox';
import { planQuarantineReview } from '../../domain/sync/quarantine';
import { listChangedIds } from '../../domain/sync/replica';
import { recordsRemoved, recordsStored } from '../recordsReducer';
import { readTimeContext } from '../selectors';
import { recordsQuarantined, recordsQueued } from './syncReducers';
import { selectReplica } from './syncSelectors';

/** @param {import('../../domain/sync/replica').ReplicaUpdate} update */
export function applyReplicaUpdate({ removedIds, stored, quarantined }) {
  return dispatch => {
    if (hasChanges(removedIds)) {
      dispatch(recordsRemoved(removedIds));
      dispatch(recordsStored(stored));
      dispatch(recordsQuarantined(quarantined));
    }
  };
}

export function reviewQuarantine() {
  return (dispatch, getState, { clock }) => {
    const replica = selectReplica(getState());
    const context = readTimeContext(getState(), clock);
    dispatch(applyReplicaUpdate(planQuarantineReview(replica, context)));
  };
}

/** Includes the rejected records in the next push. */
export function requeueRejectedRecords() {
  return (dispatch, getState) => {
    const { outbox } = selectReplica(getState());
    const entries = mapRecordKinds(kind => listRejectedEntries(outbox[kind]));
    dispatch(recordsQueued(listChangedIds(entries)));
  };
}
