import { Pressable, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { DISABLED_OPACITY, MIN_TARGET_SIZE, radii } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A 34 pt toggle inside a 44 pt target. `role` is 'checkbox', 'radio' or 'button'. */
export function Chip({
  label,
  accessibilityLabel = label,
  role = 'checkbox',
  selected = false,
  disabled = false,
  icon,
  trailingIcon,
  onPress,
  style,
}) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'onSurfaceVariant';

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      onPress={onPress}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            selected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          {icon ? <Icon name={icon} size={16} color={color} /> : null}
          <Text variant="captionStrong" color={color} style={styles.label}>
            {label}
          </Text>
          {trailingIcon ? (
            <Icon name={trailingIcon} size={16} color={color} />
          ) : null}
        </View>
      )}
    </Pressable>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }) {
  const styles = useStyles();

  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: {
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: 3,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 34,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  pressed: { backgroundColor: colors.outlineVariant },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
}));
