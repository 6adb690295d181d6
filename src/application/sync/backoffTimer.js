const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 300000;

/** Calls `onTimeout` after a delay that doubles with each `start` until `reset`. */
export function createBackoffTimer(onTimeout) {
  let delayLimitMs = FIRST_DELAY_MS;
  let timer;

  return {
    start(minimumDelayMs = 0) {
      // Jitter keeps devices from returning to a restarted server together.
      const jitteredDelayMs = (delayLimitMs * (1 + Math.random())) / 2;
      delayLimitMs = Math.min(2 * delayLimitMs, MAX_DELAY_MS);
      clearTimeout(timer);
      timer = setTimeout(onTimeout, minimumDelayMs + jitteredDelayMs);
    },
    reset() {
      clearTimeout(timer);
      delayLimitMs = FIRST_DELAY_MS;
    },
  };
}
