import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectEntitlementStatus } from '../../application/premium/premiumSelectors';
import { Banner } from '../../components/Banner';
import { HeroIcon } from '../../components/HeroIcon';
import { Text } from '../../components/Text';
import { OFFLINE_VALIDITY_DAYS } from '../../domain/premium/entitlement';
import { spacing } from '../../theme/tokens';

/** In a shorter window, the icon would push a price out of view. */
const FULL_SIZE_MIN_HEIGHT = 780;

export function PremiumHero() {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const status = useSelector(selectEntitlementStatus);
  const isActive = status === 'active';
  const isFullSize = height / fontScale >= FULL_SIZE_MIN_HEIGHT;

  return (
    <>
      {isFullSize ? (
        <View style={styles.icon}>
          <HeroIcon icon={isActive ? 'crown' : 'crown-outline'} />
        </View>
      ) : null}
      <Text
        variant={isFullSize ? 'screenTitle' : 'title'}
        role="heading"
        align="center"
      >
        {t(isActive ? 'premium.active.title' : 'premium.title')}
      </Text>
      <Text
        color="onSurfaceVariant"
        align="center"
        style={isFullSize ? styles.message : styles.compactMessage}
      >
        {t(isActive ? 'premium.active.message' : 'premium.message')}
      </Text>
      {status === 'unverified' ? (
        <Banner
          message={t('premium.unverified', { days: OFFLINE_VALIDITY_DAYS })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: spacing.xl, marginBottom: spacing.md },
  message: { marginBottom: spacing.xl },
  compactMessage: { marginBottom: spacing.sm },
});
