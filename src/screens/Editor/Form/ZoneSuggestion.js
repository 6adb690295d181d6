import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { suggestPlaceZone } from '../../../domain/places/places';
import { getZoneCity } from '../../../domain/time/zoneCatalog';
import { createStyles } from '../../../theme/createStyles';
import { radii } from '../../../theme/tokens';
import { useFormSchedule, useSetFields } from '../formHooks';

/** Offers the zone of a newly chosen `place` when the reminder has another one. */
export function ZoneSuggestion({ place, style, onShow }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { defaultValues } = useFormState();
  const setFields = useSetFields();
  const tz = suggestPlaceZone(place, useFormSchedule().tz);

  if (!tz || place.id === defaultValues.placeId) {
    return null;
  }
  const city = getZoneCity(tz, i18n.language);
  return (
    <ListRow
      strong
      icon="earth"
      title={t('editor.placeZone.action', { city })}
      titleColor="primary"
      subtitle={t('editor.placeZone.message')}
      subtitleColor="primary"
      chevron={false}
      style={[styles.row, style]}
      onLayout={onShow}
      onPress={() => setFields({ tz, floating: false })}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderRadius: radii.card, backgroundColor: colors.primaryContainer },
}));
