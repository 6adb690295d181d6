import { formatInstant } from '../../domain/records/records';
import {
  encodeSyncKey,
  getKeyFingerprint,
  SYNC_KEY_BYTE_COUNT,
} from '../../domain/sync/syncKey';
import { HTTP_STATUS } from '../httpStatus';
import { settingsChanged } from '../settingsSlice';
import { selectIsSyncEnabled } from './syncSelectors';
import {
  deletionNoticeDismissed,
  keyActivated,
  keyGenerated,
  selectSync,
} from './syncSlice';
import { runSync } from './syncThunks';

async function readKeyFingerprint(keychain) {
  const syncKey = await keychain.getSyncKey();
  return syncKey && getKeyFingerprint(syncKey);
}

/** Turns sync on for one key. It does not wait for the network. */
function activateKey(keyFingerprint) {
  return async (dispatch, getState, { clock, persistence, syncRunner }) => {
    const activatedAt = formatInstant(clock.getNowMs());
    // Entering a missing key again continues the link, as after being offline.
    const isAlreadyActive =
      selectIsSyncEnabled(getState()) &&
      selectSync(getState()).keyFingerprint === keyFingerprint;
    syncRunner.reset();
    if (!isAlreadyActive) {
      dispatch(keyActivated({ keyFingerprint, activatedAt }));
      dispatch(settingsChanged({ syncEnabled: true, lastSyncAt: null }));
    }
    await persistence.flush();
    dispatch(runSync());
  };
}

/** Turns sync on with a new account. Rejects when the keychain fails. */
export function startWithNewKey() {
  return async (dispatch, getState, { keychain }) => {
    const randomBytes = new Uint8Array(SYNC_KEY_BYTE_COUNT);
    const syncKey = encodeSyncKey(global.crypto.getRandomValues(randomBytes));
    const keyFingerprint = getKeyFingerprint(syncKey);
    await keychain.setSyncKey(syncKey);
    dispatch(keyGenerated(keyFingerprint));
    await dispatch(activateKey(keyFingerprint));
  };
}

/**
 * Turns sync on with the keychain's key, or with a new one if that is absent or
 * revoked. Rejects when the keychain fails, since it may hold a key in use.
 */
export function enableSync() {
  return async (dispatch, getState, { keychain }) => {
    const storedFingerprint = await readKeyFingerprint(keychain);
    const { keyFingerprint, revokedKeyFingerprint } = selectSync(getState());
    if (!storedFingerprint || storedFingerprint === revokedKeyFingerprint) {
      await dispatch(startWithNewKey());
    } else {
      // A key that changed while sync was off still needs `acceptChangedKey`.
      await dispatch(activateKey(keyFingerprint ?? storedFingerprint));
    }
  };
}

/** Merges this device into the account of the key now in the keychain. */
export function acceptChangedKey() {
  return async (dispatch, getState, { keychain }) => {
    const keyFingerprint = await readKeyFingerprint(keychain);
    await dispatch(keyFingerprint ? activateKey(keyFingerprint) : runSync());
  };
}

/**
 * Merges this device into the existing account of a typed `syncKey`. Rejects,
 * and changes nothing, when the server does not know the key. Resolves false
 * when `signal` was aborted before the server answered.
 */
export function linkWithKey(syncKey, signal) {
  return async (dispatch, getState, { api, keychain }) => {
    await api.createToken(syncKey);
    if (signal?.aborted) {
      return false;
    }
    await keychain.setSyncKey(syncKey);
    await dispatch(activateKey(getKeyFingerprint(syncKey)));
    return true;
  };
}

export function disableSync() {
  return async (dispatch, getState, { persistence, syncRunner }) => {
    dispatch(settingsChanged({ syncEnabled: false }));
    syncRunner.reset();
    await persistence.flush();
  };
}

export function readSyncKey() {
  return async (dispatch, getState, { syncRunner }) =>
    (await syncRunner.openAccount()).syncKey;
}

/** Erases the account and turns sync off. The device keeps its records. */
export function deleteCloudData() {
  return async (dispatch, getState, { api, syncRunner }) => {
    const account = await syncRunner.openAccount();
    try {
      await account.request(token => api.deleteAccount(token));
    } catch (error) {
      if (error.status !== HTTP_STATUS.gone) {
        throw error;
      }
    }
    account.markDeleted();
    dispatch(deletionNoticeDismissed());
    await dispatch(disableSync());
  };
}
