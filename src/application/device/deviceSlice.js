import { createSlice } from '@reduxjs/toolkit';

/** The latest reading of the clock and of the device's regional settings. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { minuteStartMs: 0, uses24HourClock: true, firstWeekday: 1 },
  reducers: {
    deviceRead(state, { payload: reading }) {
      Object.assign(state, reading);
    },
  },
});

export const { deviceRead } = deviceSlice.actions;
export const selectDevice = deviceSlice.selectSlice;
