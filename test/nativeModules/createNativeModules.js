import { createAsyncStorageModule } from './asyncStorage';
import { EVENT_EMITTER_METHODS } from './eventEmitter';
import { createFileSystemModule } from './fileSystem';
import { createKeychainModule } from './keychain';
import { createNotifyKitModule } from './notifyKit';

const BACKGROUND_FETCH_AVAILABLE = 2;

/** The native modules of one phone in Berlin, by their registered names. */
export function createNativeModules() {
  return {
    NotifeeApiModule: createNotifyKitModule(),
    ReactNativeFs: createFileSystemModule(),
    RNAsyncStorage: createAsyncStorageModule(),
    RNBackgroundFetch: {
      ...EVENT_EMITTER_METHODS,
      configure: jest.fn(async () => BACKGROUND_FETCH_AVAILABLE),
      status: jest.fn(async () => BACKGROUND_FETCH_AVAILABLE),
      finish: jest.fn(),
    },
    RNCClipboard: { ...EVENT_EMITTER_METHODS, setString: jest.fn() },
    RNCGeolocation: {
      ...EVENT_EMITTER_METHODS,
      setConfiguration: jest.fn(),
      getCurrentPosition: jest.fn(),
    },
    RNCNetInfo: {
      ...EVENT_EMITTER_METHODS,
      configure() {},
      getCurrentState: jest.fn(async () => ({ isConnected: true })),
    },
    RNDeviceInfo: {
      appVersion: '1.0.0',
      bundleId: 'app.zonebell',
      model: 'Test phone',
      ...EVENT_EMITTER_METHODS,
    },
    RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
    RNKeychainManager: createKeychainModule(),
    RNLocalize: {
      getCountry: jest.fn(() => 'DE'),
      getLocales: () => [
        { languageCode: 'en', countryCode: 'DE', languageTag: 'en-DE' },
      ],
      getTimeZone: jest.fn(() => 'Europe/Berlin'),
      uses24HourClock: jest.fn(() => true),
    },
    RNMapsAirModule: {},
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async () => false,
      open: jest.fn(async () => ({ success: true })),
    },
    ZonebellBilling: {
      ...EVENT_EMITTER_METHODS,
      getProducts: jest.fn(async () => []),
      getActivePurchases: jest.fn(async () => []),
      purchase: jest.fn(async () => 'purchased'),
      syncPurchases: jest.fn(async () => {}),
    },
    ZonebellBuildSettings: {
      getConstants: jest.fn(() => ({ hasMapsKey: false })),
    },
  };
}
