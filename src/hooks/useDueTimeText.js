import { useTranslation } from 'react-i18next';

import { getSnoozeEndMs } from '../domain/occurrences/occurrences';
import { getZoneCity } from '../domain/time/zoneCatalog';
import {
  convertUtcToWallTime,
  getZoneAbbreviation,
} from '../domain/time/zones';
import { useFormatters } from './useFormatters';
import { useTimeContext } from './useTimeContext';
import { useToday } from './useToday';

/** Returns the functions that describe instants in the device's zone. */
export function useDueTimeText() {
  const { t, i18n } = useTranslation();
  const { formatLongDate, formatShortDate, formatTime } = useFormatters();
  const { nowMs, deviceZone } = useTimeContext();
  const today = useToday();

  function formatZonedTime(instantMs, tz = deviceZone) {
    return formatTime(convertUtcToWallTime(instantMs, tz).time);
  }

  function formatLocalDate(instantMs) {
    return formatShortDate(
      convertUtcToWallTime(instantMs, deviceZone).date,
      today,
    );
  }

  /** The date and both times as one phrase, for screen readers. */
  function describeDueTime({ dueMs, tz, floating }) {
    return t(floating ? 'schedule.row.floatingTime' : 'schedule.row.times', {
      date: formatLongDate(convertUtcToWallTime(dueMs, deviceZone).date, today),
      localTime: formatZonedTime(dueMs),
      targetTime: formatZonedTime(dueMs, tz),
      abbreviation: getZoneAbbreviation(tz, dueMs),
      city: getZoneCity(tz, i18n.language),
    });
  }

  /** 'Snoozed until 09:51', or null without a running snooze. */
  function describeSnooze(occurrence) {
    const snoozeEndMs = getSnoozeEndMs(occurrence, nowMs);
    return (
      snoozeEndMs &&
      t('detail.snoozedUntil', { time: formatZonedTime(snoozeEndMs) })
    );
  }

  return { formatZonedTime, formatLocalDate, describeDueTime, describeSnooze };
}
