import {
  buildNotification,
  FIRE_AT_MS,
  NOTIFICATION_SUMMARY,
  NOW_MS,
  startNotifier,
} from '../../../test/nativeModules/startNotifier';
import { PLATFORMS } from '../../../test/nativeModules/startProcess';

describe.each(PLATFORMS)('scheduling on %s', platform => {
  let notifier;
  let notifyKit;
  let scheduleNotification;

  beforeEach(async () => {
    ({ notifier, notifyKit, scheduleNotification } =
      await startNotifier(platform));
  });

  it('creates a trigger at the fire time', async () => {
    const { trigger } = await scheduleNotification();

    expect(trigger.timestamp).toBe(FIRE_AT_MS);
  });

  it('rounds the trigger up to a whole second', async () => {
    const { trigger } = await scheduleNotification({
      fireAtMs: FIRE_AT_MS + 1,
    });

    expect(trigger.timestamp).toBe(FIRE_AT_MS + 1000);
  });

  it('keeps an imminent trigger at least one second ahead', async () => {
    Date.now.mockReturnValue(FIRE_AT_MS - 5);

    const { trigger } = await scheduleNotification();

    expect(trigger.timestamp).toBe(FIRE_AT_MS + 1000);
  });

  it('lists a scheduled notification with its kind, time and target', async () => {
    await scheduleNotification();

    expect(await notifier.listScheduled()).toEqual([NOTIFICATION_SUMMARY]);
  });

  it('schedules a notification without target, body, buttons or badge', async () => {
    await scheduleNotification({
      target: null,
      body: '',
      actions: [],
      badgeCount: null,
    });

    expect(await notifier.listScheduled()).toEqual([
      { ...NOTIFICATION_SUMMARY, target: null },
    ]);
  });

  it('displays a notification whose fire time has been reached', async () => {
    await scheduleNotification({ fireAtMs: NOW_MS });

    expect(await notifier.listDisplayed()).toEqual([
      { ...NOTIFICATION_SUMMARY, fireAtMs: NOW_MS },
    ]);
  });

  it('cancels the trigger of a notification that it displays at once', async () => {
    await scheduleNotification();

    await scheduleNotification({ fireAtMs: NOW_MS });

    expect(await notifier.listScheduled()).toEqual([]);
  });

  it('returns the failed id and schedules the other notifications', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notifyKit.createTriggerNotification.mockRejectedValueOnce(new Error('I/O'));

    const failedIds = await notifier.schedule([
      buildNotification({ id: 'first' }),
      buildNotification({ id: 'second' }),
    ]);

    expect(failedIds).toEqual(['first']);
    expect([...notifyKit.triggers.keys()]).toEqual(['second']);
  });

  it('omits a displayed notification that the system posted', async () => {
    notifyKit.displayed.set('0', { notification: { id: '0', data: {} } });

    expect(await notifier.listDisplayed()).toEqual([]);
  });

  describe('with one id both displayed and scheduled', () => {
    beforeEach(async () => {
      await scheduleNotification({ fireAtMs: NOW_MS });
      await scheduleNotification();
    });

    it.each([
      ['cancel', ['due-1'], { triggerCount: 0, displayedCount: 1 }],
      ['cancel', [], { triggerCount: 1, displayedCount: 1 }],
      ['removeDisplayed', ['due-1'], { triggerCount: 1, displayedCount: 0 }],
      ['removeDisplayed', [], { triggerCount: 1, displayedCount: 1 }],
    ])('%s(%j) leaves %j', async (method, ids, expected) => {
      await notifier[method](ids);

      expect({
        triggerCount: notifyKit.triggers.size,
        displayedCount: notifyKit.displayed.size,
      }).toEqual(expected);
    });
  });
});
