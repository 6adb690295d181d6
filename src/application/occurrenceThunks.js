import {
  planDismissal,
  planDone,
  planOccurrenceDeletion,
  planRestore,
  planSkip,
  planSnooze,
} from '../domain/occurrences/occurrenceChanges';
import { commitUserAction } from './userAction';

export function markOccurrenceDone(target) {
  return commitUserAction(planDone, target);
}

export function dismissOccurrences(targets) {
  return commitUserAction(planDismissal, targets);
}

export function snoozeOccurrence(target, snoozeMin) {
  return commitUserAction(planSnooze, { target, snoozeMin });
}

export function skipOccurrence(target) {
  return commitUserAction(planSkip, target);
}

export function restoreOccurrence(target) {
  return commitUserAction(planRestore, target);
}

export function deleteOccurrences(targets) {
  return commitUserAction(planOccurrenceDeletion, targets);
}
