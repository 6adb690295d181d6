import { defineScreenshots } from '../support/screenshots';
import { navigateFromSettings } from '../support/settings';

/** Alert check, after pressing the buttons of `labelKeys`. */
function defineState(conditions, ...labelKeys) {
  return {
    conditions,
    prepare: context =>
      navigateFromSettings(context, 'alertCheck.title', ...labelKeys),
  };
}

defineScreenshots('alert-check', {
  'all-set': defineState({ sample: true, platform: 'ios' }),
  'inexact-alarms': defineState({ sample: true, exactAlarms: false }),
  denied: defineState({ permission: 'denied', exactAlarms: false }),
  'test-alert': defineState({}, 'alertCheck.test.send'),
});
