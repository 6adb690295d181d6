import { createSlice } from '@reduxjs/toolkit';

const MAX_RECENT_ZONE_COUNT = 8;

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    themeId: 'midnight',
    language: 'en',
    defaultOffsetsMin: [],
    snoozeMin: 10,
    navApp: 'system',
    syncEnabled: false,
    lastSyncAt: null,
    recentZones: [],
  },
  reducers: {
    settingsChanged(state, { payload: fields }) {
      Object.assign(state, fields);
    },
    zoneUsed(state, { payload: tz }) {
      const zones = new Set([tz, ...state.recentZones]);
      state.recentZones = [...zones].slice(0, MAX_RECENT_ZONE_COUNT);
    },
  },
});

export const { settingsChanged, zoneUsed } = settingsSlice.actions;
export const selectSettings = settingsSlice.selectSlice;
