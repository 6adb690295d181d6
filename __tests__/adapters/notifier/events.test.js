import {
  buildButtonEvent,
  buildDeliveryEvent,
  buildSwipeEvent,
  buildTapEvent,
} from '../../../test/nativeModules/notificationEvents';
import {
  NOTIFICATION_SUMMARY,
  NOW_MS,
  startNotifier,
} from '../../../test/nativeModules/startNotifier';
import { flushPromises } from '../../../test/phone';

describe.each([
  ['ios', 'active'],
  ['ios', 'background'],
  ['android', 'active'],
  ['android', 'background'],
])('onAction on %s in the %s state', (platform, appState) => {
  let phone;
  let payload;
  let handler;

  beforeEach(async () => {
    phone = await startNotifier(platform, { appState });
    payload = (await phone.scheduleNotification()).notification;
    handler = jest.fn();
  });

  async function registerHandler(initialNotification = null) {
    phone.notifyKit.getInitialNotification.mockResolvedValue(
      initialNotification,
    );
    phone.notifier.onAction(handler);
    await flushPromises();
  }

  it.each([
    ['open', buildTapEvent],
    ['delivered', buildDeliveryEvent],
    ['snooze', notification => buildButtonEvent(notification, 'snooze')],
    ['dismiss', notification => buildButtonEvent(notification, 'dismiss')],
    ['done', notification => buildButtonEvent(notification, 'done')],
  ])('reports %s', async (type, buildEvent) => {
    await registerHandler();

    await phone.sendNotificationEvent(buildEvent(payload));

    expect(handler.mock.calls).toEqual([
      [{ type, notification: NOTIFICATION_SUMMARY }],
    ]);
  });

  it('does not treat swiping a notification away as Dismiss', async () => {
    await registerHandler();

    await phone.sendNotificationEvent(buildSwipeEvent(payload));

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app', async () => {
    await registerHandler(buildTapEvent(payload).detail);

    expect(handler).toHaveBeenCalledWith({
      type: 'open',
      notification: NOTIFICATION_SUMMARY,
    });
  });

  it('reports a launch tap once when it also arrives as an event', async () => {
    await registerHandler(buildTapEvent(payload).detail);

    await phone.sendNotificationEvent(buildTapEvent(payload));

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports a later tap on a notification with the same id', async () => {
    await registerHandler(buildTapEvent(payload).detail);
    Date.now.mockReturnValue(NOW_MS + 60000);

    await phone.sendNotificationEvent(buildTapEvent(payload));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['a button press', { id: 'snooze' }],
    ['a replayed launch intent', undefined],
  ])(
    'ignores an initial notification from %s',
    async (_source, pressAction) => {
      await registerHandler({ notification: payload, pressAction });

      expect(handler).not.toHaveBeenCalled();
    },
  );

  it('logs a handler failure instead of rejecting', async () => {
    const error = new Error('disk full');
    jest
      .spyOn(console, 'warn')
      .mockImplementationOnce(() => {})
      .mockClear();
    handler.mockRejectedValue(error);
    await registerHandler();

    await phone.sendNotificationEvent(buildButtonEvent(payload, 'done'));

    expect(console.warn).toHaveBeenCalledWith(expect.any(String), error);
  });
});
