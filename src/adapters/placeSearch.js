// TODO: call the server.
export function createPlaceSearch() {
  return {};
}
