import { createSlice } from '@reduxjs/toolkit';

/** What this device remembers in order to handle a change of time zone. */
export const travelSlice = createSlice({
  name: 'travel',
  initialState: {
    deviceZone: 'UTC',
    isZoneNoticeVisible: false,
    lastFloatingDue: {},
  },
  reducers: {
    deviceZoneChanged(state, { payload: deviceZone }) {
      state.deviceZone = deviceZone;
      state.isZoneNoticeVisible = true;
    },
    zoneNoticeDismissed(state) {
      state.isZoneNoticeVisible = false;
    },
    floatingOccurrencesCameDue(state, { payload: dueByReminderId }) {
      Object.assign(state.lastFloatingDue, dueByReminderId);
    },
  },
});

export const {
  deviceZoneChanged,
  floatingOccurrencesCameDue,
  zoneNoticeDismissed,
} = travelSlice.actions;
export const selectTravel = travelSlice.selectSlice;
