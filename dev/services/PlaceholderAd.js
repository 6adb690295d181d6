import { StyleSheet } from 'react-native';

import { Card } from '../../src/components/Card';
import { Text } from '../../src/components/Text';

/** Occupies the height of a standard mobile banner. */
export function PlaceholderAd() {
  return (
    <Card style={styles.placeholder}>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        Ad placeholder
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', height: 50, borderStyle: 'dashed' },
});
