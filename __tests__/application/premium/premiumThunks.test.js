import { selectEntitlement } from '../../../src/application/premium/entitlementSlice';
import {
  selectActivePlan,
  selectAreAdsAllowed,
} from '../../../src/application/premium/premiumSelectors';
import {
  checkEntitlement,
  purchasePlan,
  restorePurchases,
} from '../../../src/application/premium/premiumThunks';
import { createPhone, launchPhone } from '../../../test/phone';

const PURCHASE_TIME = '2027-03-01T12:00:00Z';

async function launchOwnerPhone(plan = 'lifetime') {
  const phone = await launchPhone({ now: PURCHASE_TIME });
  await phone.dispatch(purchasePlan(plan));
  return phone;
}

async function relaunchAt(phone, isoTime, { isReachable = false } = {}) {
  phone.services.billing.state.isReachable = isReachable;
  phone.services.clock.setNowMs(Date.parse(isoTime));
  await phone.launch();
}

describe('with the store unreachable', () => {
  describe.each(['monthly', 'yearly', 'lifetime'])('the %s plan', plan => {
    it('holds for exactly 7 days', async () => {
      const phone = await launchOwnerPhone(plan);

      await relaunchAt(phone, '2027-03-08T12:00:00.000Z');

      expect(phone.select(selectActivePlan)).toBe(plan);
    });

    it('lapses after 7 days', async () => {
      const phone = await launchOwnerPhone(plan);

      await relaunchAt(phone, '2027-03-08T12:00:00.001Z');

      expect(phone.select(selectActivePlan)).toBe('none');
    });
  });

  it('counts the 7 days from the last answer of the store', async () => {
    const phone = await launchOwnerPhone();
    await relaunchAt(phone, '2027-03-05T12:00Z');
    await relaunchAt(phone, '2027-03-06T12:00Z', { isReachable: true });

    await relaunchAt(phone, '2027-03-13T12:00Z');

    expect(phone.select(selectActivePlan)).toBe('lifetime');
  });

  it('keeps a subscription past its expiry date, since it may have renewed', async () => {
    const phone = await launchPhone({ now: PURCHASE_TIME });
    phone.services.billing.state.expiresAt = '2027-03-02T00:00:00.000Z';
    await phone.dispatch(purchasePlan('monthly'));

    await relaunchAt(phone, '2027-03-05T12:00Z');

    expect(phone.select(selectActivePlan)).toBe('monthly');
  });

  it('does not reactivate a lapsed plan when the clock is set back', async () => {
    const phone = await launchOwnerPhone();
    await relaunchAt(phone, '2027-03-09T12:00Z');

    await relaunchAt(phone, '2027-03-02T12:00Z');

    expect(phone.select(selectActivePlan)).toBe('none');
  });

  it.each([
    ['2026-01-03T12:00Z', 'lifetime'],
    ['2026-01-03T12:01Z', 'none'],
  ])(
    'counts the remaining 2 days on a clock set back to 1 January: %s gives %s',
    async (isoTime, expected) => {
      const phone = await launchOwnerPhone();
      await relaunchAt(phone, '2027-03-06T12:00Z');
      await relaunchAt(phone, '2026-01-01T12:00Z');

      await relaunchAt(phone, isoTime);

      expect(phone.select(selectActivePlan)).toBe(expected);
    },
  );

  it('allows ads on a first launch', async () => {
    const phone = createPhone();

    await relaunchAt(phone, PURCHASE_TIME);

    expect(phone.select(selectAreAdsAllowed)).toBe(true);
  });
});

describe('checkEntitlement', () => {
  it('reactivates a lapsed plan once the store answers', async () => {
    const phone = await launchOwnerPhone();
    await relaunchAt(phone, '2027-04-01T12:00Z');

    phone.services.billing.state.isReachable = true;
    await phone.services.backgroundRefresh.runTask();

    expect(phone.select(selectActivePlan)).toBe('lifetime');
  });

  it('ends a plan as soon as the store reports a refund', async () => {
    const phone = await launchOwnerPhone();

    await phone.services.billing.changeOwnedPlan('none');

    expect(phone.select(selectActivePlan)).toBe('none');
  });

  it('ignores an answer that was requested before a purchase', async () => {
    const phone = await launchPhone();
    let resolveRequest;
    jest.spyOn(phone.services.billing, 'getEntitlement').mockReturnValueOnce(
      new Promise(resolve => {
        resolveRequest = resolve;
      }),
    );
    const check = phone.dispatch(checkEntitlement());
    await phone.dispatch(purchasePlan('yearly'));

    resolveRequest({ plan: 'none', active: false, expiresAt: null });
    await check;

    expect(phone.select(selectActivePlan)).toBe('yearly');
  });
});

describe('purchasePlan', () => {
  it.each(['pending', 'cancelled', 'failed'])(
    'leaves the entitlement unchanged after a %s purchase',
    async purchaseOutcome => {
      const phone = await launchOwnerPhone('monthly');
      const expected = phone.select(selectEntitlement);
      phone.services.billing.state.purchaseOutcome = purchaseOutcome;

      await phone.dispatch(purchasePlan('lifetime'));

      expect(phone.select(selectEntitlement)).toBe(expected);
    },
  );

  it('grants the plan when the connection drops right after the payment', async () => {
    const phone = await launchPhone();
    jest
      .spyOn(phone.services.billing, 'getEntitlement')
      .mockRejectedValue(new Error('The store is unreachable'));

    await phone.dispatch(purchasePlan('yearly'));

    expect(phone.select(selectActivePlan)).toBe('yearly');
  });
});

it('leaves the entitlement unchanged after a failed restore', async () => {
  const phone = await launchOwnerPhone();
  const expected = phone.select(selectEntitlement);
  phone.services.billing.state.isReachable = false;

  await phone.dispatch(restorePurchases());

  expect(phone.select(selectEntitlement)).toBe(expected);
});
