const { isDeepStrictEqual } = require('node:util');
const { getCountryCode } = require('@vvo/tzdb');
const moment = require('moment-timezone');
const {
  LANGUAGES,
  getCityName,
  getCountryName,
  listEquivalentIds,
} = require('./cldr');
const { listPeriods } = require('./periods');

const END_MS = Date.parse('2040-01-01T00:00:00Z');

function listZoneIds() {
  const locationIds = moment.tz
    .countries()
    .flatMap(countryCode => moment.tz.zonesForCountry(countryCode));
  const fixedOffsetIds = moment.tz
    .names()
    .filter(tz => /^Etc\/GMT[+-][1-9]/.test(tz));
  return [...new Set([...locationIds, ...fixedOffsetIds, 'UTC'])].sort();
}

// tzdata links are not aliases: Europe/Oslo links to Europe/Berlin.
function listAliases(tz) {
  const gmtIds = tz === 'UTC' ? listEquivalentIds('GMT') : [];
  return [...listEquivalentIds(tz), ...gmtIds].filter(id => id !== tz);
}

/** Maps each language to its name, omitting names equal to the English one. */
function buildTranslations(getName) {
  return Object.fromEntries(
    LANGUAGES.map(language => [language, getName(language)]).filter(
      ([language, name]) => language === 'en' || name !== getName('en'),
    ),
  );
}

function buildCityNames(tz) {
  if (tz.startsWith('Etc/GMT')) {
    // These ids have the POSIX sign: Etc/GMT-9 is nine hours ahead of UTC.
    const hours = -Number(tz.replace('Etc/GMT', ''));
    return { en: hours > 0 ? `GMT+${hours}` : `GMT${hours}` };
  }
  return buildTranslations(language => getCityName(tz, language));
}

/** Builds the content of zoneCatalog.json, which docs/time.md describes. */
function buildCatalog(generationDate) {
  const generatedAtMs = Date.parse(generationDate);
  const startMs = moment.utc(generatedAtMs).subtract(1, 'year').valueOf();
  const zones = {};
  const countries = {};
  const periodLists = [];

  for (const tz of listZoneIds()) {
    const periods = listPeriods(tz, startMs, END_MS);
    const hasSamePeriods = other => isDeepStrictEqual(other, periods);
    if (!periodLists.some(hasSamePeriods)) {
      periodLists.push(periods);
    }
    const countryCode = getCountryCode(tz) || null;
    if (countryCode) {
      countries[countryCode] = buildTranslations(language =>
        getCountryName(countryCode, language),
      );
    }
    zones[tz] = {
      aliases: listAliases(tz),
      city: buildCityNames(tz),
      countryCode,
      periodListIndex: periodLists.findIndex(hasSamePeriods),
    };
  }

  return {
    tzdataVersion: moment.tz.dataVersion,
    generatedAtMs,
    startMs,
    endMs: END_MS,
    zones,
    countries,
    periodLists,
  };
}

module.exports = { buildCatalog };
