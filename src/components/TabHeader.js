import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { Text } from './Text';

/** The large title of a tab. `children` are its trailing controls. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="screenTitle" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titles: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
  },
  controls: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
});
