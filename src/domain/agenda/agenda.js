/** The rows of the Schedule's views. */
import { memoize } from '../memoize';
import { createOccurrenceId } from '../occurrences/occurrenceId';
import {
  describeDueDate,
  findNextOccurrence,
  getLocalDate,
  getTarget,
  isResolved,
} from '../occurrences/occurrences';
import { createRecordFilter } from '../records/recordTable';
import {
  findNextOrStartDueDate,
  findNextDueDate,
  listDueDates,
} from '../recurrence';
import {
  getEffectiveZone,
  getSchedule,
  listActiveReminders,
} from '../reminders/reminderSchedule';
import { addDays } from '../time/calendar';
import { convertUtcToWallDate, convertWallTimeToUtc } from '../time/zones';
import { isInRange } from './calendarPage';

/**
 * An entry has no occurrence id, because deriving one for every date of a month
 * is too slow without a JIT.
 *
 * @typedef {object} AgendaEntry
 * @property {'pending' | 'upcoming' | 'paused'} status
 * @property {object} reminder
 * @property {string} wallDate
 * @property {number} dueMs
 * @property {string} tz
 * @property {boolean} floating
 * @property {import('../occurrences/occurrences').Occurrence[]} [pendingOccurrences] Those
 *   that a pending entry stands for, latest first.
 */

/**
 * @typedef {object} AgendaSection
 * @property {string} [date] The local date of its entries.
 * @property {'pending' | 'paused'} [status] Their status, where it has no date.
 * @property {AgendaEntry[]} entries Ascending by due time.
 */

const listPausedReminders = createRecordFilter(
  reminder => reminder.paused && !reminder.deleted,
);

const getRecordFilterFrom = memoize(fromDate =>
  createRecordFilter(record => record.wallDate >= fromDate),
);

/**
 * Returns `hasRecord(reminderId, wallDate)` for future due dates. One without a
 * stored record is upcoming, and needs no occurrence id to tell.
 */
function createRecordPredicate(records, { nowMs }) {
  // No zone's date is more than a day behind that of UTC.
  const fromDate = addDays(convertUtcToWallDate(nowMs, 'UTC'), -1);
  const recordsByReminderId = groupBy(
    getRecordFilterFrom(fromDate)(records.occurrences),
    record => record.reminderId,
  );
  return (reminderId, wallDate) =>
    recordsByReminderId[reminderId]?.some(
      record => record.wallDate === wallDate,
    );
}

function createEntry(status, reminder, { wallDate, dueMs }, deviceZone) {
  const tz = getEffectiveZone(reminder, deviceZone);
  return { status, reminder, wallDate, dueMs, tz, floating: reminder.floating };
}

function createPendingEntry(pendingOccurrences) {
  const { status, reminder, wallDate, dueMs, tz, floating } =
    pendingOccurrences[0];
  return {
    status,
    reminder,
    wallDate,
    dueMs,
    tz,
    floating,
    pendingOccurrences,
  };
}

function sortByDueTime(items) {
  return [...items].sort((item, other) => item.dueMs - other.dueMs);
}

function groupBy(items, getKey) {
  const groups = {};
  for (const item of items) {
    (groups[getKey(item)] ??= []).push(item);
  }
  return groups;
}

function groupByLocalDate(entries, deviceZone) {
  const entriesByDate = groupBy(entries, entry =>
    getLocalDate(entry, deviceZone),
  );
  return Object.keys(entriesByDate)
    .sort()
    .map(date => ({ date, entries: sortByDueTime(entriesByDate[date]) }));
}

/** By reminder id, its `pendingOccurrences`, latest first. */
export function groupPendingOccurrences(pendingOccurrences) {
  return groupBy(
    sortByDueTime(pendingOccurrences).reverse(),
    occurrence => occurrence.reminderId,
  );
}

/** The next due date of a paused `reminder`, or the start of an ended one. */
export function getNominalDueDate(reminder, { nowMs, deviceZone }) {
  return findNextOrStartDueDate(getSchedule(reminder, deviceZone), nowMs);
}

function listNextEntries(records, context) {
  const { nowMs, deviceZone } = context;
  const hasRecord = createRecordPredicate(records, context);
  return listActiveReminders(records.reminders).flatMap(reminder => {
    let next = findNextDueDate(getSchedule(reminder, deviceZone), nowMs);
    if (next && hasRecord(reminder.id, next.wallDate)) {
      next = findNextOccurrence(records, reminder, context);
    }
    return next ? createEntry('upcoming', reminder, next, deviceZone) : [];
  });
}

/**
 * One pending entry per reminder, then each reminder's next occurrence by local
 * date, then the paused reminders.
 *
 * @returns {AgendaSection[]}
 */
export function buildOverviewAgenda(records, pendingOccurrences, context) {
  const { deviceZone } = context;
  const pendingEntries = Object.values(
    groupPendingOccurrences(pendingOccurrences),
  ).map(createPendingEntry);
  const pausedEntries = listPausedReminders(records.reminders).map(reminder =>
    createEntry(
      'paused',
      reminder,
      getNominalDueDate(reminder, context),
      deviceZone,
    ),
  );
  return [
    { status: 'pending', entries: sortByDueTime(pendingEntries) },
    ...groupByLocalDate(listNextEntries(records, context), deviceZone),
    { status: 'paused', entries: sortByDueTime(pausedEntries) },
  ].filter(section => section.entries.length > 0);
}

function listUpcomingEntries(records, timeRange, context) {
  const { nowMs, deviceZone } = context;
  const hasRecord = createRecordPredicate(records, context);

  function isUpcoming(reminder, dueDate) {
    if (!hasRecord(reminder.id, dueDate.wallDate)) {
      return true;
    }
    const occurrence = describeDueDate(records, reminder, dueDate, context);
    return occurrence.dueMs > nowMs && !isResolved(occurrence);
  }

  return listActiveReminders(records.reminders).flatMap(reminder =>
    listDueDates(getSchedule(reminder, deviceZone), timeRange)
      .filter(dueDate => isUpcoming(reminder, dueDate))
      .map(dueDate => createEntry('upcoming', reminder, dueDate, deviceZone)),
  );
}

/**
 * Every pending and upcoming occurrence on the local dates from `fromDate`
 * through `toDate`.
 *
 * @returns {AgendaSection[]}
 */
export function buildRangeAgenda(records, pendingOccurrences, range, context) {
  const { fromDate, toDate } = range;
  const { nowMs, deviceZone } = context;
  const startMs = convertWallTimeToUtc(fromDate, '00:00', deviceZone);
  const endMs = convertWallTimeToUtc(addDays(toDate, 1), '00:00', deviceZone);
  const pendingEntries = pendingOccurrences
    .filter(occurrence =>
      isInRange(getLocalDate(occurrence, deviceZone), range),
    )
    .map(occurrence => createPendingEntry([occurrence]));
  const upcomingEntries = listUpcomingEntries(
    records,
    { afterMs: Math.max(nowMs, startMs - 1), untilMs: endMs - 1 },
    context,
  );
  return groupByLocalDate([...pendingEntries, ...upcomingEntries], deviceZone);
}

export function findFirstUpcomingEntry(sections) {
  return sections
    .flatMap(section => section.entries)
    .find(entry => entry.status === 'upcoming');
}

/** The Target of `entry`, or only the reminder id when it is paused. */
export function getEntryTarget({
  status,
  reminder,
  wallDate,
  pendingOccurrences,
}) {
  const reminderId = reminder.id;
  if (status === 'paused') {
    return { reminderId };
  }
  const id =
    pendingOccurrences?.[0].id ?? createOccurrenceId(reminder, wallDate);
  return getTarget({ id, reminderId, wallDate });
}
