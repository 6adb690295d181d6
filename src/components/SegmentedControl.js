import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE, radii } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` is a list of `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                align="center"
                adjustsFontSizeToFit
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.surfaceVariant,
  },
  target: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    padding: 3,
    borderRadius: radii.button,
  },
  segment: { flex: 1, justifyContent: 'center', borderRadius: radii.input },
  selected: { backgroundColor: colors.primary },
}));
