import { listUndeliveredReminderIds } from '../domain/alerts/notificationRules';
import {
  findFloatingDueUpdates,
  reconcile,
} from '../domain/occurrences/reconciliation';
import { applyChanges } from '../domain/records/records';
import { removeRecords } from '../domain/records/recordTable';
import { readDevice, readDeviceZone } from './device/deviceReading';
import { deviceRead } from './device/deviceSlice';
import {
  deviceZoneChanged,
  floatingOccurrencesCameDue,
  selectTravel,
} from './device/travelSlice';
import { recordsStored, recordsWritten } from './recordsReducer';
import { readTimeContext, selectRecords } from './selectors';

function applyReconciliation(records) {
  return (dispatch, getState, { clock }) => {
    const context = readTimeContext(getState(), clock);
    const { occurrences, updatedReminders } = reconcile(records, context);
    if (occurrences.length > 0) {
      dispatch(recordsWritten({ occurrences }));
    }
    if (updatedReminders.length > 0) {
      dispatch(recordsStored({ reminders: updatedReminders }));
    }
    const reconciledRecords = applyChanges(records, { occurrences });
    const dueUpdates = findFloatingDueUpdates(reconciledRecords, context);
    dispatch(floatingOccurrencesCameDue(dueUpdates));
  };
}

/**
 * A floating reminder may have rung in the previous zone while the app was not
 * running. Reconciling in that zone first keeps it from ringing again. One whose
 * trigger is undelivered has not rung, and is left to the new zone.
 */
function changeDeviceZone(deviceZone) {
  return async (dispatch, getState, { clock, notifier }) => {
    // Without the trigger list, ringing twice is safer than not ringing.
    const triggers = await notifier.listScheduled().catch(() => null);
    if (selectTravel(getState()).deviceZone === deviceZone) {
      return; // A concurrent call applied the change.
    }
    if (triggers) {
      const records = selectRecords(getState());
      const undeliveredIds = listUndeliveredReminderIds(
        records,
        triggers,
        clock.getNowMs(),
      );
      const reminders = removeRecords(records.reminders, undeliveredIds);
      dispatch(applyReconciliation({ ...records, reminders }));
    }
    dispatch(deviceZoneChanged(deviceZone));
  };
}

/** Re-reads the clock and the device zone, and brings the records up to them. */
export function reconcileRecords() {
  return async (dispatch, getState, services) => {
    const deviceZone = readDeviceZone(services);
    if (deviceZone !== selectTravel(getState()).deviceZone) {
      await dispatch(changeDeviceZone(deviceZone));
    }
    dispatch(applyReconciliation(selectRecords(getState())));
    dispatch(deviceRead(readDevice(services)));
  };
}
