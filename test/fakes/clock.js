import { createEventSource } from './eventSource';

export function createFakeClock(isoTime) {
  const minuteChanges = createEventSource();
  let nowMs = Date.parse(isoTime);
  return {
    getNowMs: () => nowMs,
    onMinuteChange: minuteChanges.subscribe,

    setNowMs(instantMs) {
      nowMs = instantMs;
    },
    emitMinuteChange: minuteChanges.emit,
    removeHandlers: minuteChanges.removeHandlers,
  };
}
