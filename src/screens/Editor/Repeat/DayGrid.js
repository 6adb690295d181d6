import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import {
  COMPACT_FONT_SCALE,
  MIN_TARGET_SIZE,
  radii,
} from '../../../theme/tokens';

// Slightly under a seventh, so that rounding never wraps the last column.
const COLUMN_PERCENT = 14.28;
const CELL_PADDING = 2;

/** A card that lays out DayCell children in seven columns. */
export function DayGrid({ title, role, error, children }) {
  const styles = useStyles();

  return (
    <Card title={title}>
      <View role={role} style={styles.grid}>
        {children}
      </View>
      <FieldError message={error} />
    </Card>
  );
}

export function DayCell({ text, selected, columnSpan = 1, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable
      aria-checked={selected}
      style={[styles.target, { width: `${columnSpan * COLUMN_PERCENT}%` }]}
      {...touchableProps}
    >
      <View style={[styles.cell, selected && styles.selected]}>
        <Text
          variant="captionStrong"
          color={selected ? 'onPrimary' : 'onSurfaceVariant'}
          align="center"
          adjustsFontSizeToFit
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
  },
  target: {
    height: MIN_TARGET_SIZE,
    padding: CELL_PADDING,
    borderRadius: radii.button,
  },
  cell: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
