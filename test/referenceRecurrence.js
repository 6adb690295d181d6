// An implementation of `listDueTimes` on rrule and moment-timezone. It shares no
// code with the app's, so tests and benchmarks compare the two.
import moment from 'moment-timezone';
import { RRule } from 'rrule';

const MAX_OFFSET_MS = 24 * 60 * 60 * 1000;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** Returns a schedule's RFC 5545 rule, without its start and end. */
export function formatRrule({ wallDate, recurrence }) {
  const { freq, interval, weekdays, monthDay, lastDayOfMonth } = recurrence;
  const parts = [`FREQ=${freq.toUpperCase()}`, `INTERVAL=${interval}`];
  if (freq === 'weekly') {
    const codes = weekdays.map(weekday => WEEKDAY_CODES[weekday - 1]);
    parts.push('WKST=MO', `BYDAY=${codes.join(',')}`);
  } else if (freq === 'monthly') {
    parts.push(`BYMONTHDAY=${lastDayOfMonth ? -1 : monthDay}`);
  } else if (freq === 'yearly' && wallDate.endsWith('-02-29')) {
    parts.push('BYMONTH=2', 'BYMONTHDAY=-1');
  }
  return parts.join(';');
}

/** rrule expands wall times as if in UTC, and moment-timezone converts them. */
export function listReferenceDueTimes(schedule, { afterMs, limit }) {
  const { tz, wallDate, wallTime, recurrence } = schedule;
  const rule = new RRule({
    ...RRule.parseString(formatRrule(schedule)),
    dtstart: new Date(`${wallDate}T${wallTime}Z`),
    until: recurrence.endDate && new Date(`${recurrence.endDate}T23:59Z`),
  });
  const dueTimes = [];
  rule.all(wallDateTime => {
    if (wallDateTime.getTime() > afterMs - MAX_OFFSET_MS) {
      const dueMs = moment.tz(moment.utc(wallDateTime).toArray(), tz).valueOf();
      if (dueMs > afterMs) {
        dueTimes.push(dueMs);
      }
    }
    return dueTimes.length < limit;
  });
  return dueTimes;
}
