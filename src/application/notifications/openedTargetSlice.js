import { createSlice } from '@reduxjs/toolkit';

/** The target of a tapped notification, until navigation has shown it. */
export const openedTargetSlice = createSlice({
  name: 'openedTarget',
  initialState: null,
  reducers: {
    targetOpened: (state, { payload: target }) => target,
    targetShown: () => null,
  },
});

export const { targetOpened, targetShown } = openedTargetSlice.actions;
export const selectOpenedTarget = openedTargetSlice.selectSlice;
