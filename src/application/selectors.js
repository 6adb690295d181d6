import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  getLiveReminder,
  listPendingOccurrences,
} from '../domain/occurrences/occurrences';
import { listLiveRecords } from '../domain/records/records';
import { convertUtcToWallDate } from '../domain/time/zones';
import { createFormatters } from '../i18n/formatters';
import { selectDevice } from './device/deviceSlice';
import { selectTravel } from './device/travelSlice';
import { selectSettings } from './settingsSlice';

export function selectRecords(state) {
  return state.records;
}

/** The reminder with `reminderId`, or undefined when deleted or absent. */
export function selectReminder(state, reminderId) {
  return getLiveReminder(selectRecords(state), reminderId);
}

export const selectReminders = createSelector(
  [state => selectRecords(state).reminders],
  listLiveRecords,
);

/** The domain's TimeContext for rendering. Its `nowMs` advances once a minute. */
export const selectTimeContext = createSelector(
  [
    state => selectDevice(state).minuteStartMs,
    state => selectTravel(state).deviceZone,
    state => selectTravel(state).lastFloatingDue,
  ],
  (nowMs, deviceZone, lastFloatingDue) => ({
    nowMs,
    deviceZone,
    lastFloatingDue,
  }),
  // The default cache would retain the context of every past minute.
  { memoize: lruMemoize },
);

/** The domain's TimeContext for thunks, with the exact time of `clock`. */
export function readTimeContext(state, clock) {
  return { ...selectTimeContext(state), nowMs: clock.getNowMs() };
}

export function selectToday(state) {
  const { nowMs, deviceZone } = selectTimeContext(state);
  return convertUtcToWallDate(nowMs, deviceZone);
}

export const selectPendingOccurrences = createSelector(
  [selectRecords, selectTimeContext],
  listPendingOccurrences,
);

export function selectBadgeCount(state) {
  return selectPendingOccurrences(state).length;
}

export const selectFormatters = createSelector(
  [
    state => selectSettings(state).language,
    state => selectDevice(state).uses24HourClock,
  ],
  (language, uses24HourClock) =>
    createFormatters({ language, uses24HourClock }),
);
