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
import { EMPTY_RECORDS, RECORD_KINDS } from '../domain/records/records';
import { reconcileRecords } from './reconcileRecords';
import { readTimeContext, selectRecords } from './selectors';
import { replaceUnreadableStorage } from './storage/storageThunks';
import { mapInTimeSlices } from './timeSlicing';
import { commitUserAction } from './userAction';

const RECORDS_PER_PROGRESS_STEP = 250;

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

async function parseBackup(device, text, { onProgress, signal }) {
  const { exportedAt, recordCount, valuesByKind } = parseBackupEnvelope(text);
  const backup = { exportedAt };
  let parsedCount = 0;
  for (const kind of RECORD_KINDS) {
    const entries = valuesByKind[kind].entries();
    backup[kind] = await mapInTimeSlices(device, entries, ([index, value]) => {
      if (signal?.aborted) {
        throw new Error(`backup parsing aborted: parsedCount=${parsedCount}`);
      }
      parsedCount += 1;
      if (parsedCount % RECORDS_PER_PROGRESS_STEP === 0) {
        onProgress?.(parsedCount / recordCount);
      }
      return parseBackupRecord(kind, index, value);
    });
  }
  return backup;
}

/**
 * Validates a whole file, changes nothing, and resolves `{ backup, summary }`.
 * Rejects with InvalidBackupError, with the error of `file.readText`, or once
 * `options.signal` is aborted.
 *
 * @param {{ byteCount: number, readText: () => Promise<string> }} file
 * @param {{ onProgress?: (fraction: number) => void, signal?: AbortSignal }} [options]
 */
export function readBackup(file, options = {}) {
  return async (dispatch, getState, { clock, device }) => {
    assertBackupSize(file.byteCount);
    const backup = await parseBackup(device, await file.readText(), options);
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
