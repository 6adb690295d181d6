const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30000;

/**
 * Writes the latest enqueued value, one write at a time, and retries until a
 * write succeeds. `onAttempt(hasFailed)` reports the outcome of each attempt.
 */
export function createRetryingWriter({ write, onAttempt }) {
  let nextValue = null;
  let completion = null;
  let endRetryDelay = null;

  function waitForRetry(delayMs) {
    return new Promise(resolve => {
      const timer = setTimeout(resolve, delayMs);
      endRetryDelay = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function drainQueue() {
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    while (nextValue !== null) {
      const value = nextValue;
      nextValue = null;
      try {
        await write(value);
        onAttempt(false);
      } catch {
        nextValue ??= value;
        onAttempt(true);
        await waitForRetry(retryDelayMs);
        retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      }
    }
    completion = null;
  }

  return {
    enqueue(value) {
      nextValue = value;
      completion ??= drainQueue();
    },
    retryNow() {
      endRetryDelay?.();
    },
    async waitUntilWritten() {
      await completion;
    },
  };
}
