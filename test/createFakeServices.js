import { createFakeAds } from './fakes/ads';
import { createFakeApi } from './fakes/api';
import { createFakeBackgroundRefresh } from './fakes/backgroundRefresh';
import { createFakeBilling } from './fakes/billing';
import { createFakeClock } from './fakes/clock';
import { createFakeDevice } from './fakes/device';
import { createFakeFiles } from './fakes/files';
import { createFakeGeolocation } from './fakes/geolocation';
import { createFakeKeychain } from './fakes/keychain';
import { createFakeKeyValueStore } from './fakes/keyValueStore';
import { createFakeLinks } from './fakes/links';
import { createFakeNetwork } from './fakes/network';
import { createFakeNotifier } from './fakes/notifier';
import { createFakePlaceSearch } from './fakes/placeSearch';
import { createFakeSharing } from './fakes/sharing';

/** `server` is a fake server that several phones can share. */
export function createFakeServices({
  now = '2027-03-09T08:41:00Z',
  notifierStatus,
  storedValues,
  server,
  ...deviceState
} = {}) {
  const clock = createFakeClock(now);
  const network = createFakeNetwork();
  return {
    ads: createFakeAds(),
    api: createFakeApi({ server, clock, network }),
    backgroundRefresh: createFakeBackgroundRefresh(),
    billing: createFakeBilling(),
    clock,
    device: createFakeDevice(deviceState),
    files: createFakeFiles(),
    geolocation: createFakeGeolocation(),
    keychain: createFakeKeychain(),
    keyValueStore: createFakeKeyValueStore(storedValues),
    links: createFakeLinks(),
    network,
    notifier: createFakeNotifier(clock, notifierStatus),
    placeSearch: createFakePlaceSearch(),
    sharing: createFakeSharing(),
  };
}
