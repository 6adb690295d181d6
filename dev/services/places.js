/** Returns the preview's places services. dev/index.js passes the simulator. */
export function createPlacesServices() {
  return {};
}
