import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { deleteCloudBackup } from '../../application/sync/cloudBackupThunks';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RemoteDeletionDialog } from '../../components/RemoteDeletionDialog';
import { convertUtcToWallTime } from '../../domain/zones';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';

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
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const counts = [
    t('cloudBackups.row.reminders', { count: backup.reminderCount }),
    t('cloudBackups.row.history', { count: backup.occurrenceCount }),
    t('cloudBackups.row.places', { count: backup.placeCount }),
  ];

  return (
    <View style={styles.container}>
      <ListRow
        strong
        title={name}
        subtitle={counts.join(' · ')}
        chevron={false}
        style={styles.row}
        onPress={() =>
          navigation.navigate('RestoreBackup', { backupId, name, byteCount })
        }
      />
      <IconButton
        icon="trash-can-outline"
        size={20}
        color="onSurfaceVariant"
        label={t('cloudBackups.delete.action', { name })}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion ? (
        <RemoteDeletionDialog
          title={t('cloudBackups.delete.title')}
          message={t('cloudBackups.delete.message', { name })}
          deletionThunk={deleteCloudBackup(backupId)}
          onDeleted={onDeleted}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  row: { flex: 1, paddingRight: 0 },
});
