import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export function RowGroup({ children, ...cardProps }) {
  const styles = useStyles();

  return (
    <Card padded={false} {...cardProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <View style={styles.divider} /> : null}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** Draws row `index` of a RowGroup of `count` rows, for virtualized lists. */
export function RowGroupItem({ index, count, children }) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.firstItem,
        index === count - 1 && styles.lastItem,
      ]}
    >
      {index > 0 ? <View style={styles.divider} /> : null}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.outlineVariant,
  },
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
