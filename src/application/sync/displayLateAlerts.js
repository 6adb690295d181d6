import { listLateAlerts } from '../../domain/sync/lateAlerts';
import { alertStatusChanged } from '../notifications/alertStatusSlice';
import { selectNotificationBuilder } from '../notifications/notificationContent';
import { readTimeContext, selectRecords } from '../selectors';

/** Never rejects: a failure of the notifier shows in the alert status. */
export function displayLateAlerts(previousRecords) {
  return async (dispatch, getState, { clock, notifier }) => {
    const state = getState();
    const context = readTimeContext(state, clock);
    const alerts = listLateAlerts(
      previousRecords,
      selectRecords(state),
      context,
    );
    if (alerts.length === 0) {
      return;
    }
    const failedIds = await notifier
      .schedule(alerts.map(selectNotificationBuilder(state)))
      .catch(() => alerts.map(alert => alert.id));
    if (failedIds.length > 0) {
      dispatch(alertStatusChanged({ hasSchedulingFailed: true }));
    }
  };
}
