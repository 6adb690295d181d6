import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing, tones } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: tones.primary,
  neutral: { foreground: 'onSurface', background: 'surfaceVariant' },
  danger: tones.error,
  text: { foreground: 'primary' },
};

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : null}
      {icon && !loading ? <Icon name={icon} color={foreground} /> : null}
      <Text
        variant="bodyStrong"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
