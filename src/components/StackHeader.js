import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

const LEADING_ICONS = { back: 'chevron-left', close: 'close' };

/** The compact header of a stack screen. `leading` is 'back', 'close' or 'cancel'. */
export function StackHeader({
  title,
  leading = 'back',
  actionLabel,
  onAction,
  isActionDisabled,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leadingProps = {
    label: t(`common.${leading}`),
    onPress: () => navigation.goBack(),
  };

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading === 'cancel' ? (
          <TextButton maxFontScale={COMPACT_FONT_SCALE} {...leadingProps} />
        ) : (
          <IconButton
            icon={LEADING_ICONS[leading]}
            size={26}
            {...leadingProps}
          />
        )}
      </View>
      {title ? (
        <Text
          variant="heading"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View
        style={actionLabel ? [styles.side, styles.trailing] : styles.spacer}
      >
        {actionLabel ? (
          <TextButton
            label={actionLabel}
            maxFontScale={COMPACT_FONT_SCALE}
            disabled={isActionDisabled}
            onPress={onAction}
          />
        ) : null}
      </View>
    </View>
  );
}

const SIDE_WIDTH = 76;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    paddingTop: 2,
    paddingBottom: spacing.xs,
  },
  side: { flexDirection: 'row', minWidth: SIDE_WIDTH },
  trailing: { justifyContent: 'flex-end' },
  // Centers the title, and shrinks before a long title wraps.
  spacer: { flexBasis: 0, flexGrow: 1000, maxWidth: SIDE_WIDTH },
  title: { flexGrow: 1, flexShrink: 1 },
});
