import { useTranslation } from 'react-i18next';

import { createCloudBackup } from '../../application/sync/cloudBackupThunks';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { showToast } from '../../components/Toast';
import { useRequestErrorFormatter } from '../../hooks/useRequestErrorFormatter';
import { useThunkRequest } from '../../hooks/useThunkRequest';

export function BackUpButton({ onBackedUp }) {
  const { t } = useTranslation();
  const formatRequestError = useRequestErrorFormatter();
  const upload = useThunkRequest();

  async function handleUploaded(omittedCount) {
    await onBackedUp();
    showToast(
      omittedCount > 0
        ? {
            message: t('backup.omitted', { count: omittedCount }),
            tone: 'warning',
          }
        : { message: t('cloudBackups.backedUp'), tone: 'success' },
    );
  }

  return (
    <>
      <Button
        label={t('cloudBackups.backUpNow')}
        loading={upload.isPending}
        onPress={() => upload.send(createCloudBackup(), handleUploaded)}
      />
      {upload.error ? (
        <Banner tone="error" message={formatRequestError(upload.error)} />
      ) : null}
    </>
  );
}
