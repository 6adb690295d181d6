import { createBackoffTimer } from './backoffTimer';

/**
 * Holds the WebSocket and calls `requestSync` for each of its messages. After a
 * disconnect it also calls `requestSync`, with backoff: a sync refreshes an
 * expired token, and connects again once it succeeds.
 */
export function createLiveUpdates(api, requestSync) {
  const reconnectTimer = createBackoffTimer(requestSync);
  let closeStream = null;

  function handleChange() {
    reconnectTimer.reset();
    requestSync();
  }

  function handleClose() {
    closeStream = null;
    reconnectTimer.start();
  }

  return {
    connect(token) {
      closeStream ??= api.openEventStream(token, {
        onChange: handleChange,
        onClose: handleClose,
      });
    },
    disconnect() {
      closeStream?.();
      closeStream = null;
      reconnectTimer.reset();
    },
  };
}
