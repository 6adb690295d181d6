import { startProcess } from './startProcess';

export const NOW_MS = Date.parse('2027-03-09T12:00:00Z');
export const FIRE_AT_MS = Date.parse('2027-03-10T07:00:00Z');

export const LABELS = {
  dueChannel: 'Due reminders',
  earlyChannel: 'Early alerts',
  snooze: 'Snooze',
  dismiss: 'Dismiss',
  done: 'Done',
};

/** The fields of `buildNotification()` that the notifier reports back. */
export const NOTIFICATION_SUMMARY = {
  id: 'due-1',
  kind: 'due',
  fireAtMs: FIRE_AT_MS,
  target: {
    reminderId: 'reminder-1',
    occurrenceId: 'occurrence-1',
    wallDate: '2027-03-10',
  },
};

export function buildNotification(overrides) {
  return {
    ...NOTIFICATION_SUMMARY,
    title: 'Client call',
    body: '16:00 JST · 08:00 CET',
    actions: ['snooze', 'dismiss', 'done'],
    badgeCount: 1,
    floating: false,
    ...overrides,
  };
}

/** Starts a process at `NOW_MS` with the real, configured notifier. */
export async function startNotifier(platform, options) {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  const appProcess = startProcess(platform, options);
  const notifyKit = appProcess.nativeModules.NotifeeApiModule;
  const notifier = require('../../src/adapters/notifier').createNotifier();
  await notifier.configure(LABELS);

  /** Resolves to the `{ notification, trigger }` that reached native code. */
  async function scheduleNotification(overrides) {
    const notification = buildNotification(overrides);
    await notifier.schedule([notification]);
    return notifyKit.triggers.get(notification.id);
  }

  return { ...appProcess, notifier, notifyKit, scheduleNotification };
}
