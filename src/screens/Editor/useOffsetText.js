import { useTranslation } from 'react-i18next';

import { getMinutesAhead, isSameZone } from '../../domain/time/zoneChoices';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeContext } from '../../hooks/useTimeContext';

/** Compares `tz` with the device's zone at `instantMs`: '8 h ahead', 'Your time'. */
export function useOffsetText(tz, instantMs) {
  const { t } = useTranslation();
  const { formatOffsetDifference } = useFormatters();
  const { deviceZone } = useTimeContext();

  return isSameZone(tz, deviceZone)
    ? t('zonePicker.yourTime')
    : formatOffsetDifference(getMinutesAhead(tz, deviceZone, instantMs));
}
