import { createSelector } from '@reduxjs/toolkit';

import {
  listAlertChecks,
  summarizeAlertChecks,
} from '../../domain/alerts/alertCheck';
import { convertUtcToWallDate } from '../../domain/time/zones';
import { selectTimeContext } from '../selectors';
import { selectAlertStatus } from './alertStatusSlice';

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
