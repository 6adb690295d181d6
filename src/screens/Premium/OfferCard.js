import { SelectionMark } from '../../components/SelectionMark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';

export function OfferCard({ offer, selected, disabled, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { plan, displayPrice, savingPercent } = offer;
  const name = t(`premium.plans.${plan}.name`);
  const billingText = t(`premium.plans.${plan}.billing`);
  const saving =
    savingPercent && t('premium.saving', { percent: savingPercent });

  return (
    <Card
      role="radio"
      aria-checked={selected}
      label={[name, displayPrice, billingText, saving]
        .filter(Boolean)
        .join(', ')}
      disabled={disabled}
      style={[styles.card, selected && styles.selectedCard]}
      onPress={onPress}
    >
      <SelectionMark selected={selected} />
      <View style={styles.content}>
        <View style={styles.description}>
          <View style={styles.nameLine}>
            <Text variant="bodyStrong">{name}</Text>
            {saving ? <StatusPill label={saving} tone="success" /> : null}
          </View>
          <Text variant="caption" color="onSurfaceVariant">
            {billingText}
          </Text>
        </View>
        <Text variant="bodyStrong">{displayPrice}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selectedCard: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  // The price wraps below the description when it needs over half the width.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, flexBasis: '50%', gap: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 22,
  },
}));
