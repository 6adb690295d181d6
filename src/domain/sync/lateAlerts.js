import { canAlert, createDueAlert } from '../alerts/alerts';
import {
  describeDueDate,
  findOccurrence,
  getTarget,
  isResolved,
} from '../occurrences/occurrences';
import { isLive } from '../records/records';
import { listDueDates } from '../recurrence';
import {
  getSchedule,
  listActiveReminders,
} from '../reminders/reminderSchedule';
import { HOUR_MS } from '../time/calendar';

const MAX_LATENESS_MS = HOUR_MS;

function listRecentUnresolvedOccurrences(records, reminder, context) {
  const { nowMs, deviceZone } = context;
  return listDueDates(getSchedule(reminder, deviceZone), {
    afterMs: nowMs - MAX_LATENESS_MS,
    untilMs: nowMs,
  })
    .map(dueDate => describeDueDate(records, reminder, dueDate, context))
    .filter(occurrence => isLive(occurrence.record) && canAlert(occurrence));
}

/** Whether `records` had a due alert for `target` until its due time. */
function hadDueAlert(records, target, context) {
  const occurrence = findOccurrence(records, target, context);
  if (!occurrence) {
    return false;
  }
  return (
    !isResolved(occurrence) ||
    Date.parse(occurrence.record.resolvedAt) >= occurrence.dueMs
  );
}

/**
 * The due alerts of the last hour that this device never scheduled, because the
 * pull between `previousRecords` and the reconciled `records` added or restored
 * their occurrences.
 */
export function listLateAlerts(previousRecords, records, context) {
  return listActiveReminders(records.reminders)
    .flatMap(reminder =>
      listRecentUnresolvedOccurrences(records, reminder, context),
    )
    .filter(
      occurrence =>
        !hadDueAlert(previousRecords, getTarget(occurrence), context),
    )
    .map(createDueAlert);
}
