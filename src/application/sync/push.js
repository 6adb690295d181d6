import { mapRecordKinds } from '../../domain/records/records';
import { listPushItems } from '../../domain/sync/outbox';
import { findLocalVersion } from '../../domain/sync/replica';
import { HTTP_STATUS } from '../httpStatus';
import { readTimeContext } from '../selectors';
import { recordsDequeued, recordsRejected } from './syncReducers';
import { selectReplica } from './syncSelectors';

const MAX_BATCH_SIZE = 500;

/**
 * Resolves to the rejected records. A batch that the server or a proxy finds
 * too large is sent in halves.
 */
async function sendBatch(api, account, items) {
  const changes = mapRecordKinds(() => []);
  items.forEach(({ kind, record }) => changes[kind].push(record));
  account.assertSyncing();
  try {
    const response = await account.request(token =>
      api.pushRecords(token, changes),
    );
    return response.rejectedRecords;
  } catch (error) {
    if (error.status !== HTTP_STATUS.payloadTooLarge) {
      throw error;
    }
    if (items.length === 1) {
      return [{ id: items[0].record.id, code: 'payload_too_large' }];
    }
    const middleIndex = Math.floor(items.length / 2);
    return [
      ...(await sendBatch(api, account, items.slice(0, middleIndex))),
      ...(await sendBatch(api, account, items.slice(middleIndex))),
    ];
  }
}

/** A record that changed while it was being sent keeps waiting. */
function settleBatch(items, rejectedRecords) {
  return (dispatch, getState) => {
    const replica = selectReplica(getState());
    const codesById = new Map(
      rejectedRecords.map(({ id, code }) => [id, code]),
    );
    const acceptedIds = mapRecordKinds(() => []);
    const rejectedEntries = mapRecordKinds(() => []);
    for (const { kind, record } of items) {
      const { id, updatedAt } = record;
      if (findLocalVersion(replica, kind, id).updatedAt !== updatedAt) {
        continue;
      }
      if (codesById.has(id)) {
        rejectedEntries[kind].push({ id, rejectionCode: codesById.get(id) });
      } else {
        acceptedIds[kind].push(id);
      }
    }
    dispatch(recordsDequeued(acceptedIds));
    dispatch(recordsRejected(rejectedEntries));
  };
}

export function pushChanges(account) {
  return async (dispatch, getState, { api, clock }) => {
    const context = readTimeContext(getState(), clock);
    const items = listPushItems(selectReplica(getState()), context);
    for (let index = 0; index < items.length; index += MAX_BATCH_SIZE) {
      const batch = items.slice(index, index + MAX_BATCH_SIZE);
      dispatch(settleBatch(batch, await sendBatch(api, account, batch)));
    }
  };
}
