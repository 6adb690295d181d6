import { getZoneCity } from '../../../src/domain/time/zoneCatalog';
import {
  listZonesByCity,
  searchZones,
} from '../../../src/domain/time/zoneSearch';

const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant', 'es', 'ja', 'ko', 'de'];

function runSearch(query, options) {
  return searchZones(query, {
    language: 'en',
    nowMs: Date.parse('2027-03-09'),
    ...options,
  });
}

function listResultIds(query, options) {
  return runSearch(query, options).map(({ tz }) => tz);
}

describe('searchZones', () => {
  describe.each([
    [
      'the city of a zone',
      [
        ['tokyo', 'Asia/Tokyo'],
        ['tok', 'Asia/Tokyo'],
        [' NEW york ', 'America/New_York'],
        ['sao paulo', 'America/Sao_Paulo'],
        ['東京', 'Asia/Tokyo'],
        ['서울', 'Asia/Seoul'],
        ['ろんどん', 'Europe/London'],
        ['kiev', 'Europe/Kyiv'],
      ],
    ],
    [
      'another place',
      [
        ['san francisco', 'America/Los_Angeles'],
        ['mumbai', 'Asia/Kolkata'],
        ['bali', 'Asia/Makassar'],
        ['munchen', 'Europe/Berlin'],
        ['geneva', 'Europe/Zurich'],
        ['hanoi', 'Asia/Ho_Chi_Minh'],
        ['saint louis', 'America/Chicago'],
        ['texas', 'America/Chicago'],
      ],
    ],
    [
      'a qualified place',
      [
        ['london, ontario', 'America/Toronto'],
        ['tokyo time', 'Asia/Tokyo'],
        ['stowe vermont', 'America/New_York'],
      ],
    ],
    [
      'a country',
      [
        ['india', 'Asia/Kolkata'],
        ['usa', 'America/New_York'],
        ['uk', 'Europe/London'],
        ['australia', 'Australia/Sydney'],
        ['deutschland', 'Europe/Berlin'],
        ['中国', 'Asia/Shanghai'],
      ],
    ],
    [
      'an abbreviation or zone name',
      [
        ['JST', 'Asia/Tokyo'],
        ['PST', 'America/Los_Angeles'],
        ['CST', 'America/Chicago'],
        ['EST', 'America/New_York'],
        ['CET', 'Europe/Berlin'],
        ['BST', 'Europe/London'],
        ['IST', 'Asia/Kolkata'],
        ['UTC', 'UTC'],
        ['eastern time', 'America/New_York'],
      ],
    ],
    [
      'an id',
      [
        ['Asia/Calcutta', 'Asia/Kolkata'],
        ['america/new y', 'America/New_York'],
        ['Etc/GMT-9', 'Etc/GMT-9'],
      ],
    ],
    [
      'an offset',
      [
        ['utc+9', 'Asia/Tokyo'],
        ['GMT +5:30', 'Asia/Kolkata'],
        ['utc−8', 'America/Los_Angeles'],
        ['utc-12', 'Etc/GMT+12'],
      ],
    ],
    [
      'a misspelling',
      [
        ['lodnon', 'Europe/London'],
        ['frankfrut', 'Europe/Berlin'],
        ['los angelos', 'America/Los_Angeles'],
      ],
    ],
  ])('given %s', (_, cases) => {
    it.each(cases)('ranks %p as %s', (query, expected) => {
      expect(listResultIds(query)[0]).toBe(expected);
    });
  });

  it.each([
    ['san fran', 'San Francisco'],
    ['bombay', 'Mumbai'],
    ['大阪', '大阪'],
    ['new york city', null],
    ['japan', null],
  ])('reports the matched name of %p as %p', (query, expected) => {
    expect(runSearch(query)[0].matchedName).toBe(expected);
  });

  it('lists each zone of a country once', () => {
    expect(listResultIds('portugal').sort()).toEqual([
      'Atlantic/Azores',
      'Atlantic/Madeira',
      'Europe/Lisbon',
    ]);
  });

  it('matches an offset as of nowMs', () => {
    expect(listResultIds('utc+2')).not.toContain('Europe/Berlin');
    expect(
      listResultIds('utc+2', { nowMs: Date.parse('2027-07-01') }),
    ).toContain('Europe/Berlin');
  });

  it.each([
    ['es', 'Europe/Stockholm'],
    ['en', 'Africa/Cairo'],
  ])('prefers the names of language %s', (language, expected) => {
    // Suecia or Suez.
    expect(listResultIds('sue', { language })[0]).toBe(expected);
  });

  it.each(['', '  ', '|', '.*', 'xqzzyx', 'a'.repeat(101)])(
    'finds nothing for %p',
    query => {
      expect(runSearch(query)).toEqual([]);
    },
  );

  it.each(LANGUAGES)(
    'finds every zone among the first three results for its city in %s',
    language => {
      const missedZones = listZonesByCity(language).filter(
        tz =>
          !listResultIds(getZoneCity(tz, language), { language })
            .slice(0, 3)
            .includes(tz),
      );

      expect(missedZones).toEqual([]);
    },
  );
});

describe('listZonesByCity', () => {
  it('orders zones by city', () => {
    expect(listZonesByCity('en').slice(0, 4)).toEqual([
      'Africa/Abidjan',
      'Africa/Accra',
      'America/Adak',
      'Africa/Addis_Ababa',
    ]);
  });

  it('orders by the names of the given language', () => {
    const cities = listZonesByCity('de').map(tz => getZoneCity(tz, 'de'));

    expect(cities.indexOf('Wien')).toBeGreaterThan(cities.indexOf('Warschau'));
  });

  it('includes UTC but no other fixed offset', () => {
    expect(listZonesByCity('en').filter(tz => /^(UTC|Etc)/.test(tz))).toEqual([
      'UTC',
    ]);
  });
});
