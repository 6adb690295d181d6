import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Text } from './Text';

/** The heading above a group of cards. `inList` adds the gaps that a Screen gives. */
export function SectionLabel({ inList = false, style, children }) {
  return (
    <Text
      variant="sectionLabel"
      color="onSurfaceVariant"
      role="heading"
      style={[styles.label, inList && styles.inList, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 2, paddingTop: spacing.sm },
  inList: { marginVertical: spacing.sm },
});
