import { StyleSheet } from 'react-native';

import {
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An inline action as wide as its label, for headers, rows and banners. */
export function TextButton({
  label,
  accessibilityLabel = label,
  color = 'primary',
  textVariant = 'bodyStrong',
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      label={accessibilityLabel}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Text
        variant={textVariant}
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontScale}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
});
