import { screen } from '@testing-library/react-native';

import { createAds } from '../../../src/adapters/ads';
import { FAKE_AD_LABEL } from '../../../test/fakes/ads';
import { createPhone, launchPhone } from '../../../test/phone';
import {
  pressControl,
  relaunchApp,
  renderApp,
  renderPhone,
} from '../../../test/renderApp';
import { renderAppWithStore } from '../../../test/settings';

async function buyLifetimePlan() {
  const phone = await renderApp({ now: '2027-03-01T12:00Z' });
  await pressControl(FAKE_AD_LABEL, 'link');
  await pressControl(/^Lifetime, /, 'radio');
  await pressControl('Continue');
  await pressControl('Close');
  return phone;
}

async function relaunchOfflineAt(phone, isoTime) {
  phone.services.billing.state.isReachable = false;
  phone.services.clock.setNowMs(Date.parse(isoTime));
  await relaunchApp(phone);
}

function suspendEntitlementChecks(phone) {
  phone.services.billing.getEntitlement = () => new Promise(() => {});
}

it('removes the ad after a purchase', async () => {
  await buyLifetimePlan();

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText(FAKE_AD_LABEL)).not.toBeOnTheScreen();
});

it('requests no ad in a launch on day 7 offline', async () => {
  const phone = await buyLifetimePlan();
  phone.services.ads.state.requestCount = 0;

  await relaunchOfflineAt(phone, '2027-03-08T12:00Z');

  expect(phone.services.ads.state.requestCount).toBe(0);
});

it('shows the ad in a launch on day 8 offline', async () => {
  const phone = await buyLifetimePlan();

  await relaunchOfflineAt(phone, '2027-03-09T12:00Z');

  expect(screen.getByLabelText(FAKE_AD_LABEL)).toBeOnTheScreen();
});

it('requests no ad on a new installation before the store answers', async () => {
  const phone = createPhone();
  suspendEntitlementChecks(phone);

  phone.startProcess();
  await renderPhone(phone);

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(phone.services.ads.state.requestCount).toBe(0);
});

it('requests no ad while an owner who returns after a month is checked', async () => {
  const phone = await renderAppWithStore({ ownedPlan: 'yearly' });
  await screen.unmount();
  suspendEntitlementChecks(phone);
  phone.services.clock.setNowMs(Date.parse('2027-04-09T12:00Z'));

  phone.startProcess();
  await renderPhone(phone);

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(phone.services.ads.state.requestCount).toBe(0);
});

it('opens Premium from the production banner', async () => {
  const phone = await launchPhone();
  phone.services.ads = createAds();
  await renderPhone(phone);

  await pressControl('Ad, Enjoy Zonebell without ads, Go Premium');

  expect(screen.getByText('Zonebell Premium')).toBeOnTheScreen();
});
