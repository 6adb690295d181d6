import { selectRecords } from '../src/application/selectors';
import { enableSync } from '../src/application/sync/accountThunks';
import { runSync } from '../src/application/sync/syncThunks';
import { mapRecordKinds } from '../src/domain/records/records';
import { listRecords } from '../src/domain/records/recordTable';
import { encodeSyncKey, SYNC_KEY_BYTE_COUNT } from '../src/domain/sync/syncKey';
import { flushPromises, launchPhone } from './phone';

export function createSyncKey() {
  const bytes = new Uint8Array(SYNC_KEY_BYTE_COUNT);
  return encodeSyncKey(crypto.getRandomValues(bytes));
}

export async function turnSyncOn(phone) {
  await phone.dispatch(enableSync());
  await flushPromises();
}

/** A phone that has synced with a new account. `options` are those of `launchPhone`. */
export async function launchSyncedPhone(options) {
  const phone = await launchPhone(options);
  await turnSyncOn(phone);
  return phone;
}

/** A phone with the server and keychain contents of `phone`, and sync off. */
export async function launchSecondPhone(phone, options) {
  const { api, keychain } = phone.services;
  const secondPhone = await launchPhone({ server: api.server, ...options });
  await secondPhone.services.keychain.setSyncKey(await keychain.getSyncKey());
  return secondPhone;
}

/** A phone that has synced with the account of `phone`. */
export async function launchLinkedPhone(phone, options) {
  const linkedPhone = await launchSecondPhone(phone, options);
  await turnSyncOn(linkedPhone);
  return linkedPhone;
}

/** Syncs each of `phones` in turn, with the live updates that follow. */
export async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.dispatch(runSync());
    await flushPromises();
  }
}

export async function setConnected(phone, isConnected) {
  await phone.services.network.setConnected(isConnected);
  await flushPromises();
}

/**
 * Lets the server handle the next request to `endpointName`, and holds its
 * response until the returned function is called.
 */
export function delayNextResponse(api, endpointName) {
  let resolveRequest;
  jest.spyOn(api, endpointName).mockImplementationOnce((...args) => {
    const response = api.server.endpoints[endpointName](...args);
    return new Promise(resolve => {
      resolveRequest = () => resolve(response);
    });
  });
  return async function sendResponse() {
    resolveRequest();
    await flushPromises();
  };
}

/**
 * By kind, the records and tombstones of `phone`, ordered by id. It omits
 * `nextWallDate`, which each device advances without syncing it.
 */
export function listStoredRecords(phone) {
  return mapRecordKinds(kind =>
    listRecords(phone.select(selectRecords)[kind])
      .map(record => ({ ...record, nextWallDate: undefined }))
      .sort((record, other) => record.id.localeCompare(other.id)),
  );
}
