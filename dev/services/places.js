import { createPlaceSearch } from '../../src/adapters/placeSearch';
import { createFakePlaceSearch } from '../../test/fakes/placeSearch';
import { createBrowserServices } from './browser';
import { PlaceMap } from './PlaceMap';

const INSTALLED_SCHEMES = ['comgooglemaps', 'google.navigation', 'waze'];
const BERLIN_COORDINATES = { lat: 52.521918, lon: 13.413215 };

/** Records the last URL as the simulator's `openedUrl`. Only web URLs open. */
function createLinks(simulator) {
  const { links } = createBrowserServices();
  return {
    canOpenUrl: async url =>
      INSTALLED_SCHEMES.includes(url.split(':')[0]) || links.canOpenUrl(url),
    async openUrl(url) {
      simulator.setState({ openedUrl: url });
      if (await links.canOpenUrl(url)) {
        await links.openUrl(url);
      }
    },
  };
}

/**
 * A phone in Berlin with Google Maps and Waze. The URL parameter `location` may
 * be 'denied' or 'unavailable'. Without an API, search covers a few places.
 */
export function createPlacesServices(simulator) {
  const { apiUrl, query } = simulator.getState();
  const status = new URLSearchParams(query).get('location') ?? 'granted';
  return {
    geolocation: {
      getCoordinates: async () => ({ status, ...BERLIN_COORDINATES }),
    },
    links: createLinks(simulator),
    placeSearch: apiUrl ? createPlaceSearch(apiUrl) : createFakePlaceSearch(),
    PlaceMap,
  };
}
