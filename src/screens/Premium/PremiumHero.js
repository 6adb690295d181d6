import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectEntitlementStatus } from '../../application/premium/premiumSelectors';
import { Banner } from '../../components/Banner';
import { Hero } from '../../components/Hero';
import { OFFLINE_VALIDITY_DAYS } from '../../domain/entitlement';

export function PremiumHero() {
  const { t } = useTranslation();
  const status = useSelector(selectEntitlementStatus);
  const isActive = status === 'active';

  return (
    <>
      <Hero
        icon={isActive ? 'crown' : 'crown-outline'}
        title={t(isActive ? 'premium.active.title' : 'premium.title')}
        message={t(isActive ? 'premium.active.message' : 'premium.message')}
        style={styles.hero}
      />
      {status === 'unverified' ? (
        <Banner
          message={t('premium.unverified', { days: OFFLINE_VALIDITY_DAYS })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 24 },
});
