const MONTHS_PER_YEAR = 12;

const SUBSCRIPTION_MANAGEMENT_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

export function isSubscription(plan) {
  return plan === 'monthly' || plan === 'yearly';
}

export function getSubscriptionManagementUrl(platform) {
  return SUBSCRIPTION_MANAGEMENT_URLS[platform];
}

/** Rounds down, so that it never overstates. Null without a saving. */
function getYearlySavingPercent(storePlans) {
  const monthly = storePlans.find(({ plan }) => plan === 'monthly');
  const yearly = storePlans.find(({ plan }) => plan === 'yearly');
  if (!monthly) {
    return null;
  }
  const monthlyTotal = monthly.priceMicros * MONTHS_PER_YEAR;
  const saving = monthlyTotal - yearly.priceMicros;
  const percent = Math.floor((100 * saving) / monthlyTotal);
  return percent > 0 ? percent : null;
}

/** Google Play would bill a second subscription beside the active one. */
function canPurchase(plan, activePlan) {
  return (
    activePlan === 'none' || (plan === 'lifetime' && isSubscription(activePlan))
  );
}

/** The `storePlans` that a user with `activePlan` can buy. */
export function listOffers(storePlans, activePlan) {
  return storePlans
    .filter(({ plan }) => canPurchase(plan, activePlan))
    .map(({ plan, displayPrice }) => ({
      plan,
      displayPrice,
      savingPercent:
        plan === 'yearly' ? getYearlySavingPercent(storePlans) : null,
    }));
}

/** An owner has none, so that no button buys a second plan by accident. */
export function getDefaultOffer(offers, activePlan) {
  if (activePlan !== 'none') {
    return undefined;
  }
  return offers.find(({ plan }) => plan === 'yearly') ?? offers[0];
}
