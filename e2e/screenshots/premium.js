import { advanceClockTo, changeDevice } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';
import { navigateFromSettings, pressButton } from '../support/settings';

/** The Premium screen, after pressing the buttons of `labelKeys`. */
function defineState(conditions, ...labelKeys) {
  return {
    conditions: { storeDelayMs: 0, ...conditions },
    prepare: context =>
      navigateFromSettings(context, 'premium.title', ...labelKeys),
  };
}

defineScreenshots('premium', {
  plans: defineState(),
  loading: defineState({ storeDelayMs: 60000 }),
  unavailable: defineState({ offline: true }),
  purchasing: defineState({ storeDelayMs: 3000 }, 'premium.continue'),
  pending: defineState({ purchase: 'pending' }, 'premium.continue'),
  cancelled: defineState({ purchase: 'cancelled' }, 'premium.continue'),
  failed: defineState({ purchase: 'failed' }, 'premium.continue'),
  purchased: defineState({}, 'premium.continue'),
  'nothing-to-restore': defineState({}, 'premium.restore'),
  subscription: defineState({
    plan: 'yearly',
    expiresAt: '2028-01-20T10:00:00Z',
  }),
  upgrade: {
    conditions: { plan: 'monthly' },
    async prepare({ page, t }) {
      await navigateFromSettings({ page, t }, 'premium.title');
      await page
        .getByRole('radio', { name: t('premium.plans.lifetime.name') })
        .click();
    },
  },
  lifetime: defineState({ plan: 'lifetime' }),
  unverified: {
    conditions: { plan: 'lifetime', storeDelayMs: 0 },
    async prepare({ page, t }) {
      await navigateFromSettings({ page, t });
      await page
        .getByText(t('premium.active.badge'), { exact: true })
        .waitFor();
      await changeDevice(page, { isConnected: false });
      await advanceClockTo(page, '2027-03-17T08:41:00Z');
      await pressButton({ page, t }, 'premium.title');
    },
  },
  ad: { conditions: { sample: true } },
  'ad-placeholder': { conditions: { ad: 'placeholder' } },
});
