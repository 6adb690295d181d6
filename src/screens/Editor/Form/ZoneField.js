import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/PickerField';
import { getZoneCity } from '../../../domain/time/zoneCatalog';
import { getZoneAbbreviation } from '../../../domain/time/zones';
import { useOffsetText } from '../useOffsetText';
import { useOpenScreen } from './useOpenScreen';

/** Shows the zone as it will be at `dueMs`, and opens the zone picker. */
export function ZoneField({ tz, floating, dueMs }) {
  const { t, i18n } = useTranslation();
  const openScreen = useOpenScreen();
  const offsetText = useOffsetText(tz, dueMs);
  const content = floating
    ? { icon: 'airplane', value: t('common.whereverIAm') }
    : {
        icon: 'earth',
        value: getZoneCity(tz, i18n.language),
        detail: `${getZoneAbbreviation(tz, dueMs)} · ${offsetText}`,
      };

  return (
    <PickerField
      chevron
      label={t('zonePicker.title')}
      onPress={() => openScreen('ZonePicker')}
      {...content}
    />
  );
}
