// TODO: hold the token, timers and socket of this process.
export function createSyncRunner() {
  return {};
}
