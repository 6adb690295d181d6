import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  selectHasReminders,
  selectOverviewAgenda,
} from '../../application/scheduleSelectors';
import { EmptyState } from '../../components/EmptyState';
import { TextButton } from '../../components/TextButton';
import { AgendaList } from './AgendaList';

function EmptyOverview({ onCreate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReminders = useSelector(selectHasReminders);
  const action = {
    actionLabel: t('schedule.empty.create'),
    onAction: onCreate,
  };

  if (hasReminders) {
    return (
      <EmptyState
        icon="calendar-check-outline"
        tone="success"
        title={t('schedule.finished.title')}
        message={t('schedule.finished.message')}
        {...action}
      >
        <TextButton
          label={t('schedule.finished.openRecents')}
          onPress={() => navigation.navigate('Recents')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="bell-ring-outline"
      title={t('schedule.empty.title')}
      message={t('schedule.empty.message')}
      {...action}
    >
      <TextButton
        label={t('schedule.empty.guide')}
        onPress={() => navigation.navigate('Guide')}
      />
      <TextButton
        label={t('schedule.empty.restore')}
        color="onSurfaceVariant"
        textVariant="captionStrong"
        onPress={() => navigation.navigate('Restore')}
      />
    </EmptyState>
  );
}

/** The All view. */
export function Overview({ onCreate }) {
  const sections = useSelector(selectOverviewAgenda);

  return (
    <AgendaList
      sections={sections}
      emptyState={<EmptyOverview onCreate={onCreate} />}
    />
  );
}
