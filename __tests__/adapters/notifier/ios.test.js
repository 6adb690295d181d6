import {
  LABELS,
  startNotifier,
} from '../../../test/nativeModules/startNotifier';

let phone;

beforeEach(async () => {
  phone = await startNotifier('ios');
});

function getButtonTitles({ ios }) {
  const [categories] = phone.notifyKit.setNotificationCategories.mock.lastCall;
  const category = categories.find(({ id }) => id === ios.categoryId);
  return category.actions.map(action => action.title);
}

it('passes markup in a title unchanged', async () => {
  const { notification } = await phone.scheduleNotification({
    title: '<b>R&D</b>',
  });

  expect(notification.title).toBe('<b>R&D</b>');
});

it('plays the default sound', async () => {
  const { notification } = await phone.scheduleNotification();

  expect(notification.ios.sound).toBe('default');
});

it.each([
  ['due', 'timeSensitive'],
  ['snooze', 'timeSensitive'],
  ['test', 'timeSensitive'],
  ['early', 'active'],
  ['refill', 'active'],
])('gives kind %s the interruption level %s', async (kind, expected) => {
  const { notification } = await phone.scheduleNotification({ kind });

  expect(notification.ios.interruptionLevel).toBe(expected);
});

it.each([
  [3, 3],
  [0, 0],
  [null, undefined],
])('passes badge count %s as %s', async (badgeCount, expected) => {
  const { notification } = await phone.scheduleNotification({ badgeCount });

  expect(notification.ios.badgeCount).toBe(expected);
});

it.each([
  [true, 'true'],
  [false, 'false'],
])(
  'passes floating=%s to the trigger patch as "%s"',
  async (floating, expected) => {
    const { notification } = await phone.scheduleNotification({ floating });

    expect(notification.data.floating).toBe(expected);
  },
);

it.each([
  [
    ['snooze', 'dismiss'],
    ['Snooze', 'Dismiss'],
  ],
  [
    ['done', 'snooze', 'dismiss'],
    ['Snooze', 'Dismiss', 'Done'],
  ],
])('selects the registered category for %j', async (actions, expected) => {
  const { notification } = await phone.scheduleNotification({ actions });

  expect(getButtonTitles(notification)).toEqual(expected);
});

it('relabels the buttons of a scheduled notification', async () => {
  const { notification } = await phone.scheduleNotification();

  await phone.notifier.configure({ ...LABELS, done: 'Erledigt' });

  expect(getButtonTitles(notification)).toContain('Erledigt');
});

it('sets the icon badge', async () => {
  await phone.notifier.setBadge(4);

  expect(phone.notifyKit.setBadgeCount).toHaveBeenCalledWith(4);
});

it('reports disabled sound, and null for the Android settings', async () => {
  phone.notifyKit.settings.ios.sound = 0;

  expect(await phone.notifier.getStatus()).toEqual({
    permission: 'granted',
    isSoundEnabled: false,
    isChannelBlocked: null,
    areExactAlarmsAllowed: null,
    isBatteryRestricted: null,
  });
});

it.each(['notifications', 'backgroundRefresh'])(
  "opens the app's page in Settings for %s",
  async destination => {
    await phone.notifier.openSettings(destination);

    expect(require('react-native').Linking.openSettings).toHaveBeenCalled();
  },
);
