import { formatInstant } from '../records/records';
import { createRecordFilter } from '../records/recordTable';
import { getEffectiveZone } from '../reminders/reminderSchedule';
import { convertWallTimeToUtc } from '../time/zones';
import { createOccurrenceId } from './occurrenceId';

/** The `updatedAt` of a generated occurrence, older than any user action. */
export const GENERATED_UPDATED_AT = formatInstant(0);

/** The fields of an occurrence that is not due and that no action affects. */
export const UPCOMING_FIELDS = Object.freeze({
  status: 'upcoming',
  snoozedUntil: null,
  resolvedAt: null,
  deleted: false,
});

export function createOccurrenceRecord(reminder, wallDate, deviceZone) {
  const { wallTime } = reminder;
  const tz = getEffectiveZone(reminder, deviceZone);
  return {
    id: createOccurrenceId(reminder, wallDate),
    reminderId: reminder.id,
    titleSnapshot: reminder.title,
    dueUtc: formatInstant(convertWallTimeToUtc(wallDate, wallTime, tz)),
    tz,
    wallDate,
    wallTime,
    floating: reminder.floating,
    ...UPCOMING_FIELDS,
    updatedAt: GENERATED_UPDATED_AT,
  };
}

/** Includes the tombstones of occurrences that never came due. */
export const listUpcomingRecords = createRecordFilter(
  record => record.status === 'upcoming',
);

export const listPendingRecords = createRecordFilter(
  record => !record.deleted && record.status === 'pending',
);

export const listSnoozedRecords = createRecordFilter(
  record => !record.deleted && record.snoozedUntil !== null,
);
