const { buildSearchTerm } = require('../../src/domain/searchText');
const { listSearchEntries } = require('./searchEntries');

const MIN_POPULATION = 1000;

function compareByPopulation(first, second) {
  return second.population - first.population;
}

/** Returns the catalog's zones with their cities, most populous zone first. */
function describeZones(catalog, allCities) {
  const zones = Object.entries(catalog.zones).map(([tz, zone]) => {
    const cities = allCities
      .filter(city => city.tz === tz)
      .sort(compareByPopulation);
    const abbreviations = catalog.periodLists[zone.periodListIndex]
      .filter(period => period.untilMs > catalog.generatedAtMs)
      .map(period => period.abbreviation);
    const population = cities.reduce((sum, city) => sum + city.population, 0);
    return { ...zone, tz, cities, abbreviations, population };
  });
  return zones.sort(compareByPopulation);
}

/** Indexes "St" and "Saint" under both spellings. */
function listTerms(name) {
  const term = buildSearchTerm(name);
  return [term, term.replace(/^st /, 'saint '), term.replace(/^saint /, 'st ')];
}

function joinTerms({ names }) {
  const terms = new Set(names.flatMap(listTerms));
  return `|${[...terms].join('|')}|`;
}

function calculateWeight({ population }) {
  return Number(Math.log10(Math.max(population, MIN_POPULATION)).toFixed(1));
}

/**
 * Builds the content of zoneSearchIndex.json. Each field of an entry is stored
 * in its own array, which loads several times faster than an array of objects.
 */
function buildSearchIndex(catalog, cities) {
  const zones = describeZones(catalog, cities);
  const zoneIds = zones.map(zone => zone.tz);
  const entries = listSearchEntries(zones)
    .filter(entry => entry.names.length > 0)
    .sort(compareByPopulation);
  return {
    zoneIds,
    terms: entries.map(joinTerms),
    weights: entries.map(calculateWeight),
    zoneIndexes: entries.map(entry =>
      entry.zoneIds.map(tz => zoneIds.indexOf(tz)),
    ),
    labels: entries.map(entry => entry.label ?? ''),
    languages: entries.map(entry => entry.language ?? ''),
  };
}

module.exports = { buildSearchIndex };
