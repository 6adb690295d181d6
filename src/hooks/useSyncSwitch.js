import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { selectSettings } from '../application/settingsSlice';
import { disableSync, enableSync } from '../application/sync/accountThunks';
import {
  selectIsKeyUnsaved,
  selectSyncStatus,
} from '../application/sync/syncSelectors';
import { MINUTE_MS } from '../domain/time/calendar';
import { useFormatters } from './useFormatters';
import { useKeychainDispatch } from './useKeychainDispatch';
import { useTimeContext } from './useTimeContext';

function useSyncSummary(status) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { nowMs } = useTimeContext();
  const lastSyncAt = useSelector(state => selectSettings(state).lastSyncAt);

  if (status === 'off' || status === 'syncing') {
    return t(`sync.summary.${status}`);
  }
  if (lastSyncAt === null) {
    return t('sync.summary.never');
  }
  const lastSyncMs = Date.parse(lastSyncAt);
  return nowMs - lastSyncMs < MINUTE_MS
    ? t('sync.summary.justNow')
    : t('sync.summary.lastSynced', {
        time: formatRelativeTime(lastSyncMs, nowMs),
      });
}

/**
 * The props of the sync SwitchRow. `onUnsavedKey` runs when sync is turned on
 * with a key that the user has yet to save.
 */
export function useSyncSwitch(onUnsavedKey) {
  const { t } = useTranslation();
  const store = useStore();
  const dispatchKeychainThunk = useKeychainDispatch();
  const status = useSelector(selectSyncStatus);
  const summary = useSyncSummary(status);
  const [isSwitching, setIsSwitching] = useState(false);

  async function switchSync(isEnabled) {
    setIsSwitching(true);
    await dispatchKeychainThunk(isEnabled ? enableSync() : disableSync());
    setIsSwitching(false);
    if (selectIsKeyUnsaved(store.getState())) {
      onUnsavedKey();
    }
  }

  return {
    icon: 'cloud-sync-outline',
    title: t('sync.switch'),
    subtitle: summary,
    value: status !== 'off',
    // A second press during the keychain write would generate a second key.
    disabled: isSwitching,
    onValueChange: switchSync,
  };
}
