import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { recoverFromBackup } from '../../application/backupThunks';
import { BackupFailure } from '../../components/BackupFailure';
import { BackupProgress } from '../../components/BackupProgress';
import { BackupSummary } from '../../components/BackupSummary';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { showToast } from '../../components/Toast';
import { useBackButton } from '../../hooks/useBackButton';
import { useBackupReading } from '../../hooks/useBackupReading';

/** Validates `file`, and overwrites the unreadable storage after confirmation. */
export function RecoveryImport({ file, onPickFile, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { status, progress, error, backup, summary } = useBackupReading(file);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  useBackButton(onCancel, !isConfirming);

  async function importBackup() {
    setIsImporting(true);
    const isReplaced = await dispatch(recoverFromBackup(backup));
    showToast({
      message: t(isReplaced ? 'backup.imported' : 'recovery.readableAgain'),
      tone: 'success',
    });
  }

  return (
    <Screen
      header={<TabHeader title={t('backup.importTitle')} />}
      footer={
        <ButtonRow>
          <Button
            variant="neutral"
            label={t('common.cancel')}
            onPress={onCancel}
          />
          {status === 'ready' ? (
            <Button
              label={t('recovery.useBackup')}
              onPress={() => setIsConfirming(true)}
            />
          ) : null}
        </ButtonRow>
      }
    >
      {status === 'reading' ? <BackupProgress progress={progress} /> : null}
      {status === 'failed' ? (
        <BackupFailure error={error} onAction={onPickFile} />
      ) : null}
      {status === 'ready' ? (
        <BackupSummary
          fileName={file.name}
          exportedAt={backup.exportedAt}
          summary={summary}
        />
      ) : null}
      {isConfirming ? (
        <ConfirmDialog
          destructive
          title={t('recovery.confirm.title')}
          message={t('recovery.confirm.message')}
          confirmLabel={t('backup.replace')}
          loading={isImporting}
          onConfirm={importBackup}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}
