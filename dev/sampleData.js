import { refreshSchedule } from '../src/application/refreshSchedule';
import { commitUserAction } from '../src/application/userAction';
import { formatInstant, mapRecordKinds } from '../src/domain/records/records';
import {
  addDays,
  getMonthEnd,
  getWeekday,
  HOUR_MS,
} from '../src/domain/time/calendar';
import { convertUtcToWallTime } from '../src/domain/time/zones';
import {
  buildId,
  buildOccurrence,
  buildPlace,
  buildRecurrence,
  buildReminder,
} from '../test/builders';

const COWORKING_SPACE = buildPlace({
  name: 'Coworking space',
  address: 'Alexanderplatz, Berlin',
  lat: 52.5219,
  lon: 13.4132,
  tz: 'Europe/Berlin',
});

function buildWeeklySchedule(...wallDates) {
  const weekdays = wallDates.map(getWeekday);
  return {
    wallDate: wallDates[0],
    recurrence: buildRecurrence({ freq: 'weekly', weekdays }),
  };
}

/** A sample's `history` has the statuses of consecutive days from its `wallDate`. */
function listSamples({ nowMs, deviceZone }) {
  const today = convertUtcToWallTime(nowMs, deviceZone).date;
  const yesterday = addDays(today, -1);
  const tomorrow = addDays(today, 1);
  const lastHourInTokyo = convertUtcToWallTime(
    nowMs - (nowMs % HOUR_MS),
    'Asia/Tokyo',
  );
  return [
    {
      title: 'Send the invoice',
      tz: 'Asia/Tokyo',
      wallDate: lastHourInTokyo.date,
      wallTime: lastHourInTokyo.time,
    },
    {
      title: 'Design review',
      notes: 'Bring the onboarding sketches and the latest usability findings.',
      tz: 'America/New_York',
      wallTime: '11:00',
      earlyOffsetsMin: [10, 60],
      placeId: COWORKING_SPACE.id,
      ...buildWeeklySchedule(today),
    },
    {
      title: 'Call home',
      tz: 'Australia/Sydney',
      wallTime: '07:30',
      ...buildWeeklySchedule(tomorrow),
    },
    {
      title: 'Client kickoff',
      tz: 'Asia/Tokyo',
      wallDate: tomorrow,
      wallTime: '09:00',
    },
    {
      title: 'Vitamins',
      tz: deviceZone,
      floating: true,
      wallDate: addDays(today, -2),
      wallTime: '08:00',
      recurrence: buildRecurrence(),
      history: ['done', 'done', 'done'],
    },
    {
      title: 'Team stand-up',
      tz: 'America/Los_Angeles',
      wallTime: '09:00',
      autoDismiss: true,
      ...buildWeeklySchedule(yesterday),
    },
    {
      title: 'Japanese lesson',
      tz: 'Asia/Tokyo',
      wallTime: '20:00',
      history: ['skipped'],
      ...buildWeeklySchedule(yesterday, addDays(today, 3)),
    },
    {
      title: 'Online check-in opens',
      tz: 'Europe/London',
      wallDate: addDays(today, -2),
      wallTime: '14:20',
      history: ['done'],
    },
    {
      title: 'Pay the rent',
      tz: 'Asia/Kolkata',
      wallDate: getMonthEnd(today),
      wallTime: '18:00',
      recurrence: buildRecurrence({ freq: 'monthly', lastDayOfMonth: true }),
    },
    {
      title: 'Book club',
      tz: 'Europe/Lisbon',
      wallTime: '19:00',
      paused: true,
      ...buildWeeklySchedule(addDays(today, 2)),
    },
  ];
}

function planSampleData(records, argument, context) {
  const changes = { reminders: [], occurrences: [], places: [COWORKING_SPACE] };
  const updatedAt = formatInstant(context.nowMs);
  listSamples(context).forEach(({ history = [], ...fields }, index) => {
    const reminder = buildReminder({
      id: buildId(index + 1),
      recurrence: null,
      createdAt: updatedAt,
      ...fields,
    });
    changes.reminders.push(reminder);
    history.forEach((status, dayIndex) => {
      const wallDate = addDays(reminder.wallDate, dayIndex);
      changes.occurrences.push(
        buildOccurrence(reminder, wallDate, { status, resolvedAt: updatedAt }),
      );
    });
  });
  return mapRecordKinds(kind =>
    changes[kind].map(record => ({ ...record, updatedAt })),
  );
}

/** Writes reminders and history around the current time. Their ids are fixed. */
export function loadSampleData() {
  return async dispatch => {
    if (await dispatch(refreshSchedule())) {
      await dispatch(commitUserAction(planSampleData));
    }
  };
}
