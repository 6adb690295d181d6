import { createAds } from '../../src/adapters/ads';
import { createFakeBilling } from '../../test/fakes/billing';
import { PlaceholderAd } from './PlaceholderAd';

const DEFAULT_STORE_DELAY_MS = 300;

/** The fake store, with latency, the simulator's connection and stored purchases. */
function createSimulatedBilling(simulator, parameters) {
  const delayMs = Number(parameters.storeDelayMs ?? DEFAULT_STORE_DELAY_MS);
  const billing = createFakeBilling({
    ownedPlan: parameters.plan ?? simulator.getState().ownedPlan ?? 'none',
    expiresAt: parameters.expiresAt ?? null,
    purchaseOutcome: parameters.purchase ?? 'purchased',
  });

  async function sendRequest(request) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    billing.state.isReachable = simulator.getState().isConnected;
    const response = await request();
    simulator.setState({ ownedPlan: billing.state.ownedPlan });
    return response;
  }

  return {
    getEntitlement: () => sendRequest(billing.getEntitlement),
    getPlans: () => sendRequest(billing.getPlans),
    purchase: plan => sendRequest(() => billing.purchase(plan)),
    restore: () => sendRequest(billing.restore),
    onEntitlementChange: billing.onEntitlementChange,
  };
}

/** Returns the preview's `billing` and `ads`. docs/premium.md lists their URL parameters. */
export function createPremiumServices(simulator) {
  const parameters = Object.fromEntries(
    new URLSearchParams(simulator.getState().query),
  );
  return {
    billing: createSimulatedBilling(simulator, parameters),
    ads:
      parameters.ad === 'placeholder'
        ? { showBanner: () => <PlaceholderAd /> }
        : createAds(),
  };
}
