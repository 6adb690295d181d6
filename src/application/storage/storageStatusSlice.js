import { createSlice } from '@reduxjs/toolkit';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: {
    /** @type {'loading' | 'ready' | 'failed'} */
    readStatus: 'loading',
    hasWriteFailed: false,
  },
  reducers: {
    readSucceeded(state) {
      state.readStatus = 'ready';
    },
    readFailed(state) {
      state.readStatus = 'failed';
    },
    writeAttempted(state, { payload: hasFailed }) {
      state.hasWriteFailed = hasFailed;
    },
  },
  selectors: {
    selectReadStatus: state => state.readStatus,
    selectHasWriteFailed: state => state.hasWriteFailed,
  },
});

export const { readFailed, readSucceeded, writeAttempted } =
  storageStatusSlice.actions;
export const { selectHasWriteFailed, selectReadStatus } =
  storageStatusSlice.selectors;
