import { LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { getBundleId } from 'react-native-device-info';

import { createKeyValueStore, DATABASE_NAME } from './keyValueStore';

async function includeDatabaseInBackup() {
  const directory = `${LibraryDirectoryPath}/Application Support/${getBundleId()}/async-storage/databases/${DATABASE_NAME}`;
  try {
    await mkdir(directory, { NSURLIsExcludedFromBackupKey: false });
  } catch (error) {
    console.warn('Failed to include the database in the iOS backup', error);
  }
}

/**
 * The key-value store, as part of the phone's system backup. On iOS,
 * AsyncStorage excludes its directory whenever it opens the database, so the
 * flag is cleared after the first read. Android has backup rules in its
 * manifest instead.
 */
export function createBackedUpKeyValueStore() {
  const store = createKeyValueStore();
  if (Platform.OS !== 'ios') {
    return store;
  }

  let backupInclusion;
  return {
    ...store,
    async getMany(keys) {
      const values = await store.getMany(keys);
      backupInclusion ??= includeDatabaseInBackup();
      await backupInclusion;
      return values;
    },
  };
}
