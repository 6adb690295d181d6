import { createEventSource } from './eventSource';

function sortByFireTime(notificationsById) {
  return [...notificationsById.values()].sort(
    (notification, other) => notification.fireAtMs - other.fireAtMs,
  );
}

/** Holds notifications as an operating system does, across app launches. */
export function createFakeNotifier(clock, statusOverrides) {
  const actions = createEventSource();
  const scheduled = new Map();
  const displayed = new Map();
  const state = {
    status: {
      permission: 'granted',
      isSoundEnabled: true,
      isChannelBlocked: null,
      areExactAlarmsAllowed: null,
      isBatteryRestricted: null,
      ...statusOverrides,
    },
    permissionAnswer: 'granted',
    permissionRequestCount: 0,
    badgeCount: 0,
    labels: null,
    openedSettings: [],
    /** Every notification that has rung, in order. */
    delivered: [],
  };

  function display(notification) {
    scheduled.delete(notification.id);
    displayed.set(notification.id, notification);
    state.delivered.push(notification);
    state.badgeCount = notification.badgeCount ?? state.badgeCount;
  }

  return {
    async configure(labels) {
      state.labels = labels;
    },
    async schedule(notifications) {
      for (const notification of notifications) {
        if (notification.fireAtMs > clock.getNowMs()) {
          scheduled.set(notification.id, notification);
        } else {
          display(notification);
        }
      }
      return [];
    },
    cancel: async ids => ids.forEach(id => scheduled.delete(id)),
    listScheduled: async () => sortByFireTime(scheduled),
    listDisplayed: async () => sortByFireTime(displayed),
    removeDisplayed: async ids => ids.forEach(id => displayed.delete(id)),
    async setBadge(badgeCount) {
      state.badgeCount = badgeCount;
    },
    onAction: actions.subscribe,
    getStatus: async () => ({ ...state.status }),
    async requestPermission() {
      state.permissionRequestCount += 1;
      state.status.permission = state.permissionAnswer;
    },
    async openSettings(page) {
      state.openedSettings.push(page);
    },

    state,
    getScheduled: () => sortByFireTime(scheduled),
    getDisplayed: () => sortByFireTime(displayed),
    /** Displays the due triggers without waking the app, as iOS does. */
    deliverDue() {
      sortByFireTime(scheduled)
        .filter(notification => notification.fireAtMs <= clock.getNowMs())
        .forEach(display);
    },
    /** Presses a button of `notification`, by default the last one that rang. */
    press: (type, notification = state.delivered.at(-1)) =>
      actions.emit({ type, notification }),
    removeHandlers: actions.removeHandlers,
  };
}
