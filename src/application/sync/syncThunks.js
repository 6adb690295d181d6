// TODO: subscribe to edits, connectivity and live updates.
export function startSync() {
  return () => {};
}

// TODO: pull, reconcile and push.
export function runSync() {
  return async () => {};
}
