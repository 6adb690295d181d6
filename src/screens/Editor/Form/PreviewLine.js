import { getZoneCity } from '../../../domain/time/zoneCatalog';
import { isSameZone } from '../../../domain/time/zoneChoices';
import { useTranslation, Trans } from 'react-i18next';

import { Text } from '../../../components/Text';
import { convertUtcToWallTime } from '../../../domain/time/zones';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';

function getTextKey({ tz, deviceZone, floating }) {
  if (floating) {
    return 'editor.preview.floating';
  }
  return isSameZone(tz, deviceZone)
    ? 'editor.preview.deviceZone'
    : 'editor.preview.otherZone';
}

/**
 * States `dueMs` in both zones. `showsDates` replaces the weekdays with dates,
 * for an occurrence on another day than the date field shows.
 */
export function PreviewLine({ dueMs, tz, deviceZone, floating, showsDates }) {
  const { i18n } = useTranslation();
  const { formatShortDate, formatTime, formatWeekday } = useFormatters();
  const today = useToday();
  const target = convertUtcToWallTime(dueMs, tz);
  const local = convertUtcToWallTime(dueMs, deviceZone);

  function formatDay(date) {
    return showsDates ? formatShortDate(date, today) : formatWeekday(date);
  }

  return (
    <Text variant="caption" color="onSurfaceVariant" aria-live="polite">
      <Trans
        i18nKey={getTextKey({ tz, deviceZone, floating })}
        values={{
          day: formatDay(target.date),
          time: formatTime(target.time),
          zone: tz,
          city: getZoneCity(tz, i18n.language),
          localDay: formatDay(local.date),
          localTime: formatTime(local.time),
          localZone: deviceZone,
        }}
        components={{ local: <Text variant="captionStrong" color="primary" /> }}
      />
    </Text>
  );
}
