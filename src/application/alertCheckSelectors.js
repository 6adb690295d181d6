import { createSelector } from '@reduxjs/toolkit';

import { listAlertChecks, summarizeAlertChecks } from '../domain/alertCheck';
import { convertUtcToWallDate } from '../domain/zones';
import { selectAlertStatus } from './notifications/alertStatusSlice';
import { selectTimeContext } from './selectors';

export const selectAlertChecks = createSelector(
  [selectAlertStatus],
  listAlertChecks,
);

export const selectAlertCheckSummary = createSelector(
  [selectAlertChecks],
  summarizeAlertChecks,
);

/** The local date of the last scheduled alert, or null without alerts. */
export function selectLastAlertDate(state) {
  const { lastAlertMs } = selectAlertStatus(state);
  const { deviceZone } = selectTimeContext(state);
  return lastAlertMs === null
    ? null
    : convertUtcToWallDate(lastAlertMs, deviceZone);
}
