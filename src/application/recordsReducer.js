import { createAction } from '@reduxjs/toolkit';

import {
  applyChanges,
  EMPTY_RECORDS,
  mapRecordKinds,
} from '../domain/records/records';
import { removeRecords } from '../domain/records/recordTable';

/** Stores the changes in the payload and queues them for sync. */
export const recordsWritten = createAction('records/written');

/** Stores the changes in the payload without queueing them. */
export const recordsStored = createAction('records/stored');

/** Erases the ids of each kind in the payload, leaving no tombstones. */
export const recordsRemoved = createAction('records/removed');

// A plain reducer, because Immer would traverse and freeze every record.
export function recordsReducer(records = EMPTY_RECORDS, action) {
  switch (action.type) {
    case recordsWritten.type:
    case recordsStored.type:
      return applyChanges(records, action.payload);
    case recordsRemoved.type:
      return mapRecordKinds(kind =>
        removeRecords(records[kind], action.payload[kind] ?? []),
      );
    default:
      return records;
  }
}
