import { useWindowDimensions, View } from 'react-native';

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

const WEEK_COLUMN_COUNT = 7;
/** The narrowest window whose cards hold seven targets in a row. */
const SEVEN_COLUMN_MIN_WIDTH = 350;

function DayCell({ text, selected, fillsRow, columnCount, ...touchableProps }) {
  const styles = useStyles();
  // Rounded down, so that the last column never wraps.
  const width = `${Math.floor(10000 / columnCount) / 100}%`;

  return (
    <Touchable
      aria-checked={selected}
      style={[styles.target, { width }, fillsRow && styles.rowFiller]}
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

/**
 * A card of `cells` in seven columns, or `narrowColumnCount` in a narrow window.
 * A cell is `{ text, label, role, selected, fillsRow, onPress }`.
 */
export function DayGrid({ title, role, cells, narrowColumnCount, error }) {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < SEVEN_COLUMN_MIN_WIDTH;
  const columnCount = isNarrow ? narrowColumnCount : WEEK_COLUMN_COUNT;

  return (
    <Card title={title}>
      {/* `minWidth` can extend the grid into the card's padding. */}
      <View
        role={role}
        style={[styles.grid, { minWidth: columnCount * MIN_TARGET_SIZE }]}
      >
        {cells.map(cell => (
          <DayCell key={cell.label} columnCount={columnCount} {...cell} />
        ))}
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
  },
  target: {
    height: MIN_TARGET_SIZE,
    padding: 2,
    borderRadius: radii.button,
  },
  rowFiller: { flexGrow: 1 },
  cell: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
