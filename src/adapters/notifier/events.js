import notifee, { EventType } from 'react-native-notify-kit';

import { isAppPayload, OPEN_ACTION_ID, parsePayload } from './payload';

const DUPLICATE_TAP_WINDOW_MS = 5000;

function getActionType({ type, detail }) {
  switch (type) {
    case EventType.PRESS:
      return 'open';
    case EventType.ACTION_PRESS:
      return detail.pressAction.id;
    case EventType.DELIVERED:
      return 'delivered';
    default:
      return null;
  }
}

/** Registers `handler` for the life of the process. */
export function onAction(handler) {
  let lastTap = null;

  // A cold-start tap can arrive as an event and as the initial notification.
  function isDuplicateTap(id) {
    return (
      lastTap?.id === id && Date.now() - lastTap.atMs < DUPLICATE_TAP_WINDOW_MS
    );
  }

  async function handleEvent(event) {
    const type = getActionType(event);
    const payload = event.detail.notification;
    if (type === null || !isAppPayload(payload)) {
      return;
    }
    if (type === 'open') {
      if (isDuplicateTap(payload.id)) {
        return;
      }
      lastTap = { id: payload.id, atMs: Date.now() };
    }
    try {
      await handler({ type, notification: parsePayload(payload) });
    } catch (error) {
      // A rejected headless task stays active until its timeout.
      console.warn(`Failed to handle notification action "${type}"`, error);
    }
  }

  async function handleInitialNotification() {
    const detail = await notifee.getInitialNotification();
    // iOS also reports a pressed button here. Android replays an old tap,
    // without `pressAction`, when the app is reopened from its recent apps.
    if (detail?.pressAction?.id === OPEN_ACTION_ID) {
      await handleEvent({ type: EventType.PRESS, detail });
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  // On iOS, only this call attaches the native listener that both handlers need.
  notifee.onForegroundEvent(handleEvent);
  handleInitialNotification().catch(error =>
    console.warn('Failed to read the initial notification', error),
  );
}
