import { createEventSource } from './eventSource';

export function createFakeBackgroundRefresh() {
  const tasks = createEventSource();
  const state = { isAvailable: true };
  return {
    start: tasks.subscribe,
    isAvailable: async () => state.isAvailable,

    state,
    runTask: tasks.emit,
    removeHandlers: tasks.removeHandlers,
  };
}
