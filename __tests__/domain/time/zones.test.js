import {
  classifyWallTime,
  convertUtcToWallDate,
  convertUtcToWallTime,
  convertWallTimeToUtc,
  findTransition,
  getOffsetMinutes,
  getZoneAbbreviation,
  isSupportedZone,
} from '../../../src/domain/time/zones';

const JANUARY_MS = Date.parse('2027-01-20T00:00Z');

describe('wall time to instant', () => {
  describe.each([
    ['Asia/Tokyo', '2027-01-20', '09:00', 'normal', '2027-01-20T00:00Z'],
    ['Asia/Kathmandu', '2027-01-20', '00:00', 'normal', '2027-01-19T18:15Z'],
    ['Europe/Berlin', '2027-03-28', '01:59', 'normal', '2027-03-28T00:59Z'],
    ['Europe/Berlin', '2027-03-28', '02:00', 'gap', '2027-03-28T01:00Z'],
    ['Europe/Berlin', '2027-03-28', '02:30', 'gap', '2027-03-28T01:30Z'],
    ['Europe/Berlin', '2027-03-28', '03:00', 'normal', '2027-03-28T01:00Z'],
    ['Europe/Berlin', '2027-10-31', '01:59', 'normal', '2027-10-30T23:59Z'],
    ['Europe/Berlin', '2027-10-31', '02:00', 'overlap', '2027-10-31T00:00Z'],
    ['Europe/Berlin', '2027-10-31', '02:59', 'overlap', '2027-10-31T00:59Z'],
    ['Europe/Berlin', '2027-10-31', '03:00', 'normal', '2027-10-31T02:00Z'],
    ['America/Santiago', '2024-09-08', '00:00', 'gap', '2024-09-08T04:00Z'],
    ['Australia/Lord_Howe', '2027-10-03', '02:15', 'gap', '2027-10-02T15:45Z'],
    ['Pacific/Apia', '2011-12-30', '09:00', 'gap', '2011-12-30T19:00Z'],
  ])('%s on %s at %s', (tz, date, time, kind, instant) => {
    it(`converts to ${instant}`, () => {
      expect(convertWallTimeToUtc(date, time, tz)).toBe(Date.parse(instant));
    });

    it(`is classified as ${kind}`, () => {
      expect(classifyWallTime(date, time, tz)).toBe(kind);
    });
  });
});

describe('instant to wall time', () => {
  describe.each([
    ['2027-01-20T00:00Z', 'Europe/Berlin', '2027-01-20', '01:00'],
    ['2027-01-20T00:00Z', 'Pacific/Pago_Pago', '2027-01-19', '13:00'],
    ['2026-12-31T10:00Z', 'Pacific/Kiritimati', '2027-01-01', '00:00'],
    ['2027-03-28T00:59:59.999Z', 'Europe/Berlin', '2027-03-28', '01:59'],
    ['2027-03-28T01:00Z', 'Europe/Berlin', '2027-03-28', '03:00'],
    ['1969-12-31T23:59:30Z', 'UTC', '1969-12-31', '23:59'],
  ])('%s in %s', (instant, tz, date, time) => {
    const instantMs = Date.parse(instant);

    it(`has the wall time ${date} ${time}`, () => {
      expect(convertUtcToWallTime(instantMs, tz)).toEqual({ date, time });
    });

    it(`has the wall date ${date}`, () => {
      expect(convertUtcToWallDate(instantMs, tz)).toBe(date);
    });
  });
});

describe('getOffsetMinutes', () => {
  it.each([
    ['UTC', 0],
    ['GMT', 0],
    ['GMT-00:00', 0],
    ['Asia/Calcutta', 330],
    ['Etc/GMT-9', 540],
    ['GMT+05:30', 330],
    ['GMT-0800', -480],
    ['+05:45', 345],
  ])('reads the device id %s as %i minutes', (tz, expected) => {
    expect(getOffsetMinutes(tz, JANUARY_MS)).toBe(expected);
  });

  it('names an unsupported zone in its error', () => {
    expect(() => getOffsetMinutes('Mars/Olympus', JANUARY_MS)).toThrow(
      'Unsupported time zone: tz="Mars/Olympus"',
    );
  });
});

describe('isSupportedZone', () => {
  it.each(['Europe/Kyiv', 'us/pacific', 'GMT+05:30'])('accepts %s', tz => {
    expect(isSupportedZone(tz)).toBe(true);
  });

  it.each(['Mars/Olympus', 'GMT+25', '', null, undefined])('rejects %p', tz => {
    expect(isSupportedZone(tz)).toBe(false);
  });
});

describe('getZoneAbbreviation', () => {
  it.each([
    ['Asia/Tokyo', '2027-01-20', 'JST'],
    ['Europe/Berlin', '2027-01-20', 'CET'],
    ['Europe/Berlin', '2027-07-20', 'CEST'],
    ['Europe/Berlin', '2015-07-20', 'CEST'],
    ['Europe/Berlin', '2050-07-20', 'CEST'],
    ['Asia/Calcutta', '2027-01-20', 'IST'],
    ['Asia/Bangkok', '2027-01-20', 'ICT'],
    ['America/Santiago', '2027-01-20', 'CLST'],
    ['America/Vancouver', '2026-07-20', 'PDT'],
    ['America/Vancouver', '2027-01-20', 'MST'],
    ['Asia/Almaty', '2027-01-20', 'GMT+5'],
    ['Asia/Tehran', '2020-07-20', 'GMT+4:30'],
    ['GMT-0330', '2027-01-20', 'GMT-3:30'],
    ['UTC', '2027-01-20', 'UTC'],
  ])('abbreviates %s on %s as %s', (tz, date, expected) => {
    expect(getZoneAbbreviation(tz, Date.parse(date))).toBe(expected);
  });
});

describe('findTransition', () => {
  const springMs = Date.parse('2027-03-28T01:00Z');
  const autumnMs = Date.parse('2027-10-31T01:00Z');

  it('returns the first of several transitions', () => {
    expect(findTransition('Europe/Berlin', JANUARY_MS, autumnMs)).toBe(
      springMs,
    );
  });

  it('excludes fromMs and includes toMs', () => {
    expect(findTransition('Europe/Berlin', springMs, autumnMs)).toBe(autumnMs);
  });

  it('returns null for a range without a transition', () => {
    expect(
      findTransition('Europe/Berlin', JANUARY_MS, springMs - 1),
    ).toBeNull();
  });
});
