import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { refreshSchedule } from '../../application/refreshSchedule';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFilePicker } from '../../hooks/useFilePicker';
import { RecoveryImport } from './RecoveryImport';

/** Replaces the whole app, navigation included, while the storage is unreadable. */
export function RecoveryScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { file, pickFile, clearFile } = useFilePicker();
  const [retryStatus, setRetryStatus] = useState('idle');

  async function retryRead() {
    setRetryStatus('running');
    const isLoaded = await dispatch(refreshSchedule());
    setRetryStatus(isLoaded ? 'idle' : 'failed');
  }

  if (file) {
    return (
      <RecoveryImport file={file} onPickFile={pickFile} onCancel={clearFile} />
    );
  }
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common.retry')}
            loading={retryStatus === 'running'}
            onPress={retryRead}
          />
          <Button
            variant="text"
            label={t('recovery.import')}
            onPress={pickFile}
          />
        </>
      }
    >
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
      />
      {retryStatus === 'failed' ? (
        <Banner tone="error" message={t('recovery.retryFailed')} />
      ) : null}
    </Screen>
  );
}
