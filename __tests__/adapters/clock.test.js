import { startProcess } from '../../test/nativeModules/startProcess';

let phone;
let callTimes;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T06:59:40Z') });
  phone = startProcess('android');
  callTimes = [];
  const clock = require('../../src/adapters/clock').createClock();
  unsubscribe = clock.onMinuteChange(() =>
    callTimes.push(new Date(clock.getNowMs()).toISOString().slice(11, 19)),
  );
});

it('reports each minute boundary', () => {
  jest.advanceTimersByTime(90000);

  expect(callTimes).toEqual(['07:00:00', '07:01:00']);
});

it('returns to the minute boundary after the phone has slept', () => {
  phone.setAppState('background');
  jest.setSystemTime(Date.parse('2027-03-10T09:30:55Z'));

  phone.setAppState('active');
  jest.advanceTimersByTime(30000);

  expect(callTimes).toEqual(['09:31:00']);
});

it('reports nothing after unsubscribing', () => {
  unsubscribe();

  phone.setAppState('background');
  jest.advanceTimersByTime(90000);

  expect(callTimes).toEqual([]);
});
