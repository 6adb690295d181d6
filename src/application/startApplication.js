import { addListener } from '@reduxjs/toolkit';

import { i18n } from '../i18n/i18n';
import { handleNotificationEvent } from './notifications/handleNotificationEvent';
import { checkEntitlement } from './premium/premiumThunks';
import { refreshSchedule } from './refreshSchedule';
import { selectSettings } from './settingsSlice';
import { selectReadStatus } from './storage/storageStatusSlice';
import { createAppStore } from './store';
import { runSync, startSync, syncWaitingChanges } from './sync/syncThunks';

/** Brings the schedule, then the remote state, up to date. */
function refreshAll() {
  return async dispatch => {
    if (await dispatch(refreshSchedule())) {
      await Promise.all([dispatch(runSync()), dispatch(checkEntitlement())]);
    }
  };
}

const storageRecoveryListener = {
  predicate: (action, state, previousState) =>
    selectReadStatus(previousState) === 'failed' &&
    selectReadStatus(state) === 'ready',
  effect: (action, { dispatch }) => dispatch(refreshAll()),
};

function applyLanguage(store) {
  const { language } = selectSettings(store.getState());
  if (i18n.language !== language) {
    i18n.changeLanguage(language);
  }
}

/**
 * Creates the store and subscribes it to the device. It runs once in each
 * process, also in those that the system starts without a user interface.
 */
export function startApplication(services) {
  const { backgroundRefresh, billing, clock, device, notifier } = services;
  const store = createAppStore(services);
  const { dispatch } = store;

  store.subscribe(() => applyLanguage(store));
  notifier.onAction(async event => {
    await dispatch(handleNotificationEvent(event));
    // The system suspends a background process once this handler resolves.
    await dispatch(syncWaitingChanges());
  });
  backgroundRefresh.start(() => dispatch(refreshAll()));
  billing.onEntitlementChange(() => dispatch(refreshAll()));
  device.onForegroundChange(async isInForeground => {
    if (isInForeground) {
      await dispatch(refreshAll());
    }
  });
  clock.onMinuteChange(async () => {
    if (device.isInForeground()) {
      await dispatch(refreshSchedule());
    }
  });

  dispatch(addListener(storageRecoveryListener));
  dispatch(startSync());
  dispatch(refreshAll());
  return store;
}
