import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsAccountUsable } from '../../application/sync/syncSelectors';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { BackupList } from './BackupList';

export function BackupListScreen({ navigation }) {
  const { t } = useTranslation();
  const isAccountUsable = useSelector(selectIsAccountUsable);

  return (
    <Screen header={<StackHeader title={t('cloudBackups.title')} />}>
      {isAccountUsable ? (
        <BackupList />
      ) : (
        <EmptyState
          icon="backup-restore"
          title={t('cloudBackups.syncOff.title')}
          message={t('cloudBackups.syncOff.message')}
          actionLabel={t('cloudBackups.syncOff.action')}
          onAction={() => navigation.navigate('Sync')}
        />
      )}
    </Screen>
  );
}
