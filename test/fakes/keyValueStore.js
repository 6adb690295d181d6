export function createFakeKeyValueStore(initialValues) {
  const values = { ...initialValues };
  return {
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
    async setMany(entries) {
      Object.assign(values, entries);
    },

    values,
  };
}
