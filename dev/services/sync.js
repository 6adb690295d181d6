/** Returns the preview's sync services. dev/index.js passes the simulator. */
export function createSyncServices() {
  return {};
}
