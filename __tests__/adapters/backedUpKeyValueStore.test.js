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

    const entries = await store.getMany(['first', 'second']);

    expect(entries).toEqual({ first: '1', second: '2' });
  });

  it('reads null for an absent key', async () => {
    const { store } = loadStore(platform);

    expect(await store.getMany(['absent'])).toEqual({ absent: null });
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

it('includes the iOS database in the system backup after the first read', async () => {
  const { store, ReactNativeFs } = loadStore('ios');

  await store.getMany(['first']);
  await store.getMany(['first']);

  expect(ReactNativeFs.mkdir.mock.calls).toEqual([
    [
      '/app/Library/Application Support/app.zonebell/async-storage/databases/zonebell',
      { NSURLIsExcludedFromBackupKey: false },
    ],
  ]);
});

it('completes the read when the backup flag cannot be cleared', async () => {
  const { store, ReactNativeFs } = loadStore('ios');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  ReactNativeFs.mkdir.mockRejectedValue(new Error('EPERM'));

  expect(await store.getMany(['first'])).toEqual({ first: null });
});

it('creates no directory on Android', async () => {
  const { store, ReactNativeFs } = loadStore('android');

  await store.getMany(['first']);

  expect(ReactNativeFs.mkdir).not.toHaveBeenCalled();
});
