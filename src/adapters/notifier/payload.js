import { Platform } from 'react-native';
import { AndroidCategory, AndroidStyle } from 'react-native-notify-kit';

import { getCategoryId } from './categories';
import { ANDROID_ALERT_OPTIONS, getChannelId } from './channels';

/** The id that notify-kit reports for a tap on the notification itself. */
export const OPEN_ACTION_ID = 'default';

const TIME_SENSITIVE_KINDS = ['due', 'snooze', 'test'];

export function isTimeSensitive(kind) {
  return TIME_SENSITIVE_KINDS.includes(kind);
}

function convertTextToHtml(text) {
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');
}

/** notify-kit parses every text as HTML on Android. */
function buildAndroidContent(notification, labels) {
  const { kind, fireAtMs, title, body, actions } = notification;
  const bodyHtml = convertTextToHtml(body);
  return {
    title: convertTextToHtml(title),
    body: bodyHtml,
    android: {
      // Android 7 has no channels and reads these from the notification.
      ...ANDROID_ALERT_OPTIONS,
      channelId: getChannelId(kind),
      category: AndroidCategory.REMINDER,
      smallIcon: 'ic_notification',
      // This style shows a long body in full, and rejects an empty one.
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: bodyHtml } }),
      timestamp: fireAtMs,
      showTimestamp: true,
      pressAction: { id: OPEN_ACTION_ID, launchActivity: 'default' },
      // A button without `launchActivity` runs headless.
      actions: actions.map(action => ({
        title: convertTextToHtml(labels[action]),
        pressAction: { id: action },
      })),
    },
  };
}

function buildIosContent({ kind, title, body, actions, badgeCount, target }) {
  return {
    title,
    body,
    ios: {
      sound: 'default',
      interruptionLevel: isTimeSensitive(kind) ? 'timeSensitive' : 'active',
      // notify-kit rejects these keys when their value is null or undefined.
      ...(actions.length > 0 && { categoryId: getCategoryId(actions) }),
      ...(badgeCount !== null && { badgeCount }),
      ...(target !== null && { threadId: target.reminderId }),
    },
  };
}

/** Converts one of the app's notifications to a notify-kit notification. */
export function buildPayload(notification, labels) {
  const { id, kind, fireAtMs, floating, target } = notification;
  return {
    id,
    data: {
      kind,
      fireAtMs: String(fireAtMs),
      target: JSON.stringify(target),
      // Read by the notify-kit patch, which pins every other iOS trigger to GMT.
      floating: String(floating),
    },
    ...(Platform.OS === 'android'
      ? buildAndroidContent(notification, labels)
      : buildIosContent(notification)),
  };
}

/** False for the group summary that Android posts on the app's behalf. */
export function isAppPayload(payload) {
  return payload?.data?.kind !== undefined;
}

export function parsePayload({ id, data }) {
  return {
    id,
    kind: data.kind,
    fireAtMs: Number(data.fireAtMs),
    target: JSON.parse(data.target),
  };
}
