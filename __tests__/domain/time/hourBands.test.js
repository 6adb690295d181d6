import { buildHourBands, isDaytime } from '../../../src/domain/time/hourBands';

function listHours(band, kind) {
  return band.cells
    .filter(cell => !kind || cell.kind === kind)
    .map(cell => cell.hour);
}

function buildBands(instant, tz, deviceZone = 'Europe/Berlin') {
  return buildHourBands({ dueMs: Date.parse(instant), tz, deviceZone });
}

describe('isDaytime', () => {
  it.each([
    ['06:59', false],
    ['07:00', true],
    ['21:59', true],
    ['22:00', false],
  ])('at %s is %s', (time, expected) => {
    expect(isDaytime(time)).toBe(expected);
  });
});

describe('buildHourBands', () => {
  it('centers each band on its due hour', () => {
    const { target, local } = buildBands(
      '2027-03-09T16:00Z',
      'America/New_York',
    );

    expect(target.cells).toHaveLength(15);
    expect(target.cells[7]).toEqual({ hour: 11, kind: 'work', isDue: true });
    expect(local.cells.filter(cell => cell.isDue)).toEqual([
      { hour: 17, kind: 'work', isDue: true },
    ]);
  });

  it.each([
    ['work', [9, 10, 11, 12, 13, 14, 15, 16, 17]],
    ['edge', [8, 18, 19, 20, 21]],
    ['night', [22]],
  ])('classifies the %s hours between 8 and 22', (kind, expected) => {
    const { target } = buildBands('2027-03-09T15:00Z', 'UTC');

    expect(listHours(target, kind)).toEqual(expected);
  });

  it.each([
    ['2027-03-09T00:20Z', 'Asia/Tokyo', 'Europe/Berlin', 0],
    ['2027-03-09T03:30Z', 'Asia/Kolkata', 'Europe/Berlin', -0.5],
    ['2027-03-09T04:00Z', 'Asia/Kolkata', 'Europe/Berlin', 0.5],
    ['2027-03-09T08:00Z', 'Europe/Berlin', 'Asia/Kathmandu', -0.75],
  ])(
    'at %s in %s shifts the band of %s by %d cells',
    (instant, tz, deviceZone, expected) => {
      const { target, local } = buildBands(instant, tz, deviceZone);

      expect([target.shift, local.shift]).toEqual([0, expected]);
    },
  );

  it('omits the hour that a clock change skips', () => {
    const { target } = buildBands('2027-03-28T03:00Z', 'Europe/Berlin');

    expect(listHours(target).slice(0, 8)).toEqual([21, 22, 23, 0, 1, 3, 4, 5]);
  });
});
