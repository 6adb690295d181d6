import { addListener } from '@reduxjs/toolkit';

import { recordsWritten } from '../recordsReducer';
import { readSucceeded } from '../storage/storageStatusSlice';
import { requeueRejectedRecords, reviewQuarantine } from './replicaThunks';
import { selectSyncPhase } from './syncPhaseSlice';
import { selectIsSyncEnabled, selectWaitingCount } from './syncSelectors';

export const EDIT_DEBOUNCE_MS = 1000;

/** Resolves whether a sync that started after this call succeeded. Never rejects. */
export function runSync() {
  return (dispatch, getState, { syncRunner }) => syncRunner.requestSync();
}

/** Like `runSync`, but makes no request when there is nothing to push. */
export function syncWaitingChanges() {
  return async (dispatch, getState) => {
    if (selectIsSyncEnabled(getState()) && selectWaitingCount(getState()) > 0) {
      await dispatch(runSync());
    }
  };
}

/** The user's Retry, which also sends the rejected records again. */
export function retrySync() {
  return dispatch => {
    dispatch(requeueRejectedRecords());
    return dispatch(runSync());
  };
}

// The app or the server may have been updated since the previous process.
const launchListener = {
  actionCreator: readSucceeded,
  effect(action, { dispatch, getState }) {
    dispatch(reviewQuarantine());
    if (selectIsSyncEnabled(getState())) {
      dispatch(requeueRejectedRecords());
    }
  },
};

const editListener = {
  predicate: (action, state) =>
    recordsWritten.match(action) && selectIsSyncEnabled(state),
  async effect(action, { cancelActiveListeners, delay, dispatch }) {
    cancelActiveListeners();
    await delay(EDIT_DEBOUNCE_MS);
    await dispatch(syncWaitingChanges());
  },
};

/** Subscribes sync to edits, connectivity and the app's departure. */
export function startSync() {
  return (dispatch, getState, { device, network, syncRunner }) => {
    dispatch(addListener(launchListener));
    dispatch(addListener(editListener));

    network.onConnectionChange(async isConnected => {
      // netinfo also reports changes of detail, such as the signal strength.
      if (!isConnected || selectSyncPhase(getState()) !== 'idle') {
        await dispatch(runSync());
      }
    });

    device.onForegroundChange(async isInForeground => {
      if (!isInForeground) {
        syncRunner.stopLiveUpdates();
        // The system suspends the debounce timer in the background.
        await dispatch(syncWaitingChanges());
      }
    });
  };
}
