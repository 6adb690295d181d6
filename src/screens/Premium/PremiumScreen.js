import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectActivePlan } from '../../application/premium/premiumSelectors';
import { Banner } from '../../components/Banner';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { listOffers } from '../../domain/premiumPlans';
import { ActivePlan } from './ActivePlan';
import { OfferCard } from './OfferCard';
import { PremiumFooter } from './PremiumFooter';
import { PremiumHero } from './PremiumHero';
import { useStorePlans } from './useStorePlans';
import { useStoreRequest } from './useStoreRequest';

export function PremiumScreen() {
  const { t } = useTranslation();
  const activePlan = useSelector(selectActivePlan);
  const { loadStatus, storePlans, loadPlans } = useStorePlans();
  const storeRequest = useStoreRequest(activePlan);
  const [preferredPlan, setPreferredPlan] = useState('yearly');

  const isActive = activePlan !== 'none';
  const isBusy = storeRequest.runningRequest !== null;
  const offers = listOffers(storePlans, activePlan);
  const selectedOffer =
    offers.find(({ plan }) => plan === preferredPlan) ?? offers[0];

  return (
    <Screen
      header={
        <StackHeader
          leading="close"
          actionLabel={t('premium.restore')}
          isActionDisabled={isBusy}
          onAction={storeRequest.startRestore}
        />
      }
      footer={
        <PremiumFooter
          selectedPlan={selectedOffer?.plan}
          activePlan={activePlan}
          storeRequest={storeRequest}
        />
      }
    >
      <PremiumHero />
      {isActive ? <ActivePlan plan={activePlan} /> : null}
      {isActive && selectedOffer ? (
        <SectionLabel>{t('premium.upgrade')}</SectionLabel>
      ) : null}
      {!isActive && loadStatus === 'loading' ? (
        <LoadingState message={t('premium.loading')} />
      ) : null}
      {!isActive && loadStatus === 'failed' ? (
        <Banner
          tone="error"
          icon="store-off-outline"
          message={t('premium.unavailable')}
          actionLabel={t('common.retry')}
          onAction={loadPlans}
        />
      ) : null}
      {offers.map(offer => (
        <OfferCard
          key={offer.plan}
          offer={offer}
          selected={offer === selectedOffer}
          disabled={isBusy && offer !== selectedOffer}
          onPress={() => setPreferredPlan(offer.plan)}
        />
      ))}
    </Screen>
  );
}
