import { resolveZoneId } from './zoneCatalog';
import { getOffsetMinutes } from './zones';
import { listZonesByCity, searchZones } from './zoneSearch';

/** A zone outside the catalog is its own canonical id. */
export function getCanonicalZone(tz) {
  return resolveZoneId(tz) ?? tz;
}

export function isSameZone(tz, otherZone) {
  return getCanonicalZone(tz) === getCanonicalZone(otherZone);
}

/** Negative when `tz` is behind `deviceZone` at `instantMs`. */
export function getMinutesAhead(tz, deviceZone, instantMs) {
  return (
    getOffsetMinutes(tz, instantMs) - getOffsetMinutes(deviceZone, instantMs)
  );
}

function listBrowsingSections({ recentZones, deviceZone, language }) {
  const currentZone = getCanonicalZone(deviceZone);
  const otherRecentZones = recentZones
    .map(getCanonicalZone)
    .filter(tz => tz !== currentZone);
  return [
    { key: 'recent', data: [...new Set(otherRecentZones)].map(tz => ({ tz })) },
    {
      key: 'current',
      data: [{ tz: currentZone }, { tz: currentZone, floating: true }],
    },
    { key: 'all', data: listZonesByCity(language).map(tz => ({ tz })) },
  ];
}

/**
 * The zone picker's non-empty sections, each of `{ tz, floating, matchedName }`
 * choices. `options` is `{ recentZones, deviceZone, language, nowMs }`.
 */
export function listZoneSections(query, options) {
  const sections = query.trim()
    ? [{ key: 'results', data: searchZones(query, options) }]
    : listBrowsingSections(options);
  return sections.filter(section => section.data.length > 0);
}

export function isZoneChoiceSelected(choice, { tz, floating }) {
  return choice.floating ? floating : !floating && isSameZone(choice.tz, tz);
}
