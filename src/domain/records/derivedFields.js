import { findNextOccurrence } from '../occurrences/occurrences';
import { formatInstant } from './records';
import { createRecordFilter } from './recordTable';

const listSkippedRecords = createRecordFilter(
  record => !record.deleted && record.status === 'skipped',
);

/**
 * Returns `reminders` with `nextDueUtc` and `skipCount`. Backup files and sync
 * records carry both fields; the app never reads them back.
 */
export function addDerivedFields(records, reminders, context) {
  const skipCounts = new Map();
  for (const { reminderId } of listSkippedRecords(records.occurrences)) {
    skipCounts.set(reminderId, (skipCounts.get(reminderId) ?? 0) + 1);
  }
  return reminders.map(reminder => {
    const next = findNextOccurrence(records, reminder, context);
    return {
      ...reminder,
      nextDueUtc: next && formatInstant(next.dueMs),
      skipCount: skipCounts.get(reminder.id) ?? 0,
    };
  });
}
