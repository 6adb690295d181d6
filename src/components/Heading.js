import { View } from 'react-native';

import { Text } from './Text';

/** A `title` in the text `variant`, above an optional `subtitle`. */
export function Heading({ variant, title, subtitle, style }) {
  return (
    <View style={style}>
      <Text variant={variant} role="heading">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="onSurfaceVariant">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
