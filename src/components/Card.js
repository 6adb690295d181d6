import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { radii, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` it is a button and needs a `label`. */
export function Card({
  title,
  padded = true,
  style,
  children,
  ...containerProps
}) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.card, padded && styles.padded, style]}
      {...containerProps}
    >
      {title ? (
        <Text variant="sectionLabel" color="onSurfaceVariant" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  padded: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
