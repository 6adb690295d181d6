import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { useToastHeight } from '../../components/Toast';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';

const SIZE = 56;
const RADIUS = 16;

/** The space that a list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

/** Moves up for a toast. `tabBarDistance` is the height of what lies below its list. */
export function AddButton({ tabBarDistance, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toastHeight = useToastHeight();
  const overlap = toastHeight - tabBarDistance;
  const translateY = overlap > 0 ? -overlap - spacing.sm : 0;

  return (
    <Animated.View style={[styles.surface, { transform: [{ translateY }] }]}>
      <IconButton
        icon="plus"
        size={28}
        color="onPrimary"
        label={t('schedule.add')}
        style={styles.button}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  surface: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: RADIUS,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${colors.shadow}`,
    transitionProperty: 'transform',
    transitionDuration: '150ms',
  },
  button: { width: SIZE, height: SIZE, borderRadius: RADIUS },
}));
