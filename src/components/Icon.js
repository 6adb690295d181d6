import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '../theme/useTheme';

/** A decorative glyph, hidden from screen readers. `color` is a color token. */
export function Icon({ name, size = 20, color = 'onSurfaceVariant' }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
