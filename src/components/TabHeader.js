import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, spacing, WRAPPING_ROW_STYLE } from '../theme/tokens';
import { Heading } from './Heading';

/** The large title of a tab. `children` are its trailing controls. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <Heading
        variant="screenTitle"
        title={title}
        subtitle={subtitle}
        style={styles.titles}
      />
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...WRAPPING_ROW_STYLE,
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
