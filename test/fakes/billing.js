import { createEventSource } from './eventSource';

export const STORE_PLANS = [
  { plan: 'monthly', displayPrice: '€0.99', priceMicros: 990000 },
  { plan: 'yearly', displayPrice: '€6.99', priceMicros: 6990000 },
  { plan: 'lifetime', displayPrice: '€14.99', priceMicros: 14990000 },
];

/** An app store account. Tests change the store's behavior through `state`. */
export function createFakeBilling(overrides) {
  const entitlementChanges = createEventSource();
  const state = {
    isReachable: true,
    plans: STORE_PLANS,
    ownedPlan: 'none',
    expiresAt: null,
    /** @type {'purchased' | 'pending' | 'cancelled' | 'failed'} */
    purchaseOutcome: 'purchased',
    ...overrides,
  };

  function assertReachable() {
    if (!state.isReachable) {
      throw new Error('The store is unreachable');
    }
  }

  async function getEntitlement() {
    assertReachable();
    const { ownedPlan, expiresAt } = state;
    return { plan: ownedPlan, active: ownedPlan !== 'none', expiresAt };
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      assertReachable();
      return state.plans;
    },
    async purchase(plan) {
      assertReachable();
      if (state.purchaseOutcome === 'failed') {
        throw new Error(`The store declined the purchase of plan ${plan}`);
      }
      if (state.purchaseOutcome === 'purchased') {
        state.ownedPlan = plan;
      }
      return state.purchaseOutcome;
    },
    onEntitlementChange: entitlementChanges.subscribe,

    state,
    /** Reports an approval, or with 'none' a refund, made outside the app. */
    async changeOwnedPlan(plan) {
      state.ownedPlan = plan;
      await entitlementChanges.emit();
    },
    removeHandlers: entitlementChanges.removeHandlers,
  };
}
