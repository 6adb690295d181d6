import { MINUTE_MS } from '../domain/time/calendar';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const WEEK_MIN = 7 * DAY_MIN;

function splitIntoHours(totalMin) {
  return { hour: Math.floor(totalMin / HOUR_MIN), minute: totalMin % HOUR_MIN };
}

function splitDuration(totalMin) {
  if (totalMin % WEEK_MIN === 0) {
    return { week: totalMin / WEEK_MIN };
  }
  return {
    day: Math.floor(totalMin / DAY_MIN),
    ...splitIntoHours(totalMin % DAY_MIN),
  };
}

/** Keeps minutes below one day, hours below two days, and then only days. */
function splitApproximately(totalMin) {
  if (totalMin < DAY_MIN) {
    return splitIntoHours(totalMin);
  }
  if (totalMin < 2 * DAY_MIN) {
    return { day: 1, hour: splitIntoHours(totalMin - DAY_MIN).hour };
  }
  return { day: Math.round(totalMin / DAY_MIN) };
}

export function createDurationFormatters(t) {
  function formatUnits(countsByUnit, style) {
    const parts = Object.entries(countsByUnit)
      .filter(([, count]) => count > 0)
      .map(([unit, count]) =>
        // A style lists only the units that differ from the short ones.
        t([`format.${style}.${unit}`, `format.short.${unit}`], { count }),
      );
    if (parts.length === 0) {
      return t('format.short.minute', { count: 0 });
    }
    return parts.reduce((first, second) =>
      t('format.unitPair', { first, second }),
    );
  }

  /** '10 min', '1 h 30 min', '2 days', '1 week' */
  function formatDuration(totalMin) {
    return formatUnits(splitDuration(totalMin), 'short');
  }

  /** '10 minutes', '1 hour' */
  function formatLongDuration(totalMin) {
    return formatUnits(splitDuration(totalMin), 'long');
  }

  /** '5m', '1h', '2d', '1w' */
  function formatDurationChip(totalMin) {
    return formatUnits(splitDuration(totalMin), 'chip');
  }

  /** 'in 7 h 19 min', 'now', '41 min ago' */
  function formatRelativeTime(instantMs, nowMs) {
    const differenceMin =
      Math.floor(instantMs / MINUTE_MS) - Math.floor(nowMs / MINUTE_MS);
    if (differenceMin === 0) {
      return t('format.now');
    }
    return t(differenceMin > 0 ? 'format.future' : 'format.past', {
      duration: formatUnits(
        splitApproximately(Math.abs(differenceMin)),
        'relative',
      ),
    });
  }

  /** '8 h ahead', 'Same time', '3 h 30 min behind' */
  function formatOffsetDifference(differenceMin) {
    if (differenceMin === 0) {
      return t('format.sameTime');
    }
    return t(differenceMin > 0 ? 'format.ahead' : 'format.behind', {
      duration: formatUnits(splitIntoHours(Math.abs(differenceMin)), 'short'),
    });
  }

  return {
    formatDuration,
    formatLongDuration,
    formatDurationChip,
    formatRelativeTime,
    formatOffsetDifference,
  };
}
