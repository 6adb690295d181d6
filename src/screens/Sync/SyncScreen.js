import { DeleteRow } from '../../components/DeleteRow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { deleteCloudData } from '../../application/sync/accountThunks';
import {
  selectHasAccount,
  selectIsKeyUnsaved,
  selectKeyProblem,
} from '../../application/sync/syncSelectors';
import { Banner } from '../../components/Banner';
import { RemoteDeletionDialog } from '../../components/RemoteDeletionDialog';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { useSyncSwitch } from '../../hooks/useSyncSwitch';
import { spacing } from '../../theme/tokens';
import { DevicesSection } from './DevicesSection';
import { KeyEntryDialog } from './KeyEntryDialog';
import { NewKeyDialog } from './NewKeyDialog';
import { RejectedRecords } from './RejectedRecords';
import { SyncKeySheet } from './SyncKeySheet';
import { SyncOverview } from './SyncOverview';

export function SyncScreen({ navigation, route }) {
  const { t } = useTranslation();
  const hasAccount = useSelector(selectHasAccount);
  const isKeyUnsaved = useSelector(selectIsKeyUnsaved);
  const keyProblem = useSelector(selectKeyProblem);
  const isRestoring = route.params?.isEnteringKey;
  const [overlay, setOverlay] = useState(() => {
    if (isRestoring) {
      return 'keyEntry';
    }
    return isKeyUnsaved ? 'key' : null;
  });
  const closeOverlay = () => setOverlay(null);
  const showKey = () => setOverlay('key');
  const showKeyEntry = () => setOverlay('keyEntry');
  const switchProps = useSyncSwitch(showKey);

  function handleLinked() {
    closeOverlay();
    if (isRestoring) {
      navigation.popToTop();
    }
  }

  return (
    <Screen header={<StackHeader title={t('sync.title')} />}>
      <SyncOverview
        onEnterKey={showKeyEntry}
        onNewKey={() => setOverlay('newKey')}
      />
      {isKeyUnsaved ? (
        <Banner
          icon="key-outline"
          message={t('sync.banner.keyUnsaved')}
          actionLabel={t('sync.banner.showKey')}
          onAction={showKey}
        />
      ) : null}
      <RowGroup>
        <SwitchRow {...switchProps} />
      </RowGroup>
      {switchProps.value ? <RejectedRecords /> : null}
      {keyProblem === 'keyMissing' ? null : (
        <DevicesSection
          canShowKey={switchProps.value && !keyProblem}
          onShowKey={showKey}
          onEnterKey={showKeyEntry}
        />
      )}
      {hasAccount && !keyProblem ? (
        <RowGroup style={styles.deleteGroup}>
          <DeleteRow
            icon="cloud-remove-outline"
            title={t('sync.delete.action')}
            onPress={() => setOverlay('deletion')}
          />
        </RowGroup>
      ) : null}

      {overlay === 'key' ? <SyncKeySheet onClose={closeOverlay} /> : null}
      {overlay === 'keyEntry' ? (
        <KeyEntryDialog onLinked={handleLinked} onCancel={closeOverlay} />
      ) : null}
      {overlay === 'newKey' ? (
        <NewKeyDialog onCreated={showKey} onCancel={closeOverlay} />
      ) : null}
      {overlay === 'deletion' ? (
        <RemoteDeletionDialog
          title={t('sync.delete.title')}
          message={t('sync.delete.message')}
          deletionThunk={deleteCloudData()}
          onDeleted={() =>
            showToast({ message: t('sync.delete.done'), tone: 'success' })
          }
          onClose={closeOverlay}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteGroup: { marginTop: spacing.lg },
});
