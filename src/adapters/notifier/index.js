import notifee from 'react-native-notify-kit';

import { registerCategories } from './categories';
import { registerChannels } from './channels';
import { onAction } from './events';
import { buildPayload, isAppPayload, parsePayload } from './payload';
import { getStatus, openSettings, requestPermission } from './settings';
import { buildTrigger } from './trigger';

function parseEntries(entries) {
  return entries
    .map(entry => entry.notification)
    .filter(isAppPayload)
    .map(parsePayload);
}

export function createNotifier() {
  let labels;

  async function scheduleNotification(notification) {
    const payload = buildPayload(notification, labels);
    const nowMs = Date.now();
    if (notification.fireAtMs > nowMs) {
      const trigger = buildTrigger(notification, nowMs);
      await notifee.createTriggerNotification(payload, trigger);
    } else {
      // On Android, a trigger with this id would alert a second time.
      await notifee.cancelTriggerNotifications([notification.id]);
      await notifee.displayNotification(payload);
    }
  }

  return {
    async configure(localizedLabels) {
      labels = localizedLabels;
      await Promise.all([registerChannels(labels), registerCategories(labels)]);
    },

    /** Resolves to the ids that failed. One failure does not stop the rest. */
    async schedule(notifications) {
      const failedIds = [];
      await Promise.all(
        notifications.map(notification =>
          scheduleNotification(notification).catch(error => {
            console.warn(`Failed to schedule ${notification.id}`, error);
            failedIds.push(notification.id);
          }),
        ),
      );
      return failedIds;
    },

    async cancel(ids) {
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications(ids);
      }
    },

    async removeDisplayed(ids) {
      if (ids.length > 0) {
        await notifee.cancelDisplayedNotifications(ids);
      }
    },

    listScheduled: () => notifee.getTriggerNotifications().then(parseEntries),
    listDisplayed: () => notifee.getDisplayedNotifications().then(parseEntries),
    setBadge: count => notifee.setBadgeCount(count),
    onAction,
    getStatus,
    requestPermission,
    openSettings,
  };
}
