import { Text as NativeText } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
} from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const DISPLAY_FONT_SIZE = 22;

/** `variant` is a key of `typography`, and `color` a color token. */
export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const font = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={
        font.fontSize >= DISPLAY_FONT_SIZE ? COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
