// Chooses where a zone's offsets come from. An offset source is a function from
// an instant on a whole minute to the minutes that the zone is ahead of UTC.
import { memoize } from '../memoize';
import { DAY_MS, MINUTE_MS } from './calendar';
import { parseOffset } from './offsetText';
import {
  findZonePeriod,
  getCatalogRange,
  listEquivalentZoneIds,
  listZonePeriods,
  resolveZoneId,
} from './zoneCatalog';

const COMPARISON_INTERVAL_MS = 30 * DAY_MS;

// Hermes on iOS labels parts correctly only for numeric en-US fields, without
// timeZoneName.
const FORMAT_LOCALE = 'en-US';
const FORMAT_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

/** Returns a formatter for the first equivalent id that Intl accepts, or null. */
function createFormatter(tz) {
  for (const timeZone of listEquivalentZoneIds(tz)) {
    try {
      return new Intl.DateTimeFormat(FORMAT_LOCALE, {
        ...FORMAT_OPTIONS,
        timeZone,
      });
    } catch {
      // The error type for an unknown timeZone differs between platforms.
    }
  }
  return null;
}

/** Hermes may ignore hourCycle and return hour 24 or a 12-hour time. */
function parseHour({ hour, dayPeriod }) {
  if (dayPeriod === undefined) {
    return Number(hour) % 24;
  }
  return (Number(hour) % 12) + (/^p/i.test(dayPeriod) ? 12 : 0);
}

function readIntlOffset(formatter, instantMs) {
  const fields = {};
  formatter.formatToParts(instantMs).forEach(({ type, value }) => {
    fields[type] = value;
  });
  const wallMs = Date.UTC(
    Number(fields.year),
    Number(fields.month) - 1,
    Number(fields.day),
    parseHour(fields),
    Number(fields.minute),
  );
  return (wallMs - instantMs) / MINUTE_MS;
}

function createIntlSource(tz) {
  const formatter = createFormatter(tz);
  return formatter ? instantMs => readIntlOffset(formatter, instantMs) : null;
}

function createCatalogSource(tz) {
  return resolveZoneId(tz)
    ? instantMs => findZonePeriod(tz, instantMs).offsetMin
    : null;
}

/**
 * Returns monthly instants in the year before the catalog's generation, and the
 * minute on each side of that year's transitions.
 */
function listComparisonInstants(tz) {
  const { generatedAtMs } = getCatalogRange();
  const monthlyInstants = Array.from(
    { length: 12 },
    (_, index) => generatedAtMs - DAY_MS - index * COMPARISON_INTERVAL_MS,
  );
  const transitionInstants = listZonePeriods(tz)
    .filter(({ untilMs }) => untilMs < generatedAtMs)
    .flatMap(({ untilMs }) => [untilMs - MINUTE_MS, untilMs]);
  return [...monthlyInstants, ...transitionInstants];
}

/** Returns the offset source of `tz`, or null for an unsupported zone. */
export const findOffsetSource = memoize(tz => {
  const fixedOffsetMin = parseOffset(tz);
  if (fixedOffsetMin !== null) {
    return () => fixedOffsetMin;
  }
  const intlSource = createIntlSource(tz);
  const catalogSource = createCatalogSource(tz);
  if (!intlSource || !catalogSource) {
    return intlSource ?? catalogSource;
  }
  // Newer tzdata agrees with the catalog about the past, so a difference there
  // means that the runtime's data is older.
  const isIntlCurrent = listComparisonInstants(tz).every(
    instantMs => intlSource(instantMs) === catalogSource(instantMs),
  );
  if (isIntlCurrent) {
    return intlSource;
  }
  const { startMs, endMs } = getCatalogRange();
  return instantMs =>
    instantMs >= startMs && instantMs < endMs
      ? catalogSource(instantMs)
      : intlSource(instantMs);
});
