import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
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
      >
        <Button
          variant="tonal"
          label={t('recents.noResults.action')}
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="history"
      title={t('recents.empty.title')}
      message={t('recents.empty.message')}
    >
      <Button
        variant="tonal"
        label={t('recents.empty.action')}
        onPress={() => navigation.navigate('Schedule')}
      />
    </EmptyState>
  );
}
