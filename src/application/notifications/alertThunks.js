import { alertStatusChanged, selectAlertStatus } from './alertStatusSlice';

function shouldRequestPermission(alertStatus) {
  const { permission, alertCount, hasRequestedPermission } = alertStatus;
  return (
    permission === 'undetermined' && alertCount > 0 && !hasRequestedPermission
  );
}

async function readSystemStatus({ backgroundRefresh, notifier }) {
  const [status, isBackgroundRefreshAvailable] = await Promise.all([
    notifier.getStatus(),
    backgroundRefresh.isAvailable(),
  ]);
  return { ...status, isBackgroundRefreshAvailable };
}

/** Never rejects: a failure shows in the alert status until a refill succeeds. */
export function refillAlerts() {
  return async (dispatch, getState, services) => {
    const { alertScheduler, device } = services;
    const [refill, status] = await Promise.allSettled([
      alertScheduler.refill(),
      readSystemStatus(services),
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
