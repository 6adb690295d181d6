import { NativeEventEmitter, NativeModules } from 'react-native';

const PURCHASES_CHANGED_EVENT = 'ZonebellPurchasesChanged';

// In ascending precedence. Both stores use the same product ids.
const PLANS = ['monthly', 'yearly', 'lifetime'];

function getProductId(plan) {
  return `app.zonebell.premium.${plan}`;
}

/** Adds `plan` to each known store item and sorts the items like `PLANS`. */
function attachPlans(items) {
  return PLANS.flatMap(plan =>
    items
      .filter(item => item.productId === getProductId(plan))
      .map(item => ({ ...item, plan })),
  );
}

/** Wraps BillingModule.swift (StoreKit 2) and BillingModule.kt (Play Billing). */
export function createBilling() {
  const { ZonebellBilling } = NativeModules;

  // The store decides what is active. During a billing grace period,
  // `expiresAt` is in the past. Google Play reports no expiry.
  async function getEntitlement() {
    const purchases = attachPlans(await ZonebellBilling.getActivePurchases());
    if (purchases.length === 0) {
      return { plan: 'none', active: false, expiresAt: null };
    }
    const { plan, expiresAtMs } = purchases.at(-1);
    const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : null;
    return { plan, active: true, expiresAt };
  }

  return {
    getEntitlement,

    async getPlans() {
      const productIds = PLANS.map(getProductId);
      const products = await ZonebellBilling.getProducts(productIds);
      if (products.length === 0) {
        throw new Error(`The store offers none of ${productIds.join(', ')}`);
      }
      return attachPlans(products).map(
        ({ plan, displayPrice, priceMicros }) => ({
          plan,
          displayPrice,
          priceMicros,
        }),
      );
    },

    purchase: plan => ZonebellBilling.purchase(getProductId(plan)),

    async restore() {
      await ZonebellBilling.syncPurchases();
      return getEntitlement();
    },

    /** Reports a renewal, a refund or the approval of a pending purchase. */
    onEntitlementChange(handler) {
      const subscription = new NativeEventEmitter(ZonebellBilling).addListener(
        PURCHASES_CHANGED_EVENT,
        () => handler(),
      );
      return () => subscription.remove();
    },
  };
}
