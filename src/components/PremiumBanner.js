import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../theme/tokens';
import { Card } from './Card';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

export function PremiumBanner({ onPress }) {
  const { t } = useTranslation();
  const badge = t('premium.ad.badge');
  const message = t('premium.ad.message');
  const action = t('premium.ad.action');

  return (
    <Card
      label={[badge, message, action].join(', ')}
      style={styles.banner}
      onPress={onPress}
    >
      <StatusPill label={badge} />
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Text
        variant="captionStrong"
        color="primary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {action}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
