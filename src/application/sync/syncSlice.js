import { createSlice } from '@reduxjs/toolkit';

/** Where the next pull starts. A cursor is valid for one account and epoch. */
export const START_POSITION = {
  accountId: null,
  syncEpoch: null,
  cursor: null,
};

const initialState = {
  /** The key whose account the user agreed to sync with. */
  keyFingerprint: null,
  revokedKeyFingerprint: null,
  /** A generated key that the user has not yet confirmed saving. */
  unsavedKeyFingerprint: null,
  isDeletionNoticeVisible: false,
  position: START_POSITION,
  /** The activation or the last complete sync; see `planPullMerge`. */
  historyUntil: null,
  nextBackupCheckMs: 0,
};

/** The stored link between this device and its account. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    keyGenerated(state, { payload: keyFingerprint }) {
      state.unsavedKeyFingerprint = keyFingerprint;
    },
    keySaved(state) {
      state.unsavedKeyFingerprint = null;
    },
    keyActivated(state, { payload: { keyFingerprint, activatedAt } }) {
      state.keyFingerprint = keyFingerprint;
      state.historyUntil = activatedAt;
      state.isDeletionNoticeVisible = false;
      state.nextBackupCheckMs = 0;
    },
    keyRevoked: state => ({
      ...initialState,
      revokedKeyFingerprint: state.keyFingerprint,
      isDeletionNoticeVisible: true,
    }),
    deletionNoticeDismissed(state) {
      state.isDeletionNoticeVisible = false;
    },
    positionAdvanced(state, { payload: position }) {
      state.position = position;
    },
    historyPushed(state, { payload: historyUntil }) {
      state.historyUntil = historyUntil;
    },
    backupCheckScheduled(state, { payload: nextBackupCheckMs }) {
      state.nextBackupCheckMs = nextBackupCheckMs;
    },
  },
});

export const {
  backupCheckScheduled,
  deletionNoticeDismissed,
  historyPushed,
  keyActivated,
  keyGenerated,
  keyRevoked,
  keySaved,
  positionAdvanced,
} = syncSlice.actions;
export const selectSync = syncSlice.selectSlice;
