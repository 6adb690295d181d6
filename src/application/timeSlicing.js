export const SLICE_DURATION_MS = 16;

/**
 * Waits for a timer, because React Native's setImmediate is a microtask. Android
 * pauses timers in the background, so leaving the foreground ends the wait too.
 */
function yieldToEventLoop(device) {
  return new Promise(resolve => {
    const timer = setTimeout(resume, 0);
    const unsubscribe = device.onForegroundChange(resume);

    function resume() {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/**
 * Like `items.map(transform)`, but in the foreground it yields to the event loop
 * once a frame, so that touches and rendering continue during a long computation.
 */
export async function mapInTimeSlices(device, items, transform) {
  const results = [];
  let sliceEndMs = Date.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (Date.now() >= sliceEndMs && device.isInForeground()) {
      await yieldToEventLoop(device);
      sliceEndMs = Date.now() + SLICE_DURATION_MS;
    }
    results.push(transform(item));
  }
  return results;
}
