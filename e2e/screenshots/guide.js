import { defineScreenshots } from '../support/screenshots';

function defineState(scenarioId, conditions) {
  return {
    conditions,
    async prepare({ page, t }) {
      await page
        .getByRole('button', { name: t('schedule.empty.guide') })
        .click();
      await page
        .getByRole('tab', { name: t(`guide.${scenarioId}.heading`) })
        .click();
    },
  };
}

defineScreenshots('guide', {
  'client-call': defineState('clientCall'),
  'office-meeting': defineState('officeMeeting'),
  routine: defineState('routine'),
  invoice: defineState('invoice'),
  'flight-twelve-hour': defineState('flight', {
    clock: 12,
    zone: 'Asia/Kolkata',
  }),
  birthday: defineState('birthday', { zone: 'America/Los_Angeles' }),
});
