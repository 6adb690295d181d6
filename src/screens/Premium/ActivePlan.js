import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectPeriodEndDate } from '../../application/premium/premiumSelectors';
import { ExternalLinkRow } from '../../components/ExternalLinkRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StatusPill } from '../../components/StatusPill';
import {
  getSubscriptionManagementUrl,
  isSubscription,
} from '../../domain/premium/premiumPlans';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

export function ActivePlan({ plan }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { device } = useServices();
  const periodEndDate = useSelector(selectPeriodEndDate);
  const planKind = isSubscription(plan) ? 'subscription' : 'lifetime';

  return (
    <RowGroup>
      <ListRow
        strong
        icon="check-circle"
        iconColor="success"
        title={t(`premium.plans.${plan}.name`)}
        subtitle={
          periodEndDate
            ? t('premium.active.paidUntil', {
                date: formatFullDate(periodEndDate),
              })
            : t(`premium.active.${planKind}`)
        }
        trailing={
          <StatusPill label={t('premium.active.badge')} tone="success" />
        }
      />
      <ExternalLinkRow
        icon="autorenew"
        title={t('premium.manage')}
        // The lifetime plan hides a subscription that may still be renewing.
        subtitle={isSubscription(plan) ? null : t('premium.manageHint')}
        url={getSubscriptionManagementUrl(device.getPlatform())}
      />
    </RowGroup>
  );
}
