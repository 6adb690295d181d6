// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { name as appName } from './app.json';
import { createAds } from './src/adapters/ads';
import { createApi } from './src/adapters/api';
import { getApiUrl } from './src/adapters/apiUrl';
import { createBackedUpKeyValueStore } from './src/adapters/backedUpKeyValueStore';
import { createBackgroundRefresh } from './src/adapters/backgroundRefresh';
import { createBilling } from './src/adapters/billing';
import { createClock } from './src/adapters/clock';
import { createDateTimeDialog } from './src/adapters/DateTimeDialog';
import { createDevice } from './src/adapters/device';
import { createFiles } from './src/adapters/files';
import { createGeolocation } from './src/adapters/geolocation';
import { createKeychain } from './src/adapters/keychain';
import { createLinks } from './src/adapters/links';
import { createNetwork } from './src/adapters/network';
import { createNotifier } from './src/adapters/notifier';
import { createPlaceMap } from './src/adapters/PlaceMap';
import { createPlaceSearch } from './src/adapters/placeSearch';
import { createSharing } from './src/adapters/sharing';
import { App } from './src/App';
import { startApplication } from './src/application/startApplication';

const apiUrl = getApiUrl();

const services = {
  ads: createAds(),
  api: createApi(apiUrl),
  backgroundRefresh: createBackgroundRefresh(),
  billing: createBilling(),
  clock: createClock(),
  device: createDevice(),
  files: createFiles(),
  geolocation: createGeolocation(),
  keychain: createKeychain(),
  keyValueStore: createBackedUpKeyValueStore(),
  links: createLinks(),
  network: createNetwork(),
  notifier: createNotifier(),
  placeSearch: createPlaceSearch(apiUrl),
  sharing: createSharing(),
  DateTimeDialog: createDateTimeDialog(),
  PlaceMap: createPlaceMap(),
};

// Started outside React, because notification buttons and background refresh
// run this file without mounting the app.
const store = startApplication(services);

function Root() {
  return (
    <SafeAreaProvider>
      <App store={store} services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
