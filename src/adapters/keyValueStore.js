import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const DATABASE_NAME = 'zonebell';

/**
 * A named database writes `setMany` in one transaction. The library's default
 * export does not on iOS.
 */
export function createKeyValueStore() {
  const database = createAsyncStorage(DATABASE_NAME);
  return {
    async getMany(keys) {
      // The native query returns no row for an absent key.
      const values = await database.getMany(keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    setMany: entries => database.setMany(entries),
  };
}
