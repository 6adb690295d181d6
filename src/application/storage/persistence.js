import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { migrateState, STORAGE_VERSION } from './migrations';
import { createRetryingWriter } from './retryingWriter';
import { readState, SHARDED_SLICES, writeState } from './shardedState';
import {
  readFailed,
  readSucceeded,
  writeAttempted,
} from './storageStatusSlice';

const ROOT_SLICES = ['settings', 'travel', 'sync', 'entitlement', 'feedback'];

/**
 * Connects a store to device storage. After a failed read, redux-persist would
 * overwrite the stored data with the initial state. It is therefore started
 * only once the state has been read and migrated.
 */
export function createPersistence(services, getStore) {
  let storedState;
  let migratedState;
  let persistor = null;
  let loadResult = null;

  const writer = createRetryingWriter({
    async write(state) {
      await writeState(services, state, storedState);
      storedState = state;
    },
    onAttempt: hasFailed => getStore().dispatch(writeAttempted(hasFailed)),
  });

  const config = {
    key: 'zonebell',
    version: STORAGE_VERSION,
    whitelist: [...SHARDED_SLICES, ...ROOT_SLICES],
    stateReconciler: autoMergeLevel2,
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => migratedState,
      // redux-persist mutates `state` for its next write.
      setItem: async (key, state) => writer.enqueue({ ...state }),
    },
  };

  async function startPersistor() {
    await new Promise(resolve => {
      persistor = persistStore(getStore(), null, resolve);
    });
    getStore().dispatch(readSucceeded());
    return true;
  }

  async function readAndStart() {
    try {
      storedState = await readState(services.keyValueStore);
      migratedState = storedState && (await migrateState(storedState));
    } catch {
      storedState = undefined;
      loadResult = null;
      getStore().dispatch(readFailed());
      return false;
    }
    return startPersistor();
  }

  return {
    wrapReducer: reducer => persistReducer(config, reducer),

    /** Resolves whether the state is loaded. It reads again after a failure. */
    load() {
      loadResult ??= readAndStart();
      return loadResult;
    },

    /**
     * If the stored state is still unreadable, replaces it in one transaction
     * with the state that `action` produces. Resolves whether it did.
     */
    async replaceUnreadableState(action) {
      if (await this.load()) {
        return false;
      }
      getStore().dispatch(action);
      loadResult = startPersistor();
      return loadResult;
    },

    /** Resolves once the current state is stored, however many retries it takes. */
    async flush() {
      // This passes the state to the writer; its own promise hides failures.
      persistor.flush();
      await writer.waitUntilWritten();
    },

    retryWrite: writer.retryNow,
  };
}
