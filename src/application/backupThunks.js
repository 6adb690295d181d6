import { assertBackupSize } from '../domain/backup/format';
import {
  planMerge,
  planReplace,
  summarizeImport,
} from '../domain/backup/importChanges';
import {
  parseBackupEnvelope,
  parseBackupRecord,
} from '../domain/backup/parsing';
import { serializeBackup } from '../domain/backup/serialization';
import { EMPTY_RECORDS, mapRecordKinds } from '../domain/records';
import { reconcileRecords } from './reconcileRecords';
import { readTimeContext, selectRecords } from './selectors';
import { replaceUnreadableStorage } from './storage/storageThunks';
import { commitUserAction } from './userAction';

const VALIDATION_CHUNK_SIZE = 250;

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Resolves `{ fileName, text, recordCounts, omittedCount }`. */
export function createBackup() {
  return async (dispatch, getState, { clock }) => {
    await dispatch(reconcileRecords());
    const state = getState();
    return serializeBackup(selectRecords(state), readTimeContext(state, clock));
  };
}

/** Opens the share sheet with a backup. Resolves `{ isShared, omittedCount }`. */
export function shareBackup() {
  return async (dispatch, getState, { files }) => {
    const { fileName, text, omittedCount } = await dispatch(createBackup());
    const isShared = await files.shareJson(fileName, text);
    return { isShared, omittedCount };
  };
}

/**
 * Validates a whole file and changes nothing. Rejects with InvalidBackupError,
 * or with the error of `file.readText`.
 *
 * @param {{ byteCount: number, readText: () => Promise<string> }} file
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 * @returns A thunk that resolves `{ backup, summary }`, or null once aborted.
 */
export function readBackup(file, { onProgress, signal } = {}) {
  return async (dispatch, getState, { clock }) => {
    assertBackupSize(file.byteCount);
    const { exportedAt, entries } = parseBackupEnvelope(await file.readText());

    const backup = { exportedAt, ...mapRecordKinds(() => []) };
    for (const [index, entry] of entries.entries()) {
      if (index > 0 && index % VALIDATION_CHUNK_SIZE === 0) {
        onProgress?.(index / entries.length);
        await yieldToEventLoop();
      }
      if (signal?.aborted) {
        return null;
      }
      backup[entry.kind].push(parseBackupRecord(entry));
    }

    const records = selectRecords(getState());
    const context = readTimeContext(getState(), clock);
    return { backup, summary: summarizeImport(records, backup, context) };
  };
}

export function mergeBackup(backup) {
  return commitUserAction(planMerge, backup);
}

export function replaceWithBackup(backup) {
  return commitUserAction(planReplace, backup);
}

/** Resolves false, and imports nothing, if the storage has become readable. */
export function recoverFromBackup(backup) {
  return (dispatch, getState, { clock }) => {
    const context = readTimeContext(getState(), clock);
    const changes = planMerge(EMPTY_RECORDS, backup, context);
    return dispatch(replaceUnreadableStorage(changes));
  };
}
