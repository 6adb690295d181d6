import { canAlert, listOccurrenceAlerts } from '../alerts/alerts';
import {
  describeDueDate,
  findOccurrence,
  getTarget,
} from '../occurrences/occurrences';
import { isLive } from '../records/records';
import { getRecord } from '../records/recordTable';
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

/**
 * The due alerts of the last hour that this device never scheduled, because it
 * learned of their occurrences only from the pull between `previousRecords` and
 * the reconciled `records`.
 */
export function listLateAlerts(previousRecords, records, context) {
  return listActiveReminders(records.reminders)
    .filter(
      reminder =>
        reminder !== getRecord(previousRecords.reminders, reminder.id),
    )
    .flatMap(reminder =>
      listRecentUnresolvedOccurrences(records, reminder, context),
    )
    .filter(
      occurrence =>
        !findOccurrence(previousRecords, getTarget(occurrence), context),
    )
    .flatMap(listOccurrenceAlerts)
    .filter(alert => alert.kind === 'due');
}
