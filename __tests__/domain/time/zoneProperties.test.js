// Compares conversion and recurrence with independent libraries in every zone.
import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import moment from 'moment-timezone';
import { listDueTimes } from '../../../src/domain/recurrence';
import { DAY_MS, MINUTE_MS, addDays } from '../../../src/domain/time/calendar';
import {
  getCatalogRange,
  listZoneIds,
} from '../../../src/domain/time/zoneCatalog';
import { BLOCK_MS } from '../../../src/domain/time/zoneOffsets';
import {
  convertUtcToWallTime,
  convertWallTimeToUtc,
} from '../../../src/domain/time/zones';
import { listReferenceDueTimes } from '../../../test/referenceRecurrence';

const { startMs, generatedAtMs, endMs } = getCatalogRange();

// moment-timezone is no reference for the future on a Node with newer tzdata.
const referenceEndMs =
  process.versions.tz > moment.tz.dataVersion ? generatedAtMs : endMs;

// Every offset has been a whole number of minutes since 1972.
const HISTORY_START_MS = Date.parse('1973-01-01');

function assertInEveryZone(createProperty, numRuns) {
  listZoneIds().forEach((tz, seed) => {
    fc.assert(createProperty(tz), { numRuns, seed });
  });
}

function listTransitions(tz) {
  const { untils, offsets } = moment.tz.zone(tz);
  return untils
    .slice(0, -1)
    .filter((_, index) => offsets[index] !== offsets[index + 1]);
}

function formatWallTime(dateTime) {
  return {
    date: dateTime.format('YYYY-MM-DD'),
    time: dateTime.format('HH:mm'),
  };
}

/**
 * Generates an instant and a wall time. Half of them are within three hours of
 * a transition, so that the wall times include gaps and overlaps.
 */
function createTimeArbitrary(tz, fromMs, toMs) {
  const min = fromMs + 2 * DAY_MS;
  const max = toMs - 2 * DAY_MS;
  const transitions = listTransitions(tz).filter(ms => ms > min && ms < max);
  const anchor = fc.oneof(
    fc.integer({ min, max }),
    fc.constantFrom(min, ...transitions),
  );
  return fc
    .tuple(anchor, fc.integer({ min: -180, max: 180 }))
    .map(([anchorMs, minutes]) => ({
      tz,
      instantMs: anchorMs + minutes * MINUTE_MS,
      ...formatWallTime(
        moment.tz(anchorMs, tz).utc(true).add(minutes, 'minutes'),
      ),
    }));
}

function createScheduleArbitrary(tz) {
  const startDate = moment.utc(startMs).format('YYYY-MM-DD');
  const createDateArbitrary = (min, max) =>
    fc.noBias(fc.integer({ min, max })).map(count => addDays(startDate, count));
  return fc.record({
    tz: fc.constant(tz),
    wallDate: fc.oneof(
      { arbitrary: createDateArbitrary(-400, 400), weight: 9 },
      { arbitrary: fc.constant('2024-02-29'), weight: 1 },
    ),
    wallTime: fc.constantFrom(
      '00:00',
      '00:30',
      '01:30',
      '02:00',
      '02:30',
      '03:00',
      '09:00',
      '23:30',
    ),
    recurrence: fc.record({
      freq: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
      interval: fc.oneof(
        fc.constantFrom(1, 1, 2, 3),
        fc.integer({ min: 1, max: 99 }),
      ),
      weekdays: fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      monthDay: fc.integer({ min: 1, max: 31 }),
      lastDayOfMonth: fc.boolean(),
      endDate: fc.option(createDateArbitrary(0, 1000), { freq: 2 }),
    }),
  });
}

it('converts an instant as moment-timezone does', () => {
  assertInEveryZone(
    tz =>
      fc.property(
        createTimeArbitrary(tz, startMs, referenceEndMs),
        ({ instantMs }) => {
          const expected = formatWallTime(moment.tz(instantMs, tz));

          expect(convertUtcToWallTime(instantMs, tz)).toEqual(expected);
        },
      ),
    30,
  );
});

it('converts a wall time as moment-timezone does', () => {
  assertInEveryZone(
    tz =>
      fc.property(
        createTimeArbitrary(tz, startMs, referenceEndMs),
        ({ date, time }) => {
          const expectedMs = moment.tz(`${date}T${time}`, tz).valueOf();

          expect(convertWallTimeToUtc(date, time, tz)).toBe(expectedMs);
        },
      ),
    30,
  );
});

it('converts a historical wall time as Temporal does', () => {
  assertInEveryZone(
    tz =>
      fc.property(
        createTimeArbitrary(tz, HISTORY_START_MS, startMs),
        ({ date, time }) => {
          const expected = Temporal.ZonedDateTime.from(
            `${date}T${time}[${tz}]`,
          );

          expect(convertWallTimeToUtc(date, time, tz)).toBe(
            expected.epochMilliseconds,
          );
        },
      ),
    10,
  );
});

it('lists the due times that rrule and moment-timezone list', () => {
  const isComparable = dueMs => dueMs < referenceEndMs - DAY_MS;

  assertInEveryZone(
    tz =>
      fc.property(
        createScheduleArbitrary(tz),
        createTimeArbitrary(tz, startMs, generatedAtMs),
        (schedule, { instantMs }) => {
          const query = { afterMs: instantMs, limit: 8 };
          const expected = listReferenceDueTimes(schedule, query);

          expect(listDueTimes(schedule, query).filter(isComparable)).toEqual(
            expected.filter(isComparable),
          );
        },
      ),
    10,
  );
});

it('caches offsets in blocks shorter than the time between any two transitions', () => {
  const intervals = listZoneIds().flatMap(tz => {
    const transitions = listTransitions(tz);
    return transitions.slice(1).map((ms, index) => ms - transitions[index]);
  });

  expect(intervals.filter(intervalMs => intervalMs <= BLOCK_MS)).toEqual([]);
});
