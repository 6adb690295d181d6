import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectActivePlan } from '../../application/premium/premiumSelectors';
import { Button } from '../../components/Button';
import { LoadingState } from '../../components/LoadingState';
import { NoteCard } from '../../components/NoteCard';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StackHeader } from '../../components/StackHeader';
import { getDefaultOffer, listOffers } from '../../domain/premium/premiumPlans';
import { ActivePlan } from './ActivePlan';
import { OfferCard } from './OfferCard';
import { PremiumFooter } from './PremiumFooter';
import { PremiumHero } from './PremiumHero';
import { PurchaseButton } from './PurchaseButton';
import { useStorePlans } from './useStorePlans';
import { useStoreRequest } from './useStoreRequest';

function PriceStatus({ loadStatus }) {
  const { t } = useTranslation();

  if (loadStatus === 'loading') {
    return <LoadingState message={t('premium.loading')} />;
  }
  return loadStatus === 'failed' ? (
    <NoteCard
      icon="store-off-outline"
      title={t('premium.unavailable.title')}
      text={t('premium.unavailable.text')}
    />
  ) : null;
}

export function PremiumScreen({ navigation }) {
  const { t } = useTranslation();
  const activePlan = useSelector(selectActivePlan);
  const { loadStatus, storePlans, loadPlans } = useStorePlans();
  const storeRequest = useStoreRequest(activePlan);
  const [chosenPlan, setChosenPlan] = useState(null);

  const isActive = activePlan !== 'none';
  const isBusy = storeRequest.runningRequest !== null;
  const offers = listOffers(storePlans, activePlan);
  const selectedOffer =
    offers.find(({ plan }) => plan === chosenPlan) ??
    getDefaultOffer(offers, activePlan);

  function renderMainAction() {
    if (selectedOffer) {
      return (
        <PurchaseButton
          plan={selectedOffer.plan}
          activePlan={activePlan}
          storeRequest={storeRequest}
        />
      );
    }
    if (isActive) {
      return (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      );
    }
    return loadStatus === 'failed' ? (
      <Button label={t('common.retry')} onPress={loadPlans} />
    ) : null;
  }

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
        <PremiumFooter storeRequest={storeRequest}>
          {renderMainAction()}
        </PremiumFooter>
      }
    >
      <PremiumHero />
      {isActive ? (
        <ActivePlan plan={activePlan} />
      ) : (
        <PriceStatus loadStatus={loadStatus} />
      )}
      {isActive && offers.length > 0 ? (
        <SectionLabel>{t('premium.upgrade')}</SectionLabel>
      ) : null}
      {offers.map(offer => (
        <OfferCard
          key={offer.plan}
          offer={offer}
          selected={offer === selectedOffer}
          disabled={isBusy && offer !== selectedOffer}
          onPress={() => setChosenPlan(offer.plan)}
        />
      ))}
    </Screen>
  );
}
