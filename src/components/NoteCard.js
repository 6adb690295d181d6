import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** A titled paragraph of explanation beside an icon. */
export function NoteCard({ icon, title, text }) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={22} color="primary" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
          {text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1, gap: 2, paddingTop: 1 },
  text: { lineHeight: 19 },
});
