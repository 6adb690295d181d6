import { useTranslation } from 'react-i18next';

import { getZoneCity } from '../../domain/time/zoneCatalog';
import { getZoneAbbreviation } from '../../domain/time/zones';
import { useTimeContext } from '../../hooks/useTimeContext';

export function useDeviceZoneNames() {
  const { i18n } = useTranslation();
  const { nowMs, deviceZone } = useTimeContext();

  return {
    city: getZoneCity(deviceZone, i18n.language),
    abbreviation: getZoneAbbreviation(deviceZone, nowMs),
  };
}
