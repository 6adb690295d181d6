import { getKeyFingerprint } from '../../domain/sync/syncKey';
import { HTTP_STATUS } from '../httpStatus';
import { settingsChanged } from '../settingsSlice';
import { selectIsSyncEnabled } from './syncSelectors';
import { keyRevoked, selectSync } from './syncSlice';

/** A condition that a retry cannot resolve. */
export class SyncBlockedError extends Error {
  /** @param {import('./syncPhaseSlice').SyncPhase} phase */
  constructor(phase) {
    super(`sync is blocked in phase "${phase}"`);
    this.name = 'SyncBlockedError';
    this.phase = phase;
  }
}

/** Authorizes requests to the account of `syncKey`. The token stays in memory. */
function createAccount(syncKey, api, { dispatch, getState }) {
  const keyFingerprint = getKeyFingerprint(syncKey);
  let session = null;

  function isLinked() {
    return selectSync(getState()).keyFingerprint === keyFingerprint;
  }

  function markDeleted() {
    if (isLinked()) {
      dispatch(keyRevoked());
      dispatch(settingsChanged({ syncEnabled: false, lastSyncAt: null }));
    }
  }

  async function sendWithToken(send) {
    session ??= await api.createAccount(syncKey);
    try {
      return await send(session.token);
    } catch (error) {
      if (error.status !== HTTP_STATUS.unauthorized) {
        throw error;
      }
      // This also recreates an account that a database restore has lost.
      session = await api.createAccount(syncKey);
      return send(session.token);
    }
  }

  return {
    syncKey,
    isLinked,
    markDeleted,
    getId: () => session.accountId,
    getToken: () => session.token,

    /** Resolves to the result of `send(token)`. */
    async request(send) {
      try {
        return await sendWithToken(send);
      } catch (error) {
        if (error.status === HTTP_STATUS.gone) {
          markDeleted();
        }
        throw error;
      }
    },

    /** Ends a running sync after the user turns sync off or links another key. */
    assertSyncing() {
      if (!isLinked() || !selectIsSyncEnabled(getState())) {
        throw new SyncBlockedError('idle');
      }
    },
  };
}

/**
 * Returns `openAccount()`, which resolves to the linked account. It reads the
 * keychain each time, because iCloud Keychain can replace or remove the key.
 */
export function createAccountOpener({ api, keychain }, getStore) {
  let account = null;

  return async function openAccount() {
    const syncKey = await keychain.getSyncKey();
    if (syncKey === null) {
      throw new SyncBlockedError('keyMissing');
    }
    if (account?.syncKey !== syncKey) {
      account = createAccount(syncKey, api, getStore());
    }
    if (!account.isLinked()) {
      throw new SyncBlockedError('keyChanged');
    }
    return account;
  };
}
