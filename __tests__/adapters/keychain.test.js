import { startProcess } from '../../test/nativeModules/startProcess';

let keychain;
let keychainModule;

beforeEach(() => {
  keychainModule = startProcess('ios').nativeModules.RNKeychainManager;
  keychain = require('../../src/adapters/keychain').createKeychain();
});

it('resolves to null when no key is stored', async () => {
  expect(await keychain.getSyncKey()).toBeNull();
});

it('reads back the stored key', async () => {
  await keychain.setSyncKey('KEY');

  expect(await keychain.getSyncKey()).toBe('KEY');
});

it('stores the key in iCloud Keychain', async () => {
  await keychain.setSyncKey('KEY');

  const [options] = keychainModule.setGenericPasswordForOptions.mock.lastCall;
  expect(options.cloudSync).toBe(true);
});

it('rejects on a failed read instead of reporting an absent key', async () => {
  keychainModule.getGenericPasswordForOptions.mockRejectedValue(
    new Error('locked'),
  );

  await expect(keychain.getSyncKey()).rejects.toThrow('locked');
});
