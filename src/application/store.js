import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';

import { findLanguage } from '../i18n/i18n';
import { getDefaultThemeId } from '../theme/themes';
import { readDevice, readDeviceZone } from './device/deviceReading';
import { deviceSlice } from './device/deviceSlice';
import { travelSlice } from './device/travelSlice';
import { feedbackSlice } from './feedback/feedbackSlice';
import { createAlertScheduler } from './notifications/alertScheduler';
import { alertStatusSlice } from './notifications/alertStatusSlice';
import { openedTargetSlice } from './notifications/openedTargetSlice';
import { entitlementSlice } from './premium/entitlementSlice';
import { recordsReducer } from './recordsReducer';
import { settingsSlice } from './settingsSlice';
import { createPersistence } from './storage/persistence';
import { storageStatusSlice } from './storage/storageStatusSlice';
import { syncReducers } from './sync/syncReducers';
import { createSyncRunner } from './sync/syncRunner';

const rootReducer = combineSlices(
  { records: recordsReducer, ...syncReducers },
  alertStatusSlice,
  deviceSlice,
  entitlementSlice,
  feedbackSlice,
  openedTargetSlice,
  settingsSlice,
  storageStatusSlice,
  travelSlice,
);

/** The state of a first launch. Stored state replaces it once it is loaded. */
function createInitialState(services) {
  return {
    device: readDevice(services),
    settings: {
      ...settingsSlice.getInitialState(),
      themeId: getDefaultThemeId(services.device.getColorScheme()),
      language: findLanguage(services.device.getLocales()),
    },
    travel: {
      ...travelSlice.getInitialState(),
      deviceZone: readDeviceZone(services),
    },
  };
}

export function createAppStore(services) {
  const extra = {
    ...services,
    persistence: createPersistence(services, () => store),
    alertScheduler: createAlertScheduler(services, () => store.getState()),
    syncRunner: createSyncRunner(services, () => store),
  };
  const store = configureStore({
    reducer: extra.persistence.wrapReducer(rootReducer),
    preloadedState: createInitialState(services),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra }).middleware),
  });
  return store;
}
