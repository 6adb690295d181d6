import { buildId } from '../builders';

const PLACES = [
  ['Tokyo', 'Japan', 35.6895, 139.6917, 'Asia/Tokyo'],
  ['Tokyo Station', 'Marunouchi, Tokyo', 35.6812, 139.7671, 'Asia/Tokyo'],
  ['Tokyo Haneda Airport', 'Tokyo, Japan', 35.5523, 139.7797, 'Asia/Tokyo'],
  ['Tokyo Tower', 'Minato, Tokyo', 35.6586, 139.7454, 'Asia/Tokyo'],
  ['Berlin Hauptbahnhof', 'Berlin, Germany', 52.525, 13.3694, 'Europe/Berlin'],
].map(([name, address, lat, lon, tz], index) => ({
  id: buildId(301 + index),
  name,
  address,
  lat,
  lon,
  providerId: null,
  tz,
}));

/** Finds a few fixed places by a part of their name, and records each request. */
export function createFakePlaceSearch() {
  const state = { requests: [] };
  return {
    async searchPlaces({ query, near, language }) {
      state.requests.push({ query, near, language });
      return PLACES.filter(({ name }) =>
        name.toLowerCase().includes(query.toLowerCase()),
      );
    },

    state,
  };
}
