import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, radii } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is required: it is all that a screen reader announces. */
export function IconButton({
  icon,
  label,
  color = 'primary',
  size = 24,
  style,
  ...touchableProps
}) {
  return (
    <Touchable label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
  },
});
