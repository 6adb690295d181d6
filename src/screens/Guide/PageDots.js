import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { MIN_TARGET_SIZE, radii } from '../../theme/tokens';

/** One button for each page. `labels` name the pages for screen readers. */
export function PageDots({ labels, currentIndex, onSelect }) {
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.row}>
      {labels.map((label, index) => (
        <Touchable
          key={label}
          role="tab"
          label={label}
          aria-selected={index === currentIndex}
          style={styles.target}
          onPress={() => onSelect(index)}
        >
          <View
            style={[styles.dot, index === currentIndex && styles.current]}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center' },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  current: { width: 22, backgroundColor: colors.primary },
}));
