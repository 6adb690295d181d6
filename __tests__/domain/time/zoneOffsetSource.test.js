const { DateTimeFormat } = Intl;

/** Loads the conversion module with empty caches, on a stubbed Intl. */
function loadZones(createFormatter) {
  jest.resetModules();
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(createFormatter);
  return require('../../../src/domain/time/zones');
}

/** The runtime knows only the keys, each with the rules of its value. */
function loadZonesWithRules(ruleZoneById) {
  return loadZones((locale, options) => {
    const timeZone = ruleZoneById[options.timeZone];
    if (!timeZone) {
      throw new Error(`Invalid timeZone: ${options.timeZone}`);
    }
    return new DateTimeFormat(locale, { ...options, timeZone });
  });
}

afterEach(() => jest.restoreAllMocks());

describe('a runtime that knows a zone under another id', () => {
  it.each([
    ['Europe/Kyiv', 'Europe/Kiev'],
    ['Europe/Kiev', 'Europe/Kyiv'],
  ])('converts %s when it knows only %s', (tz, runtimeId) => {
    const zones = loadZonesWithRules({ [runtimeId]: 'Europe/Kyiv' });

    const dueMs = zones.convertWallTimeToUtc('2027-03-10', '09:00', tz);

    expect(dueMs).toBe(Date.parse('2027-03-10T07:00Z'));
  });

  it('is still used for years before the range of the catalog', () => {
    const zones = loadZonesWithRules({ 'Europe/Kiev': 'Europe/Kyiv' });

    const dueMs = zones.convertWallTimeToUtc(
      '2020-07-10',
      '09:00',
      'Europe/Kyiv',
    );

    expect(dueMs).toBe(Date.parse('2020-07-10T06:00Z'));
  });
});

describe('a runtime with older tzdata', () => {
  // tzdata 2025c gives Vancouver the rules of Los Angeles.
  const OLD_RULES = { 'America/Vancouver': 'America/Los_Angeles' };

  it('is overridden by the catalog', () => {
    const zones = loadZonesWithRules(OLD_RULES);

    const dueMs = zones.convertWallTimeToUtc(
      '2027-01-20',
      '09:00',
      'America/Vancouver',
    );

    expect(dueMs).toBe(Date.parse('2027-01-20T16:00Z'));
  });

  it('is still used for years before the range of the catalog', () => {
    const zones = loadZonesWithRules(OLD_RULES);

    const dueMs = zones.convertWallTimeToUtc(
      '2020-07-10',
      '09:00',
      'America/Vancouver',
    );

    expect(dueMs).toBe(Date.parse('2020-07-10T16:00Z'));
  });

  it('is overridden when only the hour of its transitions is wrong', () => {
    // Beirut has the offsets of Chisinau, but changes a few hours earlier.
    const zones = loadZonesWithRules({ 'Europe/Chisinau': 'Asia/Beirut' });

    const dueMs = zones.convertWallTimeToUtc(
      '2027-03-28',
      '02:30',
      'Europe/Chisinau',
    );

    expect(dueMs).toBe(Date.parse('2027-03-28T00:30Z'));
  });

  it('converts a zone that it rejects with the catalog', () => {
    const zones = loadZonesWithRules({});

    const dueMs = zones.convertWallTimeToUtc(
      '2027-07-10',
      '09:00',
      'America/Ciudad_Juarez',
    );

    expect(dueMs).toBe(Date.parse('2027-07-10T15:00Z'));
  });
});

describe('a runtime with newer tzdata', () => {
  it('overrides the catalog after a future rule change', () => {
    const changeMs = Date.parse('2035-01-01T00:00Z');
    const zones = loadZones((locale, options) => ({
      formatToParts(instantMs) {
        const timeZone = instantMs < changeMs ? 'Asia/Tokyo' : 'Etc/GMT-10';
        const formatter = new DateTimeFormat(locale, { ...options, timeZone });
        return formatter.formatToParts(instantMs);
      },
    }));

    expect(zones.getOffsetMinutes('Asia/Tokyo', changeMs)).toBe(600);
  });

  it('converts a zone that the catalog lacks', () => {
    const zones = loadZonesWithRules({ 'Asia/Future_City': 'Asia/Tokyo' });

    const dueMs = zones.convertWallTimeToUtc(
      '2027-03-10',
      '09:00',
      'Asia/Future_City',
    );

    expect(dueMs).toBe(Date.parse('2027-03-10T00:00Z'));
  });
});

describe.each(['h24', 'h12', 'h11'])(
  'a runtime that formats with %s',
  hourCycle => {
    // Offsets are read at midnight UTC: hours 0, 9, 12 and 19 in these zones.
    it.each([
      ['UTC', 0],
      ['Asia/Tokyo', 540],
      ['Pacific/Tarawa', 720],
      ['America/Lima', -300],
    ])('yields the offset of %s', (timeZone, expected) => {
      const zones = loadZones(
        (locale, options) =>
          new DateTimeFormat(locale, { ...options, timeZone, hourCycle }),
      );

      const offsetMin = zones.getOffsetMinutes(
        'Asia/Future_City',
        Date.parse('2027-03-10'),
      );

      expect(offsetMin).toBe(expected);
    });
  },
);
