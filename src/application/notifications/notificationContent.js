import { createSelector } from '@reduxjs/toolkit';

import { getTarget } from '../../domain/occurrences/occurrences';
import { getZoneCity } from '../../domain/time/zoneCatalog';
import {
  convertUtcToWallTime,
  getZoneAbbreviation,
} from '../../domain/time/zones';
import { getTranslator } from '../../i18n/i18n';
import { selectTravel } from '../device/travelSlice';
import { selectFormatters } from '../selectors';
import { selectSettings } from '../settingsSlice';

/** The names of the notification channels and buttons. */
export function getNotifierLabels(language) {
  const t = getTranslator(language);
  return {
    dueChannel: t('notification.dueChannel'),
    earlyChannel: t('notification.earlyChannel'),
    snooze: t('common.snooze'),
    dismiss: t('common.dismiss'),
    done: t('notification.done'),
  };
}

function createNotificationBuilder(language, deviceZone, formatters) {
  const t = getTranslator(language);
  const { formatRelativeTime, formatTime, formatWeekday } = formatters;

  function formatZoneTime(dueMs, tz) {
    const { date, time } = convertUtcToWallTime(dueMs, tz);
    return t('notification.zoneTime', {
      weekday: formatWeekday(date),
      time: formatTime(time),
      abbreviation: getZoneAbbreviation(tz, dueMs),
      city: getZoneCity(tz, language),
    });
  }

  // The text cannot change after scheduling, so it never says "local".
  function formatTimes({ dueMs, tz, floating }) {
    if (floating) {
      return formatTime(convertUtcToWallTime(dueMs, tz).time);
    }
    const target = formatZoneTime(dueMs, tz);
    if (tz === deviceZone) {
      return target;
    }
    const local = formatZoneTime(dueMs, deviceZone);
    return t('notification.timePair', { target, local });
  }

  function formatBody({ kind, fireAtMs, occurrence }) {
    const times = formatTimes(occurrence);
    if (kind === 'early') {
      const relativeTime = formatRelativeTime(occurrence.dueMs, fireAtMs);
      return t('notification.body.early', { times, relativeTime });
    }
    return kind === 'due' ? times : t(`notification.body.${kind}`, { times });
  }

  // Every refill builds the same bodies, and translating 60 takes over a frame.
  const bodiesByKey = new Map();

  function getBody(alert) {
    const { dueMs, tz, floating } = alert.occurrence;
    const key = [alert.kind, alert.fireAtMs, dueMs, tz, floating].join();
    if (!bodiesByKey.has(key)) {
      bodiesByKey.set(key, formatBody(alert));
    }
    return bodiesByKey.get(key);
  }

  function listActions({ kind, occurrence }) {
    if (kind === 'refill') {
      return [];
    }
    return occurrence.reminder.autoDismiss
      ? ['snooze', 'dismiss']
      : ['snooze', 'dismiss', 'done'];
  }

  return function buildNotification(alert) {
    const { id, kind, fireAtMs, badgeCount = null, occurrence } = alert;
    return {
      id,
      kind,
      fireAtMs,
      badgeCount,
      title: occurrence ? occurrence.title : t('notification.refillTitle'),
      body: occurrence ? getBody(alert) : t('notification.refillBody'),
      actions: listActions(alert),
      floating: (kind === 'due' || kind === 'early') && occurrence.floating,
      target: occurrence && getTarget(occurrence),
    };
  };
}

/** Selects the function that turns an alert or a refill into a notification. */
export const selectNotificationBuilder = createSelector(
  [
    state => selectSettings(state).language,
    state => selectTravel(state).deviceZone,
    selectFormatters,
  ],
  createNotificationBuilder,
);
