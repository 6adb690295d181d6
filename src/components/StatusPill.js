import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radii, spacing, tones } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const STATUS_TONES = {
  upcoming: 'primary',
  pending: 'warning',
  done: 'success',
};

/** Shows a `status` (of an occurrence, or 'paused'), or any `label` in a `tone`. */
export function StatusPill({
  status,
  label,
  tone = STATUS_TONES[status] ?? 'neutral',
  uppercase = true,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Text
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={uppercase && styles.uppercase}
      >
        {label ?? t(`common.status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  uppercase: { textTransform: 'uppercase' },
});
