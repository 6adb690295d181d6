import { fireEvent, screen } from '@testing-library/react-native';

import { selectSettings } from '../../../src/application/settingsSlice';
import { updateSettings } from '../../../src/application/settingsThunks';
import { THEMES } from '../../../src/theme/themes';
import { buildReminder } from '../../../test/builders';
import {
  pressControl,
  relaunchApp,
  renderApp,
  runInAct,
} from '../../../test/renderApp';
import { openSettings, openTab } from '../../../test/settings';

const WITH_REMINDER = { records: { reminders: [buildReminder()] } };

async function renderSettings(options) {
  const phone = await renderApp(options);
  await openSettings();
  return phone;
}

/** Turns the iOS picker wheel labelled `pickerLabel` to `itemLabel`. */
function selectPickerItem(pickerLabel, itemLabel) {
  const picker = screen.getAllByLabelText(pickerLabel).at(-1);
  const { items } = picker.props;
  const newIndex = items.findIndex(({ label }) => label === itemLabel);
  const nativeEvent = { newIndex, newValue: items[newIndex].value };
  return runInAct(() => fireEvent(picker, 'change', { nativeEvent }));
}

describe('language and theme', () => {
  const expectedTextStyle = { color: THEMES.ember.colors.onSurface };

  async function selectJapaneseAndEmber() {
    await pressControl('Ember', 'radio');
    await pressControl('Language, English');
    await pressControl('日本語', 'radio');
  }

  it('apply to another screen at once', async () => {
    await renderSettings({ colorScheme: 'light' });

    await selectJapaneseAndEmber();
    await openTab('予定');

    expect(screen.getByRole('heading', { name: '予定' })).toHaveStyle(
      expectedTextStyle,
    );
  });

  it('persist after a restart', async () => {
    const phone = await renderSettings({ colorScheme: 'light' });
    await selectJapaneseAndEmber();

    await relaunchApp(phone);

    expect(screen.getByRole('heading', { name: '予定' })).toHaveStyle(
      expectedTextStyle,
    );
  });

  it('translate the notifications that are already scheduled', async () => {
    const { services } = await renderSettings(WITH_REMINDER);

    await selectJapaneseAndEmber();

    expect(services.notifier.getScheduled()[0].body).toContain('ベルリン');
    expect(services.notifier.state.labels.snooze).toBe('スヌーズ');
  });

  it.each([
    ['dark', 'Midnight'],
    ['light', 'Daylight'],
  ])('start on a %s device with the theme %s', async (colorScheme, name) => {
    await renderSettings({ colorScheme });

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it.each([
    ['de', 'AT', 'Sprache, Deutsch'],
    ['zh', 'TW', '語言, 繁體中文'],
    ['zh', 'HK', '語言, 繁體中文'],
    ['fr', 'FR', 'Language, English'],
  ])(
    'start on a %s-%s device with "%s"',
    async (languageCode, countryCode, name) => {
      await renderSettings({ locales: [{ languageCode, countryCode }] });

      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    },
  );
});

it('snoozes a notification for the selected length', async () => {
  const phone = await renderSettings(WITH_REMINDER);
  await pressControl('Snooze length, 10 min');
  await selectPickerItem('Snooze length', '30 minutes');
  await runInAct(() => phone.advanceTo('2027-03-10T07:00Z'));

  await runInAct(() => phone.services.notifier.press('snooze'));

  expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:30Z');
});

describe('default early alerts', () => {
  async function openEarlyAlerts(defaultOffsetsMin) {
    const phone = await renderSettings();
    await runInAct(() => phone.dispatch(updateSettings({ defaultOffsetsMin })));
    await pressControl(/^Early alerts, /);
    return phone;
  }

  it('are selected in a new reminder', async () => {
    await openEarlyAlerts([]);
    await selectPickerItem('Alert time', '1 hour before');
    await pressControl('Done');

    await openTab('Schedule');
    await pressControl('Create a reminder');

    expect(
      screen.getByRole('checkbox', { name: '1 hour before' }),
    ).toBeChecked();
  });

  it.each([
    ['New alert', '5 minutes before', [5, 10, 60]],
    ['10 minutes before', '1 day before', [60, 1440]],
    ['1 hour before', 'None', [10]],
  ])('with "%s" set to "%s" are %j', async (chipLabel, itemLabel, expected) => {
    const phone = await openEarlyAlerts([10, 60]);

    await pressControl(chipLabel, 'radio');
    await selectPickerItem('Alert time', itemLabel);

    expect(phone.select(selectSettings).defaultOffsetsMin).toEqual(expected);
  });

  it('are limited to six', async () => {
    await openEarlyAlerts([5, 10, 15, 30, 60]);
    await pressControl('New alert', 'radio');

    await selectPickerItem('Alert time', '1 week before');

    expect(screen.queryByText('New alert')).not.toBeOnTheScreen();
  });
});

it.each([
  [{}, 'Alert check, All set'],
  [
    { permission: 'denied', isBatteryRestricted: true },
    'Alert check, 2 to fix',
  ],
])(
  'summarizes the notifier status %j as "%s"',
  async (notifierStatus, name) => {
    await renderSettings({ notifierStatus });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);
