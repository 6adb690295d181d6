import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

const ACCOUNT_NAME = 'sync-key';

// `cloudSync` is part of the item's identity, so every call passes it. The
// default accessibility allows both iCloud Keychain and background reads.
const ITEM_OPTIONS = { service: 'app.zonebell.sync', cloudSync: true };

export function createKeychain() {
  return {
    /** Resolves to null when no key is stored; rejects when the read fails. */
    async getSyncKey() {
      const credentials = await getGenericPassword(ITEM_OPTIONS);
      return credentials ? credentials.password : null;
    },

    async setSyncKey(syncKey) {
      await setGenericPassword(ACCOUNT_NAME, syncKey, ITEM_OPTIONS);
    },
  };
}
