// TODO: answer push and pull from memory.
export function createFakeApi() {
  return {};
}
