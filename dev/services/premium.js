/** Returns the preview's premium services. dev/index.js passes the simulator. */
export function createPremiumServices() {
  return {};
}
