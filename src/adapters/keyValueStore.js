import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const DATABASE_NAME = 'zonebell';

/**
 * A named database writes `setMany` in one transaction. The library's default
 * export does not on iOS.
 */
export function createKeyValueStore() {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    getAllKeys: () => database.getAllKeys(),
    getMany: keys => database.getMany(keys),
    setMany: entries => database.setMany(entries),
  };
}
