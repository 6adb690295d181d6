import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {'idle' | 'syncing' | 'offline' | 'failed' | 'throttled' | 'keyMissing' | 'keyChanged'} SyncPhase
 */

/** The state of the running sync, or the outcome of the latest one. */
export const syncPhaseSlice = createSlice({
  name: 'syncPhase',
  initialState: 'idle',
  reducers: {
    syncPhaseChanged: (state, { payload: phase }) => phase,
  },
});

export const { syncPhaseChanged } = syncPhaseSlice.actions;
export const selectSyncPhase = syncPhaseSlice.selectSlice;
