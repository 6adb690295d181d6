import { PLATFORMS, startProcess } from '../../test/nativeModules/startProcess';

function loadStore(platform) {
  const { nativeModules } = startProcess(platform);
  const {
    createBackedUpKeyValueStore,
  } = require('../../src/adapters/backedUpKeyValueStore');
  return { ...nativeModules, store: createBackedUpKeyValueStore() };
}

describe.each(PLATFORMS)('on %s', platform => {
  it('reads back what it wrote', async () => {
    const { store } = loadStore(platform);
    await store.setMany({ first: '1', second: '2' });

    const entries = await store.getMany(await store.getAllKeys());

    expect(entries).toEqual({ first: '1', second: '2' });
  });

  it('writes all entries to the named database in one call', async () => {
    const { store, RNAsyncStorage } = loadStore(platform);

    await store.setMany({ first: '1', second: '2' });

    expect(RNAsyncStorage.setValues.mock.calls).toEqual([
      [
        'zonebell',
        [
          { key: 'first', value: '1' },
          { key: 'second', value: '2' },
        ],
      ],
    ]);
  });
});

it.each(['getAllKeys', 'getMany'])(
  'includes the iOS database in the system backup once, after %s',
  async method => {
    const { store, ReactNativeFs } = loadStore('ios');

    await store[method]([]);
    await store[method]([]);

    expect(ReactNativeFs.mkdir.mock.calls).toEqual([
      [
        '/app/Library/Application Support/app.zonebell/async-storage/databases/zonebell',
        { NSURLIsExcludedFromBackupKey: false },
      ],
    ]);
  },
);

it('completes the read when the backup flag cannot be cleared', async () => {
  const { store, ReactNativeFs } = loadStore('ios');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  ReactNativeFs.mkdir.mockRejectedValue(new Error('EPERM'));

  expect(await store.getAllKeys()).toEqual([]);
});

it('creates no directory on Android', async () => {
  const { store, ReactNativeFs } = loadStore('android');

  await store.getAllKeys();

  expect(ReactNativeFs.mkdir).not.toHaveBeenCalled();
});
