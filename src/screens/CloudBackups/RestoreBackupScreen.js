import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { downloadCloudBackup } from '../../application/sync/cloudBackupThunks';
import { BackupImport } from '../Import/BackupImport';

export function RestoreBackupScreen({ route }) {
  const { backupId, byteCount } = route.params;
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const createFile = () => ({
    name: t('cloudBackups.restore.fileName'),
    byteCount,
    readText: () => dispatch(downloadCloudBackup(backupId)),
  });
  const [file, setFile] = useState(createFile);

  return (
    <BackupImport
      title={t('cloudBackups.restore.title')}
      file={file}
      readErrorMessage={t('cloudBackups.restore.downloadFailed')}
      retryLabel={t('common.retry')}
      onRetry={() => setFile(createFile())}
    />
  );
}
