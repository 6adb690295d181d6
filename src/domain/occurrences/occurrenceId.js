import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';

import { memoize } from '../memoize';

// Stored and synced ids depend on the namespace and on the name format below.
const NAMESPACE = parseUuid('6f1c0b0e-5a0d-4c56-9d53-7b1e2f8a4c90');

// SHA-1 is slow without a JIT, and the same few ids are requested repeatedly.
const hashName = memoize(name => createUuidV5(name, NAMESPACE));

/** The id that every device derives for `reminder` on `wallDate`. */
export function createOccurrenceId(reminder, wallDate) {
  const zone = reminder.floating ? 'floating' : reminder.tz;
  return hashName(`${reminder.id}|${wallDate}|${reminder.wallTime}|${zone}`);
}
