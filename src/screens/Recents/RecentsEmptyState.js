import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';

export function RecentsEmptyState({ isFiltered, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('recents.noResults.title')}
        message={t('recents.noResults.message')}
        actionLabel={t('recents.noResults.action')}
        onAction={onClearFilter}
      />
    );
  }
  return (
    <EmptyState
      icon="history"
      title={t('recents.empty.title')}
      message={t('recents.empty.message')}
      actionLabel={t('recents.empty.action')}
      onAction={() => navigation.navigate('Schedule')}
    />
  );
}
