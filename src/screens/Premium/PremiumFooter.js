import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../theme/tokens';

const OUTCOME_APPEARANCE = {
  purchased: { tone: 'success' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  cancelled: { tone: 'neutral' },
  purchaseFailed: { tone: 'error' },
  restored: { tone: 'success' },
  nothingToRestore: { tone: 'neutral' },
  restoreFailed: { tone: 'error' },
};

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

/** Puts the state of `storeRequest` above the main action, and the legal links below. */
export function PremiumFooter({ storeRequest, children }) {
  const { t } = useTranslation();
  const { outcome, runningRequest } = storeRequest;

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
      {children}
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
    marginVertical: -spacing.sm,
  },
});
