const { keyword } = require('cldr-bcp47/bcp47/timezone.json');
const { supplemental } = require('cldr-core/supplemental/metaZones.json');

const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'es', 'ja', 'ko', 'de'];

// The first id of a group is the key of that zone in CLDR's other data.
const ZONE_ID_GROUPS = Object.values(keyword.u.tz)
  .filter(entry => entry._alias)
  .map(entry => entry._alias.split(' '));

/** Returns every id that names the same location as `tz`, including `tz`. */
function listEquivalentIds(tz) {
  return ZONE_ID_GROUPS.find(group => group.includes(tz)) ?? [tz];
}

function findZoneNode(tree, tz) {
  const [cldrId] = listEquivalentIds(tz);
  return cldrId.split('/').reduce((node, key) => node?.[key], tree);
}

function loadTimeZoneNames(language) {
  const { main } = require(
    `cldr-dates-full/main/${language}/timeZoneNames.json`,
  );
  return main[language].dates.timeZoneNames;
}

function loadTerritories(language) {
  const { main } = require(
    `cldr-localenames-full/main/${language}/territories.json`,
  );
  return main[language].localeDisplayNames.territories;
}

/** CLDR omits a city name that equals the last segment of the zone id. */
function getCityName(tz, language) {
  const node = findZoneNode(loadTimeZoneNames(language).zone, tz);
  return node?.exemplarCity ?? tz.split('/').pop().replaceAll('_', ' ');
}

/** Uses "Hong Kong" and "Macao" rather than their long administrative names. */
function getCountryName(countryCode, language) {
  const territories = loadTerritories(language);
  const shortName = ['HK', 'MO'].includes(countryCode)
    ? territories[`${countryCode}-alt-short`]
    : undefined;
  return shortName ?? territories[countryCode];
}

/** Includes variants such as "UK" and "Czech Republic". */
function listCountryNames(countryCode, language) {
  return Object.entries(loadTerritories(language))
    .filter(([key]) => key.split('-')[0] === countryCode)
    .map(([, name]) => name);
}

/**
 * Returns the current metazone of `tz`, if any: CLDR's id for the zones that
 * share a name such as "Eastern Time".
 */
function findMetazone(tz) {
  const { timezone } = supplemental.metaZones.metazoneInfo;
  const usages = findZoneNode(timezone, tz) ?? [];
  return usages.map(usage => usage.usesMetazone).find(usage => !usage._to)
    ?._mzone;
}

function listMetazoneNames(metazone, language) {
  const names = loadTimeZoneNames(language).metazone[metazone];
  return Object.values(names?.long ?? {});
}

/** Returns names that belong to `tz` alone, such as "British Summer Time". */
function listZoneNames(tz, language) {
  const names = findZoneNode(loadTimeZoneNames(language).zone, tz);
  return Object.values(names?.long ?? {});
}

module.exports = {
  LANGUAGES,
  findMetazone,
  getCityName,
  getCountryName,
  listCountryNames,
  listEquivalentIds,
  listMetazoneNames,
  listZoneNames,
};
