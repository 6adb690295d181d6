import { memoize } from '../memoize';
import { buildSearchTerm, normalizeSearchText } from '../searchText';
import { parseOffset } from './offsetText';
import {
  findZonePeriod,
  getZoneCity,
  getZoneCountry,
  listEquivalentZoneIds,
  listZoneIds,
  resolveZoneId,
} from './zoneCatalog';
import {
  findEntries,
  getMatchedName,
  listZonesByPopulation,
  loadIndex,
} from './zoneSearchIndex';

const MAX_QUERY_LENGTH = 100;
const OTHER_LANGUAGE_PENALTY = 1.5;

/** Keeps each zone's best match, and orders the zones by its score. */
function searchByName(query, language) {
  const term = buildSearchTerm(query);
  const bestMatches = new Map();
  findEntries(term).forEach(({ entry, score: entryScore }) => {
    const isOtherLanguage = entry.language && entry.language !== language;
    const penalty = isOtherLanguage ? OTHER_LANGUAGE_PENALTY : 0;
    entry.zoneIds.forEach((tz, index) => {
      // The minor zones of a large country must not displace other matches.
      const score = entryScore - penalty - Math.log(index + 1);
      const bestMatch = bestMatches.get(tz);
      if (!bestMatch || score > bestMatch.score) {
        bestMatches.set(tz, { tz, entry, score });
      }
    });
  });
  return [...bestMatches.values()]
    .sort((first, second) => second.score - first.score)
    .map(({ tz, entry }) => ({ tz, matchedName: getMatchedName(entry, term) }));
}

/** Reads the catalog, since a formatter for every zone would take too long. */
function findZonesByOffset(query, nowMs) {
  const offsetMin = parseOffset(
    normalizeSearchText(query).replace(/\s/g, '').replace(/[−–]/, '-'),
  );
  if (offsetMin === null) {
    return [];
  }
  return listZonesByPopulation().filter(
    tz => findZonePeriod(tz, nowMs).offsetMin === offsetMin,
  );
}

/** Matches a whole id or alias, or its start: 'Europe/L'. */
function findZonesById(query) {
  const prefix = query.trim().toLowerCase().replace(/ /g, '_');
  const exactId = resolveZoneId(prefix);
  if (exactId) {
    return [exactId];
  }
  return listZonesByPopulation().filter(tz =>
    listEquivalentZoneIds(tz).some(id => id.toLowerCase().startsWith(prefix)),
  );
}

/**
 * Finds zones by city, region, country, zone name, abbreviation, id or current
 * offset ('utc+9'), best first. Names match in every language, and those of
 * `language` rank higher. An empty query matches nothing.
 *
 * @returns {{ tz: string, matchedName: ?string }[]} `matchedName` is the matching
 *   place when it is not the zone's own city.
 */
export function searchZones(query, { language, nowMs }) {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const zoneIds = query.includes('/')
    ? findZonesById(query)
    : findZonesByOffset(query, nowMs);
  if (zoneIds.length > 0) {
    return zoneIds.map(tz => ({ tz, matchedName: null }));
  }
  return searchByName(query, language);
}

/** Loads the search index, so that the first keystroke does not have to. */
export function preloadZoneSearch() {
  loadIndex();
}

/** Returns UTC and every zone with a location, ordered by city in `language`. */
export const listZonesByCity = memoize(language => {
  const collator = new Intl.Collator(language);
  return listZoneIds()
    .filter(tz => tz === 'UTC' || getZoneCountry(tz, language) !== null)
    .map(tz => ({ tz, city: getZoneCity(tz, language) }))
    .sort((first, second) => collator.compare(first.city, second.city))
    .map(({ tz }) => tz);
});
