import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { PlaceRow } from './PlaceRow';

export function SelectedPlace({ place, onRemove }) {
  const { t } = useTranslation();

  return (
    <View>
      <SectionLabel inList>{t('places.sections.selected')}</SectionLabel>
      <RowGroup>
        <PlaceRow
          icon="map-marker-check"
          place={place}
          action={{
            icon: 'close',
            label: t('places.remove'),
            onPress: onRemove,
          }}
        />
      </RowGroup>
    </View>
  );
}
