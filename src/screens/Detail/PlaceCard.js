import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { hasCoordinates } from '../../domain/places/places';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';

/** A button that shows `place`, on a map where the device can draw one. */
export function PlaceCard({ place, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PlaceMap } = useServices();
  const { name, address, lat, lon } = place;

  return (
    <Card
      padded={false}
      label={[name, address].filter(Boolean).join(', ')}
      accessibilityHint={t('directions.hint')}
      onPress={onPress}
    >
      <ListRow
        strong
        chevron
        isInsideControl
        icon="map-marker-outline"
        title={name}
        subtitle={address}
      />
      {PlaceMap && hasCoordinates(place) ? (
        <View style={styles.map}>
          <PlaceMap lat={lat} lon={lon} name={name} />
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: {
    height: 150,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
}));
