import { setDateBound } from '../../../src/domain/recents/filter';

const RANGE = { fromDate: '2027-03-03', toDate: '2027-03-06' };

it.each([
  ['fromDate', '2027-03-08'],
  ['toDate', '2027-03-01'],
])('moves the other bound when %s passes it', (bound, date) => {
  expect(setDateBound(RANGE, bound, date)).toEqual({
    fromDate: date,
    toDate: date,
  });
});
