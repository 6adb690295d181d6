import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { isInForeground, onForegroundChange } from './appState';

// Started by TimeZoneChangeReceiver.kt.
const ZONE_CHANGE_TASK_NAME = 'TimeZoneChange';

const FETCH_OPTIONS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

function runOnNextForeground(callback) {
  const unsubscribe = onForegroundChange(() => {
    unsubscribe();
    callback();
  });
}

/** Registers `task` for the life of the process. Never rejects. */
async function start(task) {
  async function runTask() {
    try {
      await task();
    } catch (error) {
      console.warn('The background refresh task failed', error);
    }
  }

  async function handleFetch({ taskId, timeout }) {
    if (!timeout) {
      await runTask();
    }
    BackgroundFetch.finish(taskId);
  }

  async function configureFetch() {
    try {
      await BackgroundFetch.configure(
        FETCH_OPTIONS,
        taskId => handleFetch({ taskId, timeout: false }),
        taskId => handleFetch({ taskId, timeout: true }),
      );
    } catch {
      // iOS rejects while Background App Refresh is off; see `isAvailable`.
    }
  }

  if (Platform.OS === 'android') {
    BackgroundFetch.registerHeadlessTask(handleFetch);
    AppRegistry.registerHeadlessTask(ZONE_CHANGE_TASK_NAME, () => runTask);
    // Android keeps the stored configuration. Configuring again would cancel
    // the job that started this headless process.
    if (!isInForeground()) {
      runOnNextForeground(configureFetch);
      return;
    }
  }
  await configureFetch();
}

/** Resolves to null on Android, which has no such setting. */
async function isAvailable() {
  if (Platform.OS === 'android') {
    return null;
  }
  return (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE;
}

export function createBackgroundRefresh() {
  return { start, isAvailable };
}
