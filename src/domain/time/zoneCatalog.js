import { memoize } from '../memoize';

function loadCatalog() {
  return require('../../generated/zoneCatalog.json');
}

const getIdsByLowerCaseName = memoize(() => {
  const idsByName = new Map();
  for (const [tz, { aliases }] of Object.entries(loadCatalog().zones)) {
    for (const name of [tz, ...aliases]) {
      idsByName.set(name.toLowerCase(), tz);
    }
  }
  return idsByName;
});

/** Returns the canonical id for an id or alias in any letter case, or null. */
export function resolveZoneId(text) {
  // Most ids are canonical, so a launch need not build the table of aliases.
  if (Object.hasOwn(loadCatalog().zones, text)) {
    return text;
  }
  return getIdsByLowerCaseName().get(text.toLowerCase()) ?? null;
}

const findZone = memoize(tz => {
  const canonicalId = resolveZoneId(tz);
  return canonicalId === null ? null : loadCatalog().zones[canonicalId];
});

/** Returns every canonical id: locations, UTC and the Etc/GMT offsets. */
export function listZoneIds() {
  return Object.keys(loadCatalog().zones);
}

/** Returns the canonical id of `tz` and then its aliases. */
export function listEquivalentZoneIds(tz) {
  const zone = findZone(tz);
  return zone ? [resolveZoneId(tz), ...zone.aliases] : [tz];
}

/** A zone outside the catalog is named by the last segment of its id. */
export function getZoneCity(tz, language) {
  const names = findZone(tz)?.city;
  if (!names) {
    return tz.split('/').pop().replace(/_/g, ' ');
  }
  return names[language] ?? names.en;
}

/** Returns null for a zone without a country, such as UTC. */
export function getZoneCountry(tz, language) {
  const countryCode = findZone(tz)?.countryCode;
  if (!countryCode) {
    return null;
  }
  const names = loadCatalog().countries[countryCode];
  return names[language] ?? names.en;
}

/** The catalog's periods cover `startMs` up to, but excluding, `endMs`. */
export function getCatalogRange() {
  const { startMs, generatedAtMs, endMs } = loadCatalog();
  return { startMs, generatedAtMs, endMs };
}

/**
 * Returns the periods of constant offset in `tz`, ascending, or an empty array
 * for a zone outside the catalog.
 *
 * @returns {{ untilMs: number, offsetMin: number, abbreviation: ?string }[]}
 */
export function listZonePeriods(tz) {
  const zone = findZone(tz);
  return zone ? loadCatalog().periodLists[zone.periodListIndex] : [];
}

/**
 * Returns the period of `tz` that contains `instantMs` or is nearest to it, or
 * null for a zone outside the catalog.
 */
export function findZonePeriod(tz, instantMs) {
  const periods = listZonePeriods(tz);
  const lastPeriod = periods[periods.length - 1] ?? null;
  return periods.find(period => instantMs < period.untilMs) ?? lastPeriod;
}
