import { hasLiveRecords } from '../../domain/sync/replica';
import { DAY_MS, HOUR_MS } from '../../domain/time/calendar';
import { createBackup } from '../backupThunks';
import { HTTP_STATUS } from '../httpStatus';
import { selectRecords } from '../selectors';
import { selectIsSyncEnabled } from './syncSelectors';
import { backupCheckScheduled, selectSync } from './syncSlice';

const BACKUP_INTERVAL_MS = 7 * DAY_MS;
const BACKUP_RETRY_DELAY_MS = HOUR_MS;

/** A thunk that resolves to `send(api, token)` for the linked account. */
function createAccountRequest(send) {
  return async (dispatch, getState, { api, syncRunner }) => {
    const account = await syncRunner.openAccount();
    return account.request(token => send(api, token));
  };
}

/** Resolves to the account's backups, newest first. */
export function listCloudBackups() {
  return createAccountRequest((api, token) => api.listBackups(token));
}

export function downloadCloudBackup(backupId) {
  return createAccountRequest((api, token) =>
    api.downloadBackup(token, backupId),
  );
}

/** Resolves to the number of history items that exceeded the file's limits. */
export function createCloudBackup() {
  return async (dispatch, getState, { clock }) => {
    const { text, omittedCount } = await dispatch(createBackup());
    await dispatch(
      createAccountRequest((api, token) => api.uploadBackup(token, text)),
    );
    dispatch(backupCheckScheduled(clock.getNowMs() + BACKUP_INTERVAL_MS));
    return omittedCount;
  };
}

export function deleteCloudBackup(backupId) {
  return async dispatch => {
    try {
      await dispatch(
        createAccountRequest((api, token) => api.deleteBackup(token, backupId)),
      );
    } catch (error) {
      if (error.status !== HTTP_STATUS.notFound) {
        throw error;
      }
    }
    dispatch(backupCheckScheduled(0));
  };
}

/** Backs up if the account's latest backup is over a week old. Never rejects. */
export function backUpIfDue() {
  return async (dispatch, getState, { clock }) => {
    const nowMs = clock.getNowMs();
    const waitMs = selectSync(getState()).nextBackupCheckMs - nowMs;
    // A wait beyond the interval means that the clock was set back.
    const isCheckDue = waitMs < 0 || waitMs > BACKUP_INTERVAL_MS;
    // Backups of an emptied app would displace the ones that can restore it.
    if (!isCheckDue || !hasLiveRecords(selectRecords(getState()))) {
      return;
    }

    dispatch(backupCheckScheduled(nowMs + BACKUP_RETRY_DELAY_MS));
    try {
      const [latest] = await dispatch(listCloudBackups());
      // The server's clock may be ahead of the device's.
      const latestMs = latest
        ? Math.min(Date.parse(latest.createdAt), nowMs)
        : 0;
      if (nowMs - latestMs <= BACKUP_INTERVAL_MS) {
        dispatch(backupCheckScheduled(latestMs + BACKUP_INTERVAL_MS));
      } else if (selectIsSyncEnabled(getState())) {
        await dispatch(createCloudBackup());
      }
    } catch {
      // The first sync after the retry delay tries again.
    }
  };
}
