import { createSelector } from '@reduxjs/toolkit';

import { listLiveRecords, RECORD_KINDS } from '../../domain/records';
import {
  countWaitingChanges,
  listRejectedRecords,
} from '../../domain/sync/outbox';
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

export function selectIsKeyUnsaved(state) {
  const { keyFingerprint, unsavedKeyFingerprint } = selectSync(state);
  return (
    selectIsSyncEnabled(state) &&
    !selectKeyProblem(state) &&
    keyFingerprint === unsavedKeyFingerprint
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
  quarantine =>
    RECORD_KINDS.some(kind => listLiveRecords(quarantine[kind]).length > 0),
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
