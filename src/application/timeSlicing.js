const SLICE_DURATION_MS = 16;

/**
 * Like `items.map(transform)`, but yields to the event loop once a frame, so
 * that touches and rendering continue during a long computation.
 */
export async function mapInTimeSlices(items, transform) {
  const results = [];
  let sliceEndMs = Date.now() + SLICE_DURATION_MS;
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() >= sliceEndMs) {
      // React Native's setImmediate is a microtask, which does not yield.
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceEndMs = Date.now() + SLICE_DURATION_MS;
    }
  }
  return results;
}
