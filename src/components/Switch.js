import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { radii } from '../theme/tokens';

/** Draws the state of a SwitchRow, which is the control. */
export function Switch({ value }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    transform: [{ translateX: 0 }],
    transitionProperty: 'transform',
    transitionDuration: '150ms',
  },
  activeThumb: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 18 }],
  },
}));
