const { rawTimeZones } = require('@vvo/tzdb');
const moment = require('moment-timezone');

// @vvo/tzdb gives these zones the abbreviation of a zone with another offset.
const ZONES_WITHOUT_ABBREVIATION = [
  'America/Coyhaique',
  'America/Punta_Arenas',
  'Antarctica/Palmer',
  'Antarctica/Rothera',
  'Asia/Urumqi',
];

function isAlphabetic(abbreviation) {
  return /^[A-Za-z]+$/.test(abbreviation ?? '');
}

/** Returns the customary abbreviation (ICT) where tzdata has a number (+07). */
function findCustomaryAbbreviation(tz, offsetMin) {
  const zone =
    rawTimeZones.find(({ name }) => name === tz) ??
    rawTimeZones.find(({ group }) => group.includes(tz));
  if (
    !zone ||
    tz.startsWith('Etc/') ||
    ZONES_WITHOUT_ABBREVIATION.includes(tz)
  ) {
    return null;
  }
  return offsetMin === zone.rawOffsetInMinutes
    ? zone.abbreviation
    : zone.dstAbbreviation;
}

/**
 * Returns the periods of constant offset that cover `startMs` to `endMs` in
 * `tz`, ascending. `untilMs` is exclusive, and `abbreviation` may be null.
 */
function listPeriods(tz, startMs, endMs) {
  const { untils, offsets, abbrs } = moment.tz.zone(tz);
  const firstIndex = untils.findIndex(untilMs => untilMs > startMs);
  const lastIndex = untils.findIndex(untilMs => untilMs >= endMs);
  const periods = [];
  for (let index = firstIndex; index <= lastIndex; index++) {
    // moment-timezone counts minutes west of UTC.
    const offsetMin = -offsets[index];
    const candidates = [abbrs[index], findCustomaryAbbreviation(tz, offsetMin)];
    periods.push({
      untilMs: Math.min(untils[index], endMs),
      offsetMin,
      abbreviation: candidates.find(isAlphabetic) ?? null,
    });
  }
  return periods;
}

module.exports = { listPeriods };
