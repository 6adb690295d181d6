import { createEventSource } from './eventSource';

export function createFakeNetwork() {
  const connectionChanges = createEventSource();
  const state = { isConnected: true };
  return {
    isConnected: async () => state.isConnected,
    onConnectionChange: connectionChanges.subscribe,

    state,
    setConnected(isConnected) {
      state.isConnected = isConnected;
      return connectionChanges.emit(isConnected);
    },
    removeHandlers: connectionChanges.removeHandlers,
  };
}
