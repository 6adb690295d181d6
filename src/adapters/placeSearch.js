import { createApiClient } from './apiClient';

/** @typedef {import('../generated/api').components['schemas']['Place']} Place */
/** @typedef {import('../generated/api').operations['searchPlaces']['parameters']['query']} SearchParameters */

const SEARCH_TIMEOUT_MS = 8000;

export function createPlaceSearch(apiUrl) {
  const client = createApiClient(apiUrl);

  return {
    /**
     * Ranks places around the optional `near`, `{ lat, lon }`, higher. Rejects
     * with ApiError.
     *
     * @returns {Promise<Place[]>}
     */
    async searchPlaces({ query, near, language, signal }) {
      /** @type {SearchParameters} */
      const params = { q: query, lat: near?.lat, lon: near?.lon, language };
      const response = await client.get('/places/search', {
        params,
        signal,
        timeout: SEARCH_TIMEOUT_MS,
      });
      return response.data;
    },
  };
}
