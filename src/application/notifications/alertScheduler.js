import { planAlerts } from '../../domain/alerts/alertPlan';
import {
  classifyUnplannedTriggers,
  listObsoleteDisplayedIds,
} from '../../domain/alerts/notificationRules';
import { readTimeContext, selectRecords } from '../selectors';
import { createSerialQueue } from '../serialQueue';
import { selectSettings } from '../settingsSlice';
import {
  getNotifierLabels,
  selectNotificationBuilder,
} from './notificationContent';

/** Applies the alert plan to the notifier, one refill at a time. */
export function createAlertScheduler({ clock, notifier }, getState) {
  const enqueue = createSerialQueue();
  let configuredLanguage = null;
  // Empty at launch, so that every trigger is created again: Android may list
  // triggers whose alarms a force-stop has cleared.
  let scheduledJsonById = new Map();

  async function configureLanguage(language) {
    if (language !== configuredLanguage) {
      await notifier.configure(getNotifierLabels(language));
      configuredLanguage = language;
    }
  }

  /** Schedules the new and changed `notifications`; returns the failed ids. */
  async function scheduleChanges(notifications, triggers) {
    const triggerIds = new Set(triggers.map(trigger => trigger.id));
    const plannedJsonById = new Map(
      notifications.map(notification => [
        notification.id,
        JSON.stringify(notification),
      ]),
    );
    const changedNotifications = notifications.filter(
      ({ id }) =>
        !triggerIds.has(id) ||
        scheduledJsonById.get(id) !== plannedJsonById.get(id),
    );
    if (changedNotifications.length === 0) {
      return [];
    }
    scheduledJsonById.clear(); // The triggers are unknown if scheduling rejects.
    const failedIds = await notifier.schedule(changedNotifications);
    failedIds.forEach(id => plannedJsonById.delete(id));
    scheduledJsonById = plannedJsonById;
    return failedIds;
  }

  async function removeObsoleteDisplayed(records, context) {
    const displayed = await notifier.listDisplayed();
    const ids = listObsoleteDisplayedIds(records, displayed, context);
    if (ids.length > 0) {
      await notifier.removeDisplayed(ids);
    }
  }

  async function applyPlan() {
    // Listing precedes reading the clock. Otherwise an alert delivered between
    // the two would look unscheduled, and would be displayed twice.
    const triggers = await notifier.listScheduled();
    const records = selectRecords(getState());
    const buildNotification = selectNotificationBuilder(getState());
    const context = readTimeContext(getState(), clock);

    const { alerts, refills, badgeCount } = planAlerts(records, context);
    const plannedIds = new Set([...alerts, ...refills].map(({ id }) => id));
    const { obsoleteIds, missedAlerts } = classifyUnplannedTriggers(
      records,
      triggers.filter(trigger => !plannedIds.has(trigger.id)),
      context,
    );

    await configureLanguage(selectSettings(getState()).language);
    if (obsoleteIds.length > 0) {
      await notifier.cancel(obsoleteIds);
    }
    const failedIds = await scheduleChanges(
      [...missedAlerts, ...alerts, ...refills].map(buildNotification),
      triggers,
    );
    await notifier.setBadge(badgeCount);
    await removeObsoleteDisplayed(records, context);
    return {
      alertCount: alerts.length,
      lastAlertMs: alerts.at(-1)?.fireAtMs ?? null,
      hasMoreAlerts: refills.length > 0,
      hasSchedulingFailed: failedIds.length > 0,
    };
  }

  return { refill: () => enqueue(applyPlan) };
}
