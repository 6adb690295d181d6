import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';

const SIZE = 56;
const RADIUS = 16;

/** The space that a list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

export function AddButton({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.surface}>
      <IconButton
        icon="plus"
        size={28}
        color="onPrimary"
        label={t('schedule.add')}
        style={styles.button}
        onPress={onPress}
      />
    </View>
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
  },
  button: { width: SIZE, height: SIZE, borderRadius: RADIUS },
}));
