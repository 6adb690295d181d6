const { keyword } = require('cldr-bcp47/bcp47/timezone.json');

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

module.exports = {
  LANGUAGES,
  getCityName,
  getCountryName,
  listEquivalentIds,
};
