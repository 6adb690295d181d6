import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function PageIntroduction({ children }) {
  return (
    <Text variant="caption" color="onSurfaceVariant" style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 2, paddingVertical: spacing.xs },
});
