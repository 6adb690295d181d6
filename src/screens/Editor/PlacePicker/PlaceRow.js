import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../theme/tokens';

/** The optional `action` holds the props of an IconButton beside the row. */
export function PlaceRow({ place, icon, action, onPress }) {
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
      {action ? (
        <IconButton
          size={20}
          color="onSurfaceVariant"
          style={styles.action}
          {...action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  action: { marginRight: spacing.xs },
});
