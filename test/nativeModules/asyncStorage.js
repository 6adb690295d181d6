/** The native side of AsyncStorage's named databases, reduced to one database. */
export function createAsyncStorageModule() {
  const entries = new Map();

  return {
    entries,
    // The native query returns no row for an absent key.
    getValues: async (_databaseName, keys) =>
      keys
        .filter(key => entries.has(key))
        .map(key => ({ key, value: entries.get(key) })),
    setValues: jest.fn(async (_databaseName, rows) => {
      rows.forEach(({ key, value }) => entries.set(key, value));
    }),
  };
}
