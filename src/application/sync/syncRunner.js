import { formatInstant } from '../../domain/records/records';
import { refreshSchedule } from '../refreshSchedule';
import { createSerialQueue } from '../serialQueue';
import { settingsChanged } from '../settingsSlice';
import { createAccountOpener, SyncBlockedError } from './account';
import { createBackoffTimer } from './backoffTimer';
import { backUpIfDue } from './cloudBackupThunks';
import { displayLateAlerts } from './displayLateAlerts';
import { createLiveUpdates } from './liveUpdates';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { syncPhaseChanged } from './syncPhaseSlice';
import { selectIsSyncEnabled } from './syncSelectors';
import { historyPushed, selectSync } from './syncSlice';

function exchangeChanges(account) {
  return async (dispatch, getState, { clock, persistence }) => {
    const previousAccountId = selectSync(getState()).position.accountId;
    const previousRecords = await dispatch(pullChanges(account));
    const reconciledAt = formatInstant(clock.getNowMs());
    await dispatch(refreshSchedule());
    // Linking brings reminders that this device was not expected to ring for.
    if (account.getId() === previousAccountId) {
      await dispatch(displayLateAlerts(previousRecords));
    }
    await dispatch(pushChanges(account));
    account.assertSyncing();
    dispatch(historyPushed(reconciledAt));
    dispatch(settingsChanged({ lastSyncAt: formatInstant(clock.getNowMs()) }));
    await persistence.flush();
  };
}

/** Runs one sync at a time, and holds the token, timers and socket of a process. */
export function createSyncRunner(services, getStore) {
  const { api, clock, device, network } = services;
  const openAccount = createAccountOpener(services, getStore);
  const enqueue = createSerialQueue();
  const liveUpdates = createLiveUpdates(api, requestSync);
  const retryTimer = createBackoffTimer(handleRetryTimeout);
  let queuedSync = null;
  let throttledUntilMs = 0;

  function setPhase(phase) {
    getStore().dispatch(syncPhaseChanged(phase));
  }

  function suspendSync(phase) {
    retryTimer.reset();
    liveUpdates.disconnect();
    throttledUntilMs = 0;
    setPhase(phase);
  }

  function handleFailure(error) {
    if (!selectIsSyncEnabled(getStore().getState())) {
      suspendSync('idle');
    } else if (error instanceof SyncBlockedError) {
      suspendSync(error.phase);
    } else if (error.retryAfterMs) {
      throttledUntilMs = clock.getNowMs() + error.retryAfterMs;
      retryTimer.start(error.retryAfterMs);
      setPhase('throttled');
    } else {
      retryTimer.start();
      setPhase('failed');
      if (error.name !== 'ApiError') {
        console.error('Sync failed:', error);
      }
    }
  }

  async function attemptSync() {
    const { dispatch, getState } = getStore();
    const isThrottled = clock.getNowMs() < throttledUntilMs;
    if (isThrottled || !selectIsSyncEnabled(getState())) {
      return false;
    }
    try {
      const account = await openAccount();
      if (!(await network.isConnected())) {
        throw new SyncBlockedError('offline');
      }
      setPhase('syncing');
      await dispatch(exchangeChanges(account));
      account.assertSyncing();
      retryTimer.reset();
      setPhase('idle');
      if (device.isInForeground()) {
        liveUpdates.connect(account.getToken());
      }
      return true;
    } catch (error) {
      handleFailure(error);
      return false;
    }
  }

  /** Requests made during a sync share the one that follows it. */
  async function requestSync() {
    queuedSync ??= enqueue(() => {
      queuedSync = null;
      return attemptSync();
    });
    const hasSucceeded = await queuedSync;
    if (hasSucceeded) {
      // Outside the queue, so that a long upload delays no edit.
      await getStore().dispatch(backUpIfDue());
    }
    return hasSucceeded;
  }

  function handleRetryTimeout() {
    throttledUntilMs = 0;
    requestSync();
  }

  return {
    openAccount,
    requestSync,
    reset: () => suspendSync('idle'),
    stopLiveUpdates: liveUpdates.disconnect,
  };
}
