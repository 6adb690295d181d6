import { v4 as createUuid } from 'uuid';

import { formatInstant, isLive } from '../../src/domain/records/records';
import { createApiError } from './apiError';

const MAX_BACKUP_COUNT = 10;

/** The `/backups` endpoints of the fake server. */
export function createBackupEndpoints(authenticate, serverState) {
  function findBackupIndex(backups, backupId) {
    const index = backups.findIndex(({ metadata }) => metadata.id === backupId);
    if (index === -1) {
      throw createApiError(404, 'not_found');
    }
    return index;
  }

  return {
    listBackups: token =>
      authenticate(token).backups.map(backup => backup.metadata),

    uploadBackup(token, text) {
      const { backups } = authenticate(token);
      const file = JSON.parse(text);
      const metadata = {
        id: createUuid(),
        createdAt: formatInstant(serverState.getNowMs()),
        byteCount: new TextEncoder().encode(text).length,
        reminderCount: file.reminders.filter(isLive).length,
        occurrenceCount: file.occurrences.filter(isLive).length,
        placeCount: file.places.filter(isLive).length,
      };
      backups.unshift({ metadata, text });
      backups.splice(MAX_BACKUP_COUNT);
      return metadata;
    },

    downloadBackup(token, backupId) {
      const { backups } = authenticate(token);
      return backups[findBackupIndex(backups, backupId)].text;
    },

    deleteBackup(token, backupId) {
      const { backups } = authenticate(token);
      backups.splice(findBackupIndex(backups, backupId), 1);
    },
  };
}
