import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { findClockChangeConflict } from '../../../domain/editor/schedulePreview';
import { getZoneCity } from '../../../domain/time/zoneCatalog';
import { getZoneAbbreviation } from '../../../domain/time/zones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useToday } from '../../../hooks/useToday';

/** Explains a wall time in a daylight-saving gap or overlap. */
export function ClockChangeNotice({ schedule }) {
  const { t, i18n } = useTranslation();
  const { formatDayMonth, formatTime } = useFormatters();
  const today = useToday();
  const conflict = findClockChangeConflict(schedule, useTimeContext().nowMs);

  if (!conflict) {
    return null;
  }
  return (
    <Banner
      icon="clock-alert-outline"
      message={t(`editor.clockChange.${conflict.kind}`, {
        city: getZoneCity(schedule.tz, i18n.language),
        date: formatDayMonth(conflict.wallDate, today),
        time: formatTime(schedule.wallTime),
        dueTime: formatTime(conflict.dueTime),
        abbreviation: getZoneAbbreviation(schedule.tz, conflict.dueMs),
      })}
    />
  );
}
