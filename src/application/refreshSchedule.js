import { refillAlerts } from './notifications/alertThunks';
import { reconcileRecords } from './reconcileRecords';

/**
 * Reconciles the records, stores them and refills the alerts. While the storage
 * is unreadable it does nothing, so scheduled alerts keep ringing.
 *
 * Resolves whether the stored state is loaded.
 */
export function refreshSchedule() {
  return async (dispatch, getState, { persistence }) => {
    if (!(await persistence.load())) {
      return false;
    }
    await dispatch(reconcileRecords());
    await Promise.all([persistence.flush(), dispatch(refillAlerts())]);
    return true;
  };
}
