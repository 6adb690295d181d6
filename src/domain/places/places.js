import { normalizeSearchText } from '../searchText';
import { getCanonicalZone, isSameZone } from '../time/zoneChoices';
import { isSupportedZone } from '../time/zones';

/** The longest query that the server accepts. */
export const MAX_PLACE_QUERY_LENGTH = 200;

export function hasCoordinates({ lat, lon }) {
  return lat !== null && lon !== null;
}

/** Rounds to 0.1°, about 11 km, which tells the server a city but no address. */
export function roundCoordinates({ lat, lon }) {
  return { lat: Number(lat.toFixed(1)), lon: Number(lon.toFixed(1)) };
}

export function createManualPlace({ id, name, address }) {
  return {
    id,
    name,
    address,
    lat: null,
    lon: null,
    providerId: null,
    tz: null,
  };
}

/** Omits a zone that this device cannot resolve. */
export function convertSearchResultToPlace(result) {
  const { id, name, address, lat, lon, providerId } = result;
  const tz = isSupportedZone(result.tz) ? result.tz : null;
  return { id, name, address, lat, lon, providerId, tz };
}

/** The places whose name and address together contain every word of `query`. */
function filterPlaces(places, query) {
  const words = normalizeSearchText(query).split(/\s+/);
  return places.filter(({ name, address }) => {
    const text = normalizeSearchText(`${name} ${address}`);
    return words.every(word => text.includes(word));
  });
}

function excludePlaces(places, excludedPlaces) {
  const excludedIds = new Set(excludedPlaces.map(place => place.id));
  return places.filter(place => !excludedIds.has(place.id));
}

/** The place picker's non-empty sections. No place is listed twice. */
export function listPlaceSections(
  query,
  { selectedPlace, savedPlaces, results },
) {
  const selected = filterPlaces(selectedPlace ? [selectedPlace] : [], query);
  const saved = excludePlaces(filterPlaces(savedPlaces, query), selected);
  return [
    { key: 'selected', data: selected },
    { key: 'saved', data: saved },
    { key: 'results', data: excludePlaces(results, [...selected, ...saved]) },
  ].filter(section => section.data.length > 0);
}

/** The zone of `place` if it is known and is not `tz`, else null. */
export function suggestPlaceZone(place, tz) {
  return place.tz && !isSameZone(place.tz, tz)
    ? getCanonicalZone(place.tz)
    : null;
}
