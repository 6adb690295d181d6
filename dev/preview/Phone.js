import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { convertUtcToWallTime } from '../../src/domain/time/zones';

const INSETS = { top: 47, right: 0, bottom: 22, left: 0 };

function Notification({ notification, actionLabels, onPress }) {
  return (
    <article aria-label={notification.title}>
      <button onClick={() => onPress(notification, 'open')}>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      {notification.actions.map(action => (
        <button key={action} onClick={() => onPress(notification, action)}>
          {actionLabels[action]}
        </button>
      ))}
    </article>
  );
}

function SystemOverlay({ simulator, notifier }) {
  const { zone, displayed, actionLabels, isTrayOpen } = useSyncExternalStore(
    simulator.subscribe,
    simulator.getState,
  );

  function pressNotification(notification, type) {
    simulator.setState({ isTrayOpen: type !== 'open' });
    notifier.pressNotification(notification, type);
  }

  return (
    <>
      <div
        className="status-bar"
        data-time={convertUtcToWallTime(simulator.getNowMs(), zone).time}
      >
        {displayed.length > 0 && (
          <button
            onClick={() => simulator.setState({ isTrayOpen: !isTrayOpen })}
          >
            {isTrayOpen ? 'Hide' : 'Show'} notifications ({displayed.length})
          </button>
        )}
      </div>
      {isTrayOpen && (
        <div className="notifications">
          {displayed.toReversed().map(notification => (
            <Notification
              key={notification.id}
              notification={notification}
              actionLabels={actionLabels}
              onPress={pressNotification}
            />
          ))}
        </div>
      )}
    </>
  );
}

/** Gives the app a phone's safe area, status bar and notification tray. */
export function Phone({ simulator, notifier, children }) {
  const { width, height } = useWindowDimensions();

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      <SystemOverlay simulator={simulator} notifier={notifier} />
    </SafeAreaFrameContext>
  );
}
