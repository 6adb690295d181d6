import { startProcess } from '../../test/nativeModules/startProcess';

let phone;
let device;

beforeEach(() => {
  phone = startProcess('ios');
  device = require('../../src/adapters/device').createDevice();
});

it('reads the time zone again on every call', () => {
  device.getTimeZone();
  phone.nativeModules.RNLocalize.getTimeZone.mockReturnValue('Asia/Tokyo');

  expect(device.getTimeZone()).toBe('Asia/Tokyo');
});

it.each([
  ['DE', 1],
  ['CN', 1],
  ['UN', 1],
  ['MV', 5],
  ['EG', 6],
  ['US', 7],
  ['JP', 7],
  ['KE', 7],
])('starts the week in region %s on weekday %i', (region, expected) => {
  phone.nativeModules.RNLocalize.getCountry.mockReturnValue(region);

  expect(device.getFirstWeekday()).toBe(expected);
});

it('reports the app version and the model', () => {
  expect([device.getAppVersion(), device.getModel()]).toEqual([
    '1.0.0',
    'Test phone',
  ]);
});

it('reports leaving and entering the foreground once each', () => {
  const handler = jest.fn();
  device.onForegroundChange(handler);

  ['inactive', 'background', 'inactive', 'active'].forEach(phone.setAppState);

  expect(handler.mock.calls).toEqual([[false], [true]]);
});

it('reports no foreground change after unsubscribing', () => {
  const handler = jest.fn();
  const unsubscribe = device.onForegroundChange(handler);

  unsubscribe();
  phone.setAppState('background');

  expect(handler).not.toHaveBeenCalled();
});
