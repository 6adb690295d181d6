export function createEventSource() {
  const handlers = new Set();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    /** Resolves when every handler has finished. */
    async emit(event) {
      await Promise.all([...handlers].map(handler => handler(event)));
    },
    removeHandlers: () => handlers.clear(),
  };
}
