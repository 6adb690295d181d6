export function createFakeKeychain() {
  let syncKey = null;
  return {
    getSyncKey: async () => syncKey,
    async setSyncKey(key) {
      syncKey = key;
    },
  };
}
