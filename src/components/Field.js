import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A validation message, for the line below its control. Renders nothing without one. */
export function FieldError({ message }) {
  useEffect(() => {
    // iOS ignores `aria-live`.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Text variant="captionMedium" color="error" role="alert" aria-live="polite">
      {message}
    </Text>
  ) : null;
}

/** The outline, icon, hint and error that every kind of field shares. */
export function Field({
  icon,
  error,
  hint,
  isFocused = false,
  style,
  children,
  ...boxProps
}) {
  const styles = useStyles();
  const Box = boxProps.onPress ? Touchable : View;

  return (
    <View style={[styles.field, style]}>
      <Box
        style={[
          styles.box,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
        {...boxProps}
      >
        {icon ? <Icon name={icon} size={18} /> : null}
        {children}
      </Box>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
