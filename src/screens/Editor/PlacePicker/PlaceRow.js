import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme/tokens';

/** With `onOpenMenu`, a menu button stands beside the row. */
export function PlaceRow({ place, icon, onPress, onOpenMenu }) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <ListRow
        strong
        icon={icon}
        title={place.name}
        subtitle={place.address}
        chevron={false}
        style={styles.row}
        onPress={onPress}
      />
      {onOpenMenu ? (
        <IconButton
          icon="dots-horizontal"
          label={t('places.options', { name: place.name })}
          size={20}
          color="onSurfaceVariant"
          style={styles.menuButton}
          onPress={onOpenMenu}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  menuButton: { marginRight: spacing.xs },
});
