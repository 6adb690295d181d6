import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { suggestPlaceZone } from '../../../domain/places';
import { getZoneCity } from '../../../domain/zoneCatalog';
import { useFormSchedule, useSetFields } from '../formHooks';

/** Offers the zone of a newly chosen `place` when the reminder has another one. */
export function ZoneSuggestion({ place, style, onShow }) {
  const { t, i18n } = useTranslation();
  const { defaultValues } = useFormState();
  const setFields = useSetFields();
  const tz = suggestPlaceZone(place, useFormSchedule().tz);

  if (!tz || place.id === defaultValues.placeId) {
    return null;
  }
  const city = getZoneCity(tz, i18n.language);
  return (
    <View style={style} onLayout={onShow}>
      <Banner
        tone="primary"
        icon="earth"
        message={t('editor.placeZone.message')}
        actionLabel={t('editor.placeZone.action', { city })}
        onAction={() => setFields({ tz, floating: false })}
      />
    </View>
  );
}
