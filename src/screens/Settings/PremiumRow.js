import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectActivePlan } from '../../application/premium/premiumSelectors';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';

export function PremiumRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = useSelector(selectActivePlan);
  const isActive = plan !== 'none';

  return (
    <ListRow
      icon="crown-outline"
      title={t('premium.title')}
      subtitle={t(isActive ? `premium.plans.${plan}.name` : 'premium.benefit')}
      trailing={
        isActive && (
          <StatusPill label={t('premium.active.badge')} tone="success" />
        )
      }
      onPress={() => navigation.navigate('Premium')}
    />
  );
}
