import { selectRecords } from '../src/application/selectors';
import { launchPhone } from './phone';

export function failWrite() {
  return Promise.reject(new Error('disk is full'));
}

/** Never settles, like a write whose process is killed. */
function interruptWrite() {
  return new Promise(() => {});
}

/** Table rows of a description and an implementation of `setMany`. */
export const WRITE_FAULTS = [
  ['fails', failWrite],
  ['is interrupted', interruptWrite],
];

/** The records that a new process would find in the storage of `phone`. */
export async function readStoredRecords(phone) {
  const storedValues = phone.services.keyValueStore.values;
  return (await launchPhone({ storedValues })).select(selectRecords);
}
