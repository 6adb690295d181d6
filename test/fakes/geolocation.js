export function createFakeGeolocation() {
  const state = {
    result: { status: 'granted', lat: 52.521918, lon: 13.413215 },
  };
  return { getCoordinates: async () => state.result, state };
}
