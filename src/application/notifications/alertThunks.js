import { alertStatusChanged, selectAlertStatus } from './alertStatusSlice';

function shouldRequestPermission(alertStatus) {
  const { permission, alertCount, hasRequestedPermission } = alertStatus;
  return (
    permission === 'undetermined' && alertCount > 0 && !hasRequestedPermission
  );
}

/** Never rejects: a failure shows in the alert status until a refill succeeds. */
export function refillAlerts() {
  return async (dispatch, getState, { alertScheduler, device, notifier }) => {
    const [refill, status] = await Promise.allSettled([
      alertScheduler.refill(),
      notifier.getStatus(),
    ]);
    const outcome = refill.value ?? { hasSchedulingFailed: true };
    dispatch(alertStatusChanged({ ...outcome, ...status.value }));

    const alertStatus = selectAlertStatus(getState());
    if (shouldRequestPermission(alertStatus) && device.isInForeground()) {
      // Not awaited: saving must not wait for the user's answer.
      dispatch(requestNotificationPermission());
    }
  };
}

export function requestNotificationPermission() {
  return async (dispatch, getState, { notifier }) => {
    dispatch(alertStatusChanged({ hasRequestedPermission: true }));
    await notifier.requestPermission();
    await dispatch(refillAlerts());
  };
}
