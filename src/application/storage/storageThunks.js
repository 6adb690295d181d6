import { recordsWritten } from '../recordsReducer';
import { refreshSchedule } from '../refreshSchedule';

export function retryWrite() {
  return (dispatch, getState, { persistence }) => persistence.retryWrite();
}

/**
 * Replaces unreadable storage with the records in `changes`. Resolves false,
 * and replaces nothing, if the storage has become readable.
 */
export function replaceUnreadableStorage(changes) {
  return async (dispatch, getState, { persistence }) => {
    const isReplaced = await persistence.replaceUnreadableState(
      recordsWritten(changes),
    );
    await dispatch(refreshSchedule());
    return isReplaced;
  };
}
