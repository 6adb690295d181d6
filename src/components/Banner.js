import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, tones } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Fits the icon and a long German word at a font scale of 1. */
const MIN_MESSAGE_WIDTH = 140;

const TONE_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** An inline message with an optional action and an optional close button. */
export function Banner({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  actionLabel,
  actionAccessibilityLabel,
  onAction,
  onClose,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <View style={styles.content}>
        <View
          style={[
            styles.messageRow,
            { flexBasis: MIN_MESSAGE_WIDTH * fontScale },
          ]}
        >
          <Icon name={icon} color={foreground} />
          <Text
            variant="captionMedium"
            color={foreground}
            role={tone === 'error' ? 'alert' : undefined}
            style={styles.message}
          >
            {message}
          </Text>
        </View>
        {actionLabel ? (
          <TextButton
            label={actionLabel}
            accessibilityLabel={actionAccessibilityLabel}
            color={foreground}
            textVariant="captionStrong"
            onPress={onAction}
          />
        ) : null}
      </View>
      {onClose ? (
        <IconButton
          icon="close"
          label={t('common.close')}
          size={20}
          color={foreground}
          style={styles.close}
          onPress={onClose}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  messageRow: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
  },
  message: {
    flex: 1,
    paddingVertical: 10,
    paddingRight: spacing.sm,
  },
  close: { marginLeft: -spacing.md },
});
