import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { DISABLED_OPACITY } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

/** The base of every control: a role, a label, and pressed and disabled states. */
export function Touchable({
  role = 'button',
  label,
  disabled = false,
  style,
  children,
  ...pressableProps
}) {
  const { colors } = useTheme();

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      disabled={disabled}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      style={[style, disabled && styles.disabled]}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
