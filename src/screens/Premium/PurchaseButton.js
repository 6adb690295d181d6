import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { isSubscription } from '../../domain/premium/premiumPlans';
import { spacing } from '../../theme/tokens';

function getNoticeKey(plan, activePlan) {
  if (isSubscription(activePlan)) {
    return 'premium.notices.upgrade';
  }
  return isSubscription(plan)
    ? 'premium.notices.subscription'
    : 'premium.notices.lifetime';
}

/** Buys `plan`, and states what will be billed afterwards. */
export function PurchaseButton({ plan, activePlan, storeRequest }) {
  const { t } = useTranslation();
  const { outcome, runningRequest, startPurchase } = storeRequest;

  return (
    <>
      <Button
        label={t('premium.continue')}
        loading={runningRequest === 'purchase'}
        disabled={runningRequest !== null || outcome === 'pending'}
        onPress={() => startPurchase(plan)}
      />
      <Text
        variant="footnote"
        color="onSurfaceVariant"
        align="center"
        style={styles.notice}
      >
        {t(getNoticeKey(plan, activePlan))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: -spacing.sm },
});
