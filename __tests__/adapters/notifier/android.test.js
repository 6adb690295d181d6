import { startNotifier } from '../../../test/nativeModules/startNotifier';

let phone;

beforeEach(async () => {
  phone = await startNotifier('android');
});

it('escapes markup in a title, which Android parses as HTML', async () => {
  const { notification } = await phone.scheduleNotification({
    title: '<b>R&D</b>',
  });

  expect(notification.title).toBe('&lt;b&gt;R&amp;D&lt;/b&gt;');
});

it('converts the collapsed and the expanded body to HTML', async () => {
  const { notification } = await phone.scheduleNotification({
    body: 'a<b\n&lt;',
  });

  expect(notification.body).toBe('a&lt;b<br>&amp;lt;');
  expect(notification.android.style.text).toBe('a&lt;b<br>&amp;lt;');
});

it('creates both channels with high importance and the default sound', () => {
  const { AndroidImportance } = require('react-native-notify-kit');
  const options = { importance: AndroidImportance.HIGH, sound: 'default' };

  expect([...phone.notifyKit.channels.values()]).toMatchObject([
    { id: 'due', name: 'Due reminders', ...options },
    { id: 'early', name: 'Early alerts', ...options },
  ]);
});

it.each([
  ['due', 'due', 'SET_ALARM_CLOCK'],
  ['snooze', 'due', 'SET_ALARM_CLOCK'],
  ['test', 'due', 'SET_ALARM_CLOCK'],
  ['refill', 'due', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['early', 'early', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
])(
  'delivers kind %s on channel %s with %s',
  async (kind, channelId, alarmType) => {
    const { AlarmType } = require('react-native-notify-kit');

    expect(await phone.scheduleNotification({ kind })).toMatchObject({
      notification: { android: { channelId } },
      trigger: { alarmManager: { type: AlarmType[alarmType] } },
    });
  },
);

it('adds buttons that launch no activity', async () => {
  const { notification } = await phone.scheduleNotification();

  expect(notification.android.actions).toEqual([
    { title: 'Snooze', pressAction: { id: 'snooze' } },
    { title: 'Dismiss', pressAction: { id: 'dismiss' } },
    { title: 'Done', pressAction: { id: 'done' } },
  ]);
});

it('launches the app on a tap', async () => {
  const { notification } = await phone.scheduleNotification();

  expect(notification.android.pressAction.launchActivity).toBe('default');
});

describe('getStatus', () => {
  it('reports no problem when everything is allowed', async () => {
    expect(await phone.notifier.getStatus()).toEqual({
      permission: 'granted',
      isSoundEnabled: true,
      isChannelBlocked: false,
      areExactAlarmsAllowed: true,
      isBatteryRestricted: false,
    });
  });

  it.each([
    [-1, 'undetermined'],
    [0, 'denied'],
  ])('maps authorization status %i to %s', async (status, permission) => {
    phone.notifyKit.settings.authorizationStatus = status;

    expect(await phone.notifier.getStatus()).toMatchObject({ permission });
  });

  it.each([
    ['due', { blocked: true }, { isChannelBlocked: true }],
    ['early', { blocked: true }, { isChannelBlocked: false }],
    ['due', { soundURI: undefined }, { isSoundEnabled: false }],
    ['due', { importance: 2 }, { isSoundEnabled: false }],
  ])(
    'reports channel %s with %p as %p',
    async (channelId, change, expected) => {
      Object.assign(phone.notifyKit.channels.get(channelId), change);

      expect(await phone.notifier.getStatus()).toMatchObject(expected);
    },
  );

  it('reports denied exact alarms', async () => {
    phone.notifyKit.settings.android.alarm = 0;

    const { areExactAlarmsAllowed } = await phone.notifier.getStatus();

    expect(areExactAlarmsAllowed).toBe(false);
  });

  it('reports battery optimization', async () => {
    phone.notifyKit.isBatteryOptimizationEnabled.mockResolvedValue(true);

    const { isBatteryRestricted } = await phone.notifier.getStatus();

    expect(isBatteryRestricted).toBe(true);
  });
});

describe('openSettings', () => {
  it.each([
    ['notifications', 'openNotificationSettings'],
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['battery', 'openBatteryOptimizationSettings'],
  ])('opens %s through %s', async (destination, method) => {
    await phone.notifier.openSettings(destination);

    expect(phone.notifyKit[method]).toHaveBeenCalledTimes(1);
  });

  it('opens the channel of due alerts', async () => {
    await phone.notifier.openSettings('channel');

    expect(phone.notifyKit.openNotificationSettings).toHaveBeenCalledWith(
      'due',
    );
  });
});
