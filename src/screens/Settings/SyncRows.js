import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectIsKeyUnsaved,
  selectSyncStatus,
  selectWaitingCount,
} from '../../application/sync/syncSelectors';
import { retrySync } from '../../application/sync/syncThunks';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useSyncSwitch } from '../../hooks/useSyncSwitch';
import { spacing } from '../../theme/tokens';
import { STATUS_APPEARANCE } from '../Sync/statusAppearance';

const NORMAL_STATUSES = ['off', 'syncing', 'synced'];

function SyncProblemBanner({ status, onReview }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const waitingCount = useSelector(selectWaitingCount);
  const reviewProps = { actionLabel: t('sync.review'), onAction: onReview };
  const actionPropsByStatus = {
    failed: {
      actionLabel: t('common.retry'),
      onAction: () => dispatch(retrySync()),
    },
    rejected: reviewProps,
    keyMissing: reviewProps,
    keyChanged: reviewProps,
  };
  const message =
    status === 'offline' && waitingCount > 0
      ? t('sync.waiting', { count: waitingCount })
      : t(`sync.status.${status}.title`);

  return (
    <Banner
      message={message}
      style={styles.banner}
      {...STATUS_APPEARANCE[status]}
      {...actionPropsByStatus[status]}
    />
  );
}

export function SyncRow() {
  const navigation = useNavigation();
  const status = useSelector(selectSyncStatus);
  const openSyncScreen = () => navigation.navigate('Sync');
  const switchProps = useSyncSwitch(openSyncScreen);

  return (
    <>
      <SwitchRow {...switchProps} />
      {NORMAL_STATUSES.includes(status) ? null : (
        <SyncProblemBanner status={status} onReview={openSyncScreen} />
      )}
    </>
  );
}

export function SyncDevicesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyUnsaved = useSelector(selectIsKeyUnsaved);

  return (
    <ListRow
      icon="devices"
      title={t('sync.devicesRow')}
      subtitle={isKeyUnsaved && t('sync.save.title')}
      subtitleColor="warning"
      onPress={() => navigation.navigate('Sync')}
    />
  );
}

export function CloudBackupsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="backup-restore"
      title={t('cloudBackups.title')}
      onPress={() => navigation.navigate('CloudBackups')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
