import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';

const STATES = {
  idle: { textKey: 'intro', icon: 'map-search-outline', tone: 'primary' },
  succeeded: {
    textKey: 'noResults',
    icon: 'map-marker-question-outline',
    tone: 'neutral',
  },
  failed: { textKey: 'failed', icon: 'cloud-off-outline', tone: 'warning' },
};

/** Says why a search with `status` lists no place, and what to do next. */
export function EmptyPlaceList({ status, onEnterManually, onRetry }) {
  const { t } = useTranslation();

  if (status === 'loading') {
    return <LoadingState message={t('places.searching')} />;
  }
  const { textKey, icon, tone } = STATES[status];
  return (
    <EmptyState
      icon={icon}
      tone={tone}
      title={t(`places.${textKey}.title`)}
      message={t(`places.${textKey}.message`)}
      actionLabel={status === 'idle' ? undefined : t('places.enterAddress')}
      onAction={onEnterManually}
    >
      {status === 'failed' ? (
        <Button variant="text" label={t('common.retry')} onPress={onRetry} />
      ) : null}
    </EmptyState>
  );
}
