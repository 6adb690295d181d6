import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A line of secondary text after a small icon. */
export function IconCaption({
  icon,
  color = 'onSurfaceVariant',
  style,
  children,
}) {
  return (
    <View style={[styles.line, style]}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
