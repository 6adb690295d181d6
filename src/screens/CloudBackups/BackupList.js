import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HTTP_STATUS } from '../../application/httpStatus';
import { listCloudBackups } from '../../application/sync/cloudBackupThunks';
import { EmptyState } from '../../components/EmptyState';
import { Hero } from '../../components/Hero';
import { LoadingState } from '../../components/LoadingState';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useRequestErrorFormatter } from '../../hooks/useRequestErrorFormatter';
import { useThunkRequest } from '../../hooks/useThunkRequest';
import { BackUpButton } from './BackUpButton';
import { BackupRow } from './BackupRow';

function ListingFailure({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatRequestError = useRequestErrorFormatter();

  if (error.status === HTTP_STATUS.notImplemented) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('cloudBackups.unavailable.title')}
        message={t('cloudBackups.unavailable.message')}
        actionLabel={t('cloudBackups.unavailable.action')}
        onAction={() => navigation.goBack()}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="error"
      title={t('cloudBackups.loadFailed')}
      message={formatRequestError(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}

export function BackupList() {
  const { t } = useTranslation();
  const { error, send } = useThunkRequest();
  const [backups, setBackups] = useState(null);
  const loadBackups = useCallback(
    () => send(listCloudBackups(), setBackups),
    [send],
  );

  useEffect(() => {
    loadBackups();
  }, [loadBackups]);

  if (error) {
    return <ListingFailure error={error} onRetry={loadBackups} />;
  }
  if (!backups) {
    return <LoadingState />;
  }
  if (backups.length === 0) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={t('cloudBackups.empty.title')}
        message={t('cloudBackups.list.message')}
      >
        <BackUpButton onBackedUp={loadBackups} />
      </EmptyState>
    );
  }
  return (
    <>
      <Hero
        icon="backup-restore"
        title={t('cloudBackups.list.title')}
        message={t('cloudBackups.list.message')}
      />
      <BackUpButton onBackedUp={loadBackups} />
      <SectionLabel>{t('cloudBackups.list.section')}</SectionLabel>
      <RowGroup>
        {backups.map(backup => (
          <BackupRow key={backup.id} backup={backup} onDeleted={loadBackups} />
        ))}
      </RowGroup>
    </>
  );
}
