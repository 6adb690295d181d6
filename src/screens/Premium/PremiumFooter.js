import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { isSubscription } from '../../domain/premiumPlans';
import { spacing } from '../../theme/tokens';

const OUTCOME_APPEARANCE = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  cancelled: { tone: 'neutral' },
  purchaseFailed: { tone: 'error' },
  nothingToRestore: { tone: 'neutral' },
  restoreFailed: { tone: 'error' },
};

function getNoticeKey(plan, activePlan) {
  if (isSubscription(activePlan)) {
    return 'premium.notices.upgrade';
  }
  return isSubscription(plan)
    ? 'premium.notices.subscription'
    : 'premium.notices.lifetime';
}

function AboutLink({ label, screen }) {
  const navigation = useNavigation();

  return (
    <TextButton
      label={label}
      textVariant="footnoteStrong"
      onPress={() => navigation.navigate('About', { screen })}
    />
  );
}

/** `selectedPlan` is undefined while nothing can be bought. */
export function PremiumFooter({ selectedPlan, activePlan, storeRequest }) {
  const { t } = useTranslation();
  const { outcome, runningRequest, startPurchase } = storeRequest;

  return (
    <>
      {runningRequest === 'restore' ? (
        <Banner
          tone="neutral"
          icon="restore"
          message={t('premium.restoring')}
        />
      ) : null}
      {outcome ? (
        <Banner
          message={t(`premium.outcomes.${outcome}`)}
          {...OUTCOME_APPEARANCE[outcome]}
        />
      ) : null}
      {selectedPlan ? (
        <>
          <Button
            label={t('premium.continue')}
            loading={runningRequest === 'purchase'}
            disabled={runningRequest !== null || outcome === 'pending'}
            onPress={() => startPurchase(selectedPlan)}
          />
          <Text variant="footnote" color="onSurfaceVariant" align="center">
            {t(getNoticeKey(selectedPlan, activePlan))}
          </Text>
        </>
      ) : null}
      <View style={styles.links}>
        <AboutLink label={t('premium.terms')} screen="Terms" />
        <AboutLink label={t('about.privacy.title')} screen="Privacy" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
  },
});
