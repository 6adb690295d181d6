import { DeleteRow } from '../../components/DeleteRow';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCloudBackup } from '../../application/sync/cloudBackupThunks';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RemoteDeletionDialog } from '../../components/RemoteDeletionDialog';
import { RowGroup } from '../../components/RowGroup';
import { convertUtcToWallTime } from '../../domain/time/zones';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToday } from '../../hooks/useToday';

function useBackupName({ createdAt }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const { deviceZone } = useTimeContext();
  const today = useToday();
  const { date, time } = convertUtcToWallTime(
    Date.parse(createdAt),
    deviceZone,
  );

  return t('cloudBackups.row.date', {
    date: formatShortDate(date, today),
    time: formatTime(time),
  });
}

export function BackupRow({ backup, onDeleted }) {
  const { id: backupId, byteCount } = backup;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useBackupName(backup);
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const counts = [
    t('backup.count.reminders', { count: backup.reminderCount }),
    t('cloudBackups.row.history', { count: backup.occurrenceCount }),
    t('backup.count.places', { count: backup.placeCount }),
  ].join(' · ');

  function openPreview() {
    closeOverlay();
    navigation.navigate('RestoreBackup', { backupId, byteCount });
  }

  return (
    <>
      <ListRow
        strong
        title={name}
        subtitle={counts}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' ? (
        <BottomSheet title={name} subtitle={counts} onClose={closeOverlay}>
          <RowGroup>
            <ListRow
              icon="backup-restore"
              title={t('cloudBackups.restore.title')}
              subtitle={t('cloudBackups.restore.hint')}
              onPress={openPreview}
            />
            <DeleteRow
              title={t('cloudBackups.delete.action')}
              onPress={() => setOverlay('deletion')}
            />
          </RowGroup>
        </BottomSheet>
      ) : null}
      {overlay === 'deletion' ? (
        <RemoteDeletionDialog
          title={t('cloudBackups.delete.title')}
          message={t('cloudBackups.delete.message', { name })}
          deletionThunk={deleteCloudBackup(backupId)}
          onDeleted={onDeleted}
          onClose={closeOverlay}
        />
      ) : null}
    </>
  );
}
