// TODO: check the entitlement with the store.
export function checkEntitlement() {
  return async () => {};
}
