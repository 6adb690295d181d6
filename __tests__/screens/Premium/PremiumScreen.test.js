import { screen } from '@testing-library/react-native';

import { STORE_PLANS } from '../../../test/fakes/billing';
import { pressControl, relaunchApp, runInAct } from '../../../test/renderApp';
import { openSettings, renderAppWithStore } from '../../../test/settings';

async function openPremium() {
  await openSettings();
  await pressControl(/^Zonebell Premium, /);
}

async function renderPremium(billingState, options) {
  const phone = await renderAppWithStore(billingState, options);
  await openPremium();
  return phone.services;
}

function listOfferLabels() {
  return screen
    .queryAllByRole('radio')
    .map(({ props }) => props.accessibilityLabel);
}

describe('plans', () => {
  it('lists the prices of the store', async () => {
    await renderPremium();

    expect(listOfferLabels()).toEqual([
      'Monthly, €0.99, Renews every month',
      'Yearly, €6.99, Renews every year, Save 41%',
      'Lifetime, €14.99, Pay once',
    ]);
  });

  it('buys the first plan by default when the store has no yearly plan', async () => {
    const { billing } = await renderPremium({ plans: [STORE_PLANS[0]] });

    await pressControl('Continue');

    expect(billing.state.ownedPlan).toBe('monthly');
  });

  it('shows progress while the prices load', async () => {
    const phone = await renderAppWithStore();
    phone.services.billing.getPlans = () => new Promise(() => {});

    await openPremium();

    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
  });

  it('loads the prices on Retry after the store was unreachable', async () => {
    const { billing } = await renderPremium({ isReachable: false });
    billing.state.isReachable = true;

    await pressControl('Retry');

    expect(listOfferLabels()).toHaveLength(3);
  });
});

describe('purchase', () => {
  it.each([
    ['purchased', /^You have Premium/],
    ['pending', /^Waiting for approval or payment/],
    ['cancelled', /^Purchase cancelled/],
    ['failed', /^The purchase didn’t finish/],
  ])('reports the outcome %s', async (purchaseOutcome, expected) => {
    await renderPremium({ purchaseOutcome });

    await pressControl('Continue');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('allows no second purchase while one is pending', async () => {
    await renderPremium({ purchaseOutcome: 'pending' });

    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('replaces the pending notice when the purchase is approved', async () => {
    const { billing } = await renderPremium({ purchaseOutcome: 'pending' });
    await pressControl('Continue');

    await runInAct(() => billing.changeOwnedPlan('yearly'));

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByText(/^Waiting for/)).not.toBeOnTheScreen();
  });
});

it.each([
  [{ ownedPlan: 'lifetime' }, /^You have Premium/],
  [{ ownedPlan: 'none' }, /^No active purchase found/],
  [{ isReachable: false }, /^Purchases couldn’t be restored/],
])('reports a restore from a store with %j', async (billingState, expected) => {
  const { billing } = await renderPremium();
  Object.assign(billing.state, billingState);

  await pressControl('Restore');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('an owned subscription', () => {
  it('shows the local date on which the paid period ends', async () => {
    await renderPremium({
      ownedPlan: 'monthly',
      expiresAt: '2027-03-20T23:30:00.000Z',
    });

    expect(screen.getByText('Paid until 21 March 2027')).toBeOnTheScreen();
  });

  it('offers the lifetime plan without preselecting it', async () => {
    await renderPremium({ ownedPlan: 'monthly' });

    expect(
      screen.getByRole('radio', { name: /^Lifetime, / }),
    ).not.toBeChecked();
    expect(screen.queryByText('Continue')).not.toBeOnTheScreen();
  });

  it('shows no past date during a billing grace period', async () => {
    await renderPremium({
      ownedPlan: 'monthly',
      expiresAt: '2027-03-07T00:00:00.000Z',
    });

    expect(screen.getByText('Billed by the store')).toBeOnTheScreen();
  });

  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    ['android', 'https://play.google.com/store/account/subscriptions'],
  ])('is managed on %s at %s', async (platform, expected) => {
    const { links } = await renderPremium(
      { ownedPlan: 'yearly' },
      { platform },
    );

    await pressControl('Manage subscription', 'link');

    expect(links.state.openedUrls).toEqual([expected]);
  });

  it('explains why it has lapsed offline', async () => {
    const phone = await renderAppWithStore({ ownedPlan: 'yearly' });
    phone.services.billing.state.isReachable = false;
    phone.services.clock.setNowMs(Date.parse('2027-04-01T00:00Z'));
    await relaunchApp(phone);

    await openPremium();

    expect(screen.getByText(/confirmed for over 7 days/)).toBeOnTheScreen();
  });
});

it.each([
  ['Terms', 'Renewal'],
  ['Privacy', 'No tracking'],
])('opens %s and returns to the plans', async (linkLabel, expected) => {
  await renderPremium();

  await pressControl(linkLabel);
  expect(screen.getByText(expected)).toBeOnTheScreen();

  await pressControl('Back');
  expect(listOfferLabels()).toHaveLength(3);
});
