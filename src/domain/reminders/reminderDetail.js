import { getNominalDueDate, groupPendingOccurrences } from '../agenda/agenda';
import {
  findLiveOccurrence,
  findNextOccurrence,
  getLiveReminder,
  isResolved,
  listNextOccurrences,
} from '../occurrences/occurrences';
import { getLivePlace } from '../places/placeChanges';
import { listOffsetChanges } from './reminderOffsetChange';
import { getEffectiveZone } from './reminderSchedule';

const NEXT_OCCURRENCE_COUNT = 5;

function getNominalTime(reminder, context) {
  return {
    dueMs: getNominalDueDate(reminder, context).dueMs,
    tz: getEffectiveZone(reminder, context.deviceZone),
    floating: reminder.floating,
  };
}

/**
 * What Detail shows and allows, or null when the reminder is deleted.
 *
 * `occurrence` is the one that actions apply to. It is the `target`, or null if
 * that no longer exists. For a `target` with only a reminder id, it is the
 * latest pending occurrence, else the next one.
 */
export function describeReminder(records, pendingOccurrences, target, context) {
  const reminder = getLiveReminder(records, target.reminderId);
  if (!reminder) {
    return null;
  }
  const next = findNextOccurrence(records, reminder, context);
  const latestPending =
    groupPendingOccurrences(pendingOccurrences)[reminder.id]?.[0];
  const occurrence = target.occurrenceId
    ? findLiveOccurrence(records, target, context)
    : (latestPending ?? next);
  const nextOccurrences = listNextOccurrences(
    records,
    reminder,
    NEXT_OCCURRENCE_COUNT,
    context,
  );
  const dueTimes = nextOccurrences.map(({ dueMs }) => dueMs);

  return {
    reminder,
    place: getLivePlace(records, reminder.placeId),
    occurrence,
    displayedTime: occurrence ?? getNominalTime(reminder, context),
    nextOccurrences,
    offsetChanges: listOffsetChanges(reminder, dueTimes, context.deviceZone),
    skippableOccurrence: reminder.recurrence ? next : null,
    hasEnded:
      !reminder.paused && !latestPending && nextOccurrences.length === 0,
    canSnooze:
      occurrence !== null &&
      occurrence.dueMs <= context.nowMs &&
      !isResolved(occurrence),
    canPause: reminder.recurrence !== null && nextOccurrences.length > 0,
  };
}
