import { createSlice } from '@reduxjs/toolkit';

/** The outcome of the latest refill. A null field is unknown or inapplicable. */
export const alertStatusSlice = createSlice({
  name: 'alertStatus',
  initialState: {
    /** @type {'granted' | 'denied' | 'undetermined' | null} */
    permission: null,
    isSoundEnabled: null,
    isChannelBlocked: null,
    areExactAlarmsAllowed: null,
    isBatteryRestricted: null,
    isBackgroundRefreshAvailable: null,
    hasRequestedPermission: false,
    hasSchedulingFailed: false,
    alertCount: 0,
    lastAlertMs: null,
    hasMoreAlerts: false,
  },
  reducers: {
    alertStatusChanged(state, { payload: fields }) {
      Object.assign(state, fields);
    },
  },
});

export const { alertStatusChanged } = alertStatusSlice.actions;
export const selectAlertStatus = alertStatusSlice.selectSlice;
