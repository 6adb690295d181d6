import { createSelector } from '@reduxjs/toolkit';

import { buildOverviewAgenda, buildRangeAgenda } from '../domain/agenda/agenda';
import { describeReminder } from '../domain/reminders/reminderDetail';
import { selectAlertStatus } from './notifications/alertStatusSlice';
import {
  selectPendingOccurrences,
  selectRecords,
  selectReminders,
  selectTimeContext,
} from './selectors';

export function selectHasReminders(state) {
  return selectReminders(state).length > 0;
}

export const selectOverviewAgenda = createSelector(
  [selectRecords, selectPendingOccurrences, selectTimeContext],
  buildOverviewAgenda,
);

/** Takes a referentially stable `{ fromDate, toDate }`. */
export const selectRangeAgenda = createSelector(
  [
    selectRecords,
    selectPendingOccurrences,
    (state, range) => range,
    selectTimeContext,
  ],
  buildRangeAgenda,
);

/** Takes a referentially stable Target or `{ reminderId }`. */
export const selectReminderDetail = createSelector(
  [
    selectRecords,
    selectPendingOccurrences,
    (state, target) => target,
    selectTimeContext,
  ],
  describeReminder,
);

/** The most severe reason that alerts may not ring on time, or null. */
export function selectAlertProblem(state) {
  const status = selectAlertStatus(state);
  if (status.permission === 'denied') {
    return 'permissionDenied';
  }
  // Android lets the user close the prompt without answering it.
  if (status.permission === 'undetermined' && status.hasRequestedPermission) {
    return 'permissionUnanswered';
  }
  if (status.isChannelBlocked) {
    return 'channelBlocked';
  }
  if (status.hasSchedulingFailed) {
    return 'schedulingFailed';
  }
  return status.areExactAlarmsAllowed === false && status.alertCount > 0
    ? 'exactAlarmsDenied'
    : null;
}
