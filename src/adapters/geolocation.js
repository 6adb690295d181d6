import Geolocation from '@react-native-community/geolocation';

const PERMISSION_DENIED_CODE = 1;

// The position only ranks place search results, so a coarse one is enough.
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 20 * 1000,
  maximumAge: 10 * 60 * 1000,
};

function getCoordinates() {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'granted', lat: latitude, lon: longitude }),
      ({ code }) =>
        resolve({
          status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable',
        }),
      POSITION_OPTIONS,
    );
  });
}

export function createGeolocation() {
  return { getCoordinates };
}
