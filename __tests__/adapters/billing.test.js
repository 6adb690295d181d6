import { emitNativeEvent } from '../../test/nativeModules/eventEmitter';
import { startProcess } from '../../test/nativeModules/startProcess';

const MONTHLY_ID = 'app.zonebell.premium.monthly';
const LIFETIME_ID = 'app.zonebell.premium.lifetime';
const LIFETIME_ENTITLEMENT = {
  plan: 'lifetime',
  active: true,
  expiresAt: null,
};

let billing;
let billingModule;

beforeEach(() => {
  billingModule = startProcess('ios').nativeModules.ZonebellBilling;
  billing = require('../../src/adapters/billing').createBilling();
});

it('lists plans in a fixed order with the store prices', async () => {
  billingModule.getProducts.mockResolvedValue([
    { productId: LIFETIME_ID, displayPrice: '€14.99', priceMicros: 14990000 },
    { productId: MONTHLY_ID, displayPrice: '€0.99', priceMicros: 990000 },
  ]);

  expect(await billing.getPlans()).toEqual([
    { plan: 'monthly', displayPrice: '€0.99', priceMicros: 990000 },
    { plan: 'lifetime', displayPrice: '€14.99', priceMicros: 14990000 },
  ]);
});

it('rejects when the store offers no plan', async () => {
  await expect(billing.getPlans()).rejects.toThrow(MONTHLY_ID);
});

it("purchases the plan's product and returns the outcome", async () => {
  billingModule.purchase.mockResolvedValue('pending');

  expect(await billing.purchase('monthly')).toBe('pending');
  expect(billingModule.purchase).toHaveBeenCalledWith(MONTHLY_ID);
});

it.each([
  ['no purchase', []],
  ['an unknown product', [{ productId: 'app.zonebell.other' }]],
])('grants nothing for %s', async (_description, purchases) => {
  billingModule.getActivePurchases.mockResolvedValue(purchases);

  expect(await billing.getEntitlement()).toEqual({
    plan: 'none',
    active: false,
    expiresAt: null,
  });
});

it('keeps a subscription active past its expiry while the store lists it', async () => {
  const expiresAt = '2020-01-01T00:00:00.000Z';
  billingModule.getActivePurchases.mockResolvedValue([
    { productId: MONTHLY_ID, expiresAtMs: Date.parse(expiresAt) },
  ]);

  expect(await billing.getEntitlement()).toEqual({
    plan: 'monthly',
    active: true,
    expiresAt,
  });
});

it('prefers the lifetime plan to a subscription', async () => {
  billingModule.getActivePurchases.mockResolvedValue([
    { productId: LIFETIME_ID },
    { productId: MONTHLY_ID },
  ]);

  expect(await billing.getEntitlement()).toEqual(LIFETIME_ENTITLEMENT);
});

it('rejects when the store is unreachable', async () => {
  billingModule.getActivePurchases.mockRejectedValue(new Error('offline'));

  await expect(billing.getEntitlement()).rejects.toThrow('offline');
});

it('restores a purchase that appears after syncing with the store', async () => {
  billingModule.syncPurchases.mockImplementation(async () => {
    billingModule.getActivePurchases.mockResolvedValue([
      { productId: LIFETIME_ID },
    ]);
  });

  expect(await billing.restore()).toEqual(LIFETIME_ENTITLEMENT);
});

it('reports a change of the purchases', () => {
  const handler = jest.fn();
  billing.onEntitlementChange(handler);

  emitNativeEvent('ZonebellPurchasesChanged');

  expect(handler).toHaveBeenCalledTimes(1);
});
