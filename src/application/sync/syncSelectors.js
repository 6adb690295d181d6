import { createSelector } from '@reduxjs/toolkit';

import {
  countWaitingChanges,
  listRejectedRecords,
} from '../../domain/sync/outbox';
import { hasLiveRecords } from '../../domain/sync/replica';
import { selectRecords } from '../selectors';
import { selectSettings } from '../settingsSlice';
import { selectSyncPhase } from './syncPhaseSlice';
import { selectSync } from './syncSlice';

function selectOutbox(state) {
  return state.outbox;
}

function selectQuarantine(state) {
  return state.quarantine;
}

export const selectReplica = createSelector(
  [selectRecords, selectOutbox, selectQuarantine],
  (records, outbox, quarantine) => ({ records, outbox, quarantine }),
);

export function selectIsSyncEnabled(state) {
  return selectSettings(state).syncEnabled;
}

/** Whether this device has synced with an account that is not known as deleted. */
export function selectHasAccount(state) {
  return selectSync(state).position.accountId !== null;
}

/** Whether sync is on and the keychain holds the linked key. */
export function selectIsAccountUsable(state) {
  return selectIsSyncEnabled(state) && !selectKeyProblem(state);
}

export function selectIsKeyUnsaved(state) {
  const { keyFingerprint, unsavedKeyFingerprint } = selectSync(state);
  return (
    selectIsAccountUsable(state) && keyFingerprint === unsavedKeyFingerprint
  );
}

export const selectWaitingCount = createSelector(
  [selectOutbox],
  countWaitingChanges,
);

export const selectRejectedRecords = createSelector(
  [selectReplica],
  listRejectedRecords,
);

export const selectIsAppUpdateNeeded = createSelector(
  [selectQuarantine],
  hasLiveRecords,
);

/**
 * @returns {'off' | 'synced' | 'rejected' | Exclude<import('./syncPhaseSlice').SyncPhase, 'idle'>}
 */
export function selectSyncStatus(state) {
  if (!selectIsSyncEnabled(state)) {
    return 'off';
  }
  const phase = selectSyncPhase(state);
  if (phase !== 'idle') {
    return phase;
  }
  if (selectSettings(state).lastSyncAt === null) {
    return 'syncing';
  }
  return selectRejectedRecords(state).length > 0 ? 'rejected' : 'synced';
}

/** @returns {'keyMissing' | 'keyChanged' | null} */
export function selectKeyProblem(state) {
  const phase = selectSyncPhase(state);
  return phase === 'keyMissing' || phase === 'keyChanged' ? phase : null;
}
