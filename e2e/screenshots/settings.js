import { defineScreenshots } from '../support/screenshots';
import { navigateFromSettings } from '../support/settings';

function defineState(...labelKeys) {
  return { prepare: context => navigateFromSettings(context, ...labelKeys) };
}

defineScreenshots('settings', {
  top: defineState(),
  bottom: {
    conditions: { plan: 'yearly', exactAlarms: false },
    async prepare({ page, t }) {
      await navigateFromSettings({ page, t });
      await page
        .getByRole('button', { name: t('about.title') })
        .scrollIntoViewIfNeeded();
    },
  },
  language: defineState('settings.language'),
  snooze: defineState('settings.snooze.title'),
  'early-alerts-empty': defineState('settings.earlyAlerts.title'),
  'early-alerts': {
    async prepare({ page, t }) {
      await navigateFromSettings({ page, t }, 'settings.earlyAlerts.title');
      await page.getByRole('combobox').selectOption('10');
      await page
        .getByRole('radio', { name: t('settings.earlyAlerts.new') })
        .click();
      await page.getByRole('combobox').selectOption('60');
    },
  },
});

defineScreenshots('about', {
  overview: defineState('about.title'),
  privacy: defineState('about.title', 'about.privacy.title'),
  terms: defineState('about.title', 'about.terms.title'),
  credits: defineState('about.title', 'about.credits.title'),
  licenses: defineState('about.title', 'about.licenses.title'),
  'license-text': {
    async prepare(context) {
      await navigateFromSettings(
        context,
        'about.title',
        'about.licenses.title',
      );
      await context.page.getByRole('button', { name: ', MIT' }).first().click();
    },
  },
});
