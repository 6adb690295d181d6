import { findOffsetChange } from '../../../src/domain/time/offsetChange';
import {
  convertUtcToWallTime,
  convertWallTimeToUtc,
} from '../../../src/domain/time/zones';

function findChange({
  tz,
  time = '11:00',
  deviceZone = 'Europe/Berlin',
  previousDate,
  dates,
}) {
  const convertDate = date => convertWallTimeToUtc(date, time, tz);
  return findOffsetChange({
    tz,
    deviceZone,
    previousDueMs: previousDate ? convertDate(previousDate) : null,
    dueTimes: dates.map(convertDate),
  });
}

const TUESDAYS = [
  '2027-03-09',
  '2027-03-16',
  '2027-03-23',
  '2027-03-30',
  '2027-04-06',
];

it('reports a shift that ends when the device zone follows the target zone', () => {
  expect(findChange({ tz: 'America/New_York', dates: TUESDAYS })).toEqual({
    zone: 'America/New_York',
    transitionMs: Date.parse('2027-03-14T07:00Z'),
    shiftMin: -60,
    affectedDueTimes: [
      Date.parse('2027-03-16T15:00Z'),
      Date.parse('2027-03-23T15:00Z'),
    ],
    isLasting: false,
  });
});

it('compares the first due time with the previous occurrence', () => {
  const change = findChange({
    tz: 'Australia/Sydney',
    time: '18:00',
    deviceZone: 'Europe/Lisbon',
    previousDate: '2027-03-30',
    dates: ['2027-04-06', '2027-04-13'],
  });

  expect(change).toMatchObject({
    zone: 'Australia/Sydney',
    transitionMs: Date.parse('2027-04-03T16:00Z'),
    shiftMin: 60,
    isLasting: true,
  });
  expect(
    convertUtcToWallTime(change.affectedDueTimes[0], 'Europe/Lisbon'),
  ).toEqual({ date: '2027-04-06', time: '09:00' });
});

it('names the device zone when only its clocks change', () => {
  expect(findChange({ tz: 'Asia/Tokyo', dates: TUESDAYS })).toMatchObject({
    zone: 'Europe/Berlin',
    transitionMs: Date.parse('2027-03-28T01:00Z'),
    shiftMin: 60,
  });
});

it('reports a shift across local midnight as one hour', () => {
  const change = findChange({
    tz: 'Asia/Tokyo',
    time: '07:30',
    dates: TUESDAYS,
  });

  expect(change.shiftMin).toBe(60);
});

it('adds the shifts of zones that change in opposite directions', () => {
  const change = findChange({
    tz: 'Australia/Sydney',
    dates: ['2027-03-15', '2027-04-15'],
  });

  expect(change.shiftMin).toBe(120);
});

it('reports a half-hour change', () => {
  const change = findChange({
    tz: 'Australia/Lord_Howe',
    deviceZone: 'Asia/Tokyo',
    dates: TUESDAYS,
  });

  expect(change.shiftMin).toBe(30);
});

it('names the latest of several transitions between two occurrences', () => {
  const change = findChange({
    tz: 'Asia/Tokyo',
    dates: ['2027-01-15', '2028-07-15'],
  });

  expect(change.transitionMs).toBe(Date.parse('2028-03-26T01:00Z'));
});

it('starts the shift on the day after an occurrence in a gap', () => {
  const change = findChange({
    tz: 'Europe/Berlin',
    time: '02:30',
    deviceZone: 'Asia/Tokyo',
    dates: ['2027-03-27', '2027-03-28', '2027-03-29'],
  });

  expect(change).toMatchObject({
    transitionMs: Date.parse('2027-03-28T01:00Z'),
    shiftMin: -60,
    affectedDueTimes: [Date.parse('2027-03-29T00:30Z')],
  });
});

it.each([
  ['both zones change together', { tz: 'Europe/London', dates: TUESDAYS }],
  [
    'the reminder is in the device zone',
    { tz: 'Europe/Berlin', dates: TUESDAYS },
  ],
  [
    'neither zone changes',
    { tz: 'Asia/Tokyo', deviceZone: 'UTC', dates: TUESDAYS },
  ],
  ['there is one occurrence', { tz: 'Asia/Tokyo', dates: ['2027-03-30'] }],
  ['there is no occurrence', { tz: 'Asia/Tokyo', dates: [] }],
])('reports nothing when %s', (_, fields) => {
  expect(findChange(fields)).toBeNull();
});
