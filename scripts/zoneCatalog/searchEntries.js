// Each function lists one kind of search entry. An entry maps `names` to
// `zoneIds`, most populous zone first. Its `population`, real or assigned,
// ranks it. `label` is shown when the entry is not the zone's own city, and
// `language` marks names that only one language uses.
const { buildSearchTerm } = require('../../src/domain/searchText');
const cldr = require('./cldr');
// Regions and resorts that the city list lacks, as 'Label|other name|...'.
const DESTINATIONS = require('./destinations.json');
// Terms that the sources lack, or that they give to a more populous zone.
const PREFERRED_TERMS = require('./preferredTerms.json');

const DESTINATION_POPULATION = 1e6;
const MAX_GROUP_POPULATION = 5e6;
const PREFERRED_TERM_POPULATION = 6e6;
const MIN_ZONE_CITY_POPULATION = 1e5;
const ZONE_ID_POPULATION = 1e4;
const ZONE_CITY_FACTOR = 3;
const ALTERNATE_NAME_FACTOR = 0.02;
const MIN_ALTERNATE_NAME_POPULATION = 4e5;

// Their names would otherwise compete with English ones for a Latin prefix.
const TAGGED_LANGUAGES = ['de', 'es'];

const LOCATION_ID_PATTERN =
  /^(Africa|America|Antarctica|Asia|Atlantic|Europe|Pacific)\//;

function listLocalizedEntries(entry, listNames) {
  const commonNames = cldr.LANGUAGES.filter(
    language => !TAGGED_LANGUAGES.includes(language),
  ).flatMap(listNames);
  const taggedEntries = TAGGED_LANGUAGES.map(language => ({
    ...entry,
    language,
    names: listNames(language).filter(name => !commonNames.includes(name)),
  }));
  return [{ ...entry, names: commonNames }, ...taggedEntries];
}

/**
 * Returns `[key, { zoneIds, population }]` for each key that zones share. The
 * population is capped, so that "to" finds Tokyo before any country or group.
 */
function groupZones(zones, listKeys) {
  const groups = new Map();
  for (const zone of zones) {
    const population = Math.min(zone.population, MAX_GROUP_POPULATION);
    for (const key of new Set(listKeys(zone).filter(Boolean))) {
      if (!groups.has(key)) {
        groups.set(key, { zoneIds: [], population });
      }
      groups.get(key).zoneIds.push(zone.tz);
    }
  }
  return [...groups];
}

/** Returns the city that a zone is named after, if the city list has it. */
function findZoneCity({ tz, cities }) {
  const term = buildSearchTerm(cldr.getCityName(tz, 'en'));
  const isZoneName = name => buildSearchTerm(name) === term;
  return (
    cities.find(city => isZoneName(city.name)) ??
    cities.find(city => city.latinNames.some(isZoneName))
  );
}

function listZoneEntries(zone) {
  const { tz } = zone;
  const cityPopulation = findZoneCity(zone)?.population ?? 0;
  const population = Math.max(
    cityPopulation * ZONE_CITY_FACTOR,
    MIN_ZONE_CITY_POPULATION,
  );
  const idNames = cldr
    .listEquivalentIds(tz)
    .filter(id => LOCATION_ID_PATTERN.test(id))
    .map(id => id.split('/').pop());
  return [
    { zoneIds: [tz], population: ZONE_ID_POPULATION, names: idNames },
    ...listLocalizedEntries({ zoneIds: [tz], population }, language => [
      zone.city[language] ?? zone.city.en,
      ...cldr.listZoneNames(tz, language),
    ]),
  ];
}

/**
 * Alternate names would be most of the index, so only large cities keep them,
 * and European ones, whose names differ most between languages (Genf, Ginebra).
 */
function listAlternateNames({ tz, name, latinNames, population }) {
  if (population < MIN_ALTERNATE_NAME_POPULATION && !tz.startsWith('Europe/')) {
    return [];
  }
  const term = buildSearchTerm(name);
  return latinNames.filter(other => buildSearchTerm(other) !== term);
}

function listCityEntries(zone) {
  const zoneCity = findZoneCity(zone);
  return zone.cities.flatMap(city => {
    const { name, cjkNames, population } = city;
    const entry = {
      zoneIds: [zone.tz],
      label: city === zoneCity ? null : name,
    };
    return [
      { ...entry, population, names: [name, ...cjkNames] },
      {
        ...entry,
        population: population * ALTERNATE_NAME_FACTOR,
        names: listAlternateNames(city),
      },
    ];
  });
}

function listCountryEntries(zones) {
  return groupZones(zones, zone => [zone.countryCode]).flatMap(
    ([countryCode, group]) =>
      listLocalizedEntries(group, language =>
        cldr.listCountryNames(countryCode, language),
      ),
  );
}

function listMetazoneEntries(zones) {
  return groupZones(zones, zone => [cldr.findMetazone(zone.tz)]).flatMap(
    ([metazone, group]) =>
      listLocalizedEntries(group, language =>
        cldr.listMetazoneNames(metazone, language),
      ),
  );
}

function listAbbreviationEntries(zones) {
  return groupZones(zones, zone => zone.abbreviations).map(
    ([abbreviation, group]) => ({
      ...group,
      names: [abbreviation],
    }),
  );
}

/** An area is the first segment of a zone id: Asia, Europe. */
function listAreaEntries(zones) {
  const listAreas = zone => [LOCATION_ID_PATTERN.exec(zone.tz)?.[1]];
  return groupZones(zones, listAreas).map(([area, group]) => ({
    ...group,
    names: [area],
  }));
}

function listCuratedEntries({ tz }) {
  const destinationEntries = (DESTINATIONS[tz] ?? []).map(destination => {
    const names = destination.split('|');
    return {
      zoneIds: [tz],
      population: DESTINATION_POPULATION,
      label: names[0],
      names,
    };
  });
  return [
    ...destinationEntries,
    {
      zoneIds: [tz],
      population: PREFERRED_TERM_POPULATION,
      names: PREFERRED_TERMS[tz] ?? [],
    },
  ];
}

/** `zones` must be ordered by descending population. */
function listSearchEntries(zones) {
  return [
    ...zones.flatMap(listZoneEntries),
    ...zones.flatMap(listCityEntries),
    ...zones.flatMap(listCuratedEntries),
    ...listCountryEntries(zones),
    ...listMetazoneEntries(zones),
    ...listAbbreviationEntries(zones),
    ...listAreaEntries(zones),
  ];
}

module.exports = { listSearchEntries };
