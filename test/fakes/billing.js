import { createEventSource } from './eventSource';

export function createFakeBilling() {
  const entitlementChanges = createEventSource();
  return {
    onEntitlementChange: entitlementChanges.subscribe,

    removeHandlers: entitlementChanges.removeHandlers,
  };
}
