import { startProcess } from '../../test/nativeModules/startProcess';

let geolocation;
let locationModule;

beforeEach(() => {
  locationModule = startProcess('ios').nativeModules.RNCGeolocation;
  locationModule.getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({ coords: { latitude: 52.52, longitude: 13.4 } }),
  );
  geolocation = require('../../src/adapters/geolocation').createGeolocation();
});

it('resolves to the coordinates', async () => {
  expect(await geolocation.getCoordinates()).toEqual({
    status: 'granted',
    lat: 52.52,
    lon: 13.4,
  });
});

it('requests permission for foreground use only', async () => {
  await geolocation.getCoordinates();

  expect(locationModule.setConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

it('replaces the default timeout of ten minutes', async () => {
  await geolocation.getCoordinates();

  const [options] = locationModule.getCurrentPosition.mock.lastCall;
  expect(options.timeout).toBe(20000);
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('maps error code %i to %s', async (code, status) => {
  locationModule.getCurrentPosition.mockImplementation(
    (_options, _onSuccess, onError) => onError({ code }),
  );

  expect(await geolocation.getCoordinates()).toEqual({ status });
});
