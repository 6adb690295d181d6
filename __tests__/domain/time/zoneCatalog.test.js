import {
  getZoneCity,
  getZoneCountry,
  listZoneIds,
  resolveZoneId,
} from '../../../src/domain/time/zoneCatalog';

describe('resolveZoneId', () => {
  it.each([
    ['Asia/Tokyo', 'Asia/Tokyo'],
    ['asia/TOKYO', 'Asia/Tokyo'],
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['europe/kiev', 'Europe/Kyiv'],
    ['US/Pacific', 'America/Los_Angeles'],
    ['Etc/UTC', 'UTC'],
    ['GMT', 'UTC'],
    ['etc/gmt-9', 'Etc/GMT-9'],
  ])('resolves %s to %s', (text, expected) => {
    expect(resolveZoneId(text)).toBe(expected);
  });

  it('keeps a location that tzdata links to another country', () => {
    expect(resolveZoneId('Europe/Oslo')).toBe('Europe/Oslo');
  });

  it.each(['Mars/Olympus', 'Tokyo', '', 'constructor'])(
    'returns null for %p',
    text => {
      expect(resolveZoneId(text)).toBeNull();
    },
  );
});

describe('zone names', () => {
  it.each([
    ['en', 'Vienna', 'Austria'],
    ['de', 'Wien', 'Österreich'],
    ['es', 'Viena', 'Austria'],
    ['ja', 'ウィーン', 'オーストリア'],
    ['ko', '비엔나', '오스트리아'],
    ['zh-Hans', '维也纳', '奥地利'],
    ['zh-Hant', '維也納', '奧地利'],
  ])('names Europe/Vienna in %s', (language, city, country) => {
    expect(getZoneCity('Europe/Vienna', language)).toBe(city);
    expect(getZoneCountry('Europe/Vienna', language)).toBe(country);
  });

  it.each([
    ['Asia/Calcutta', 'Kolkata'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['America/Future_City', 'Future City'],
    ['Etc/GMT-9', 'GMT+9'],
    ['GMT+05:30', 'GMT+05:30'],
    ['UTC', 'UTC'],
  ])('shows %s as %s', (tz, expected) => {
    expect(getZoneCity(tz, 'en')).toBe(expected);
  });

  it('has a country for every zone except UTC and the fixed offsets', () => {
    const zonesWithoutCountry = listZoneIds()
      .filter(tz => !tz.startsWith('Etc/'))
      .filter(tz => getZoneCountry(tz, 'en') === null);

    expect(zonesWithoutCountry).toEqual(['UTC']);
  });
});
