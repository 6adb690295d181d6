import { planAlerts } from '../../domain/alertPlan';
import {
  classifyUnplannedTriggers,
  listObsoleteDisplayedIds,
} from '../../domain/notificationRules';
import { selectDevice } from '../deviceSlice';
import { readTimeContext, selectRecords } from '../selectors';
import { createSerialQueue } from '../serialQueue';
import { selectSettings } from '../settingsSlice';
import { selectTravel } from '../travelSlice';
import {
  createNotificationBuilder,
  getContentKey,
  getNotifierLabels,
} from './notificationContent';

function selectPresentation(state) {
  return {
    language: selectSettings(state).language,
    uses24HourClock: selectDevice(state).uses24HourClock,
    deviceZone: selectTravel(state).deviceZone,
  };
}

/** Applies the alert plan to the notifier, one refill at a time. */
export function createAlertScheduler({ clock, notifier }, getState) {
  const enqueue = createSerialQueue();
  let configuredLanguage = null;
  // Empty at launch, so that every trigger is created again: Android may list
  // triggers whose alarms a force-stop has cleared.
  let contentKeys = new Map();

  async function configureLanguage(language) {
    if (language !== configuredLanguage) {
      await notifier.configure(getNotifierLabels(language));
      configuredLanguage = language;
    }
  }

  /** Schedules those of `alerts` that are new or changed; returns failed ids. */
  async function scheduleChangedAlerts(alerts, triggers, presentation) {
    const triggerIds = new Set(triggers.map(trigger => trigger.id));
    const plannedKeys = new Map(
      alerts.map(alert => [alert.id, getContentKey(alert, presentation)]),
    );
    const changedAlerts = alerts.filter(
      ({ id }) =>
        !triggerIds.has(id) || contentKeys.get(id) !== plannedKeys.get(id),
    );
    if (changedAlerts.length === 0) {
      return [];
    }
    contentKeys = new Map(); // The triggers are unknown if scheduling rejects.
    const failedIds = await notifier.schedule(
      changedAlerts.map(createNotificationBuilder(presentation)),
    );
    failedIds.forEach(id => plannedKeys.delete(id));
    contentKeys = plannedKeys;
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
    const presentation = selectPresentation(getState());
    const context = readTimeContext(getState(), clock);

    const { alerts, refills, badgeCount } = planAlerts(records, context);
    const plannedIds = new Set([...alerts, ...refills].map(({ id }) => id));
    const { obsoleteIds, missedAlerts } = classifyUnplannedTriggers(
      records,
      triggers.filter(trigger => !plannedIds.has(trigger.id)),
      context,
    );

    await configureLanguage(presentation.language);
    if (obsoleteIds.length > 0) {
      await notifier.cancel(obsoleteIds);
    }
    const failedIds = await scheduleChangedAlerts(
      [...missedAlerts, ...alerts, ...refills],
      triggers,
      presentation,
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
