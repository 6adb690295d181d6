import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  acceptChangedKey,
  disableSync,
} from '../../application/sync/accountThunks';
import {
  selectSyncStatus,
  selectWaitingCount,
} from '../../application/sync/syncSelectors';
import { retrySync } from '../../application/sync/syncThunks';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { useKeychainDispatch } from '../../hooks/useKeychainDispatch';
import { spacing } from '../../theme/tokens';
import { STATUS_APPEARANCE } from './statusAppearance';

/** The sync status and the next steps that it calls for. */
export function SyncOverview({ onEnterKey, onNewKey }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dispatchKeychainThunk = useKeychainDispatch();
  const status = useSelector(selectSyncStatus);
  const waitingCount = useSelector(selectWaitingCount);
  const retryButton = {
    label: t('common.retry'),
    onPress: () => dispatch(retrySync()),
  };
  const buttonsByStatus = {
    failed: [retryButton],
    rejected: [retryButton],
    keyMissing: [
      { label: t('sync.enter.title'), onPress: onEnterKey },
      { label: t('sync.newKey.action'), variant: 'tonal', onPress: onNewKey },
    ],
    keyChanged: [
      {
        label: t('sync.acceptKey'),
        onPress: () => dispatchKeychainThunk(acceptChangedKey()),
      },
      {
        label: t('sync.turnOff'),
        variant: 'tonal',
        onPress: () => dispatch(disableSync()),
      },
    ],
  };
  const buttons = buttonsByStatus[status];

  return (
    <>
      <Hero
        title={t(`sync.status.${status}.title`)}
        message={t(`sync.status.${status}.message`)}
        {...STATUS_APPEARANCE[status]}
      />
      {buttons ? (
        <View style={styles.buttons}>
          {buttons.map(buttonProps => (
            <Button key={buttonProps.label} {...buttonProps} />
          ))}
        </View>
      ) : null}
      {status === 'offline' && waitingCount > 0 ? (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          message={t('sync.waiting', { count: waitingCount })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginBottom: spacing.lg },
});
