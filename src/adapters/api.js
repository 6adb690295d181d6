// TODO: call the server.
export function createApi() {
  return {};
}
