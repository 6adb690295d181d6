import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { mergeBackup, replaceWithBackup } from '../../application/backupThunks';
import { BackupSummary } from '../../components/BackupSummary';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { showToast } from '../../components/Toast';
import { countStayingDeleted } from '../../domain/backup/importChanges';
import { ReplaceDialog } from './ReplaceDialog';

export function ImportPreview({ header, fileName, backup, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isImporting, setIsImporting] = useState(false);
  const stayingDeletedCount = countStayingDeleted(summary);

  async function runImport(importThunk) {
    setIsImporting(true);
    const hasChanged = (await dispatch(importThunk)) !== null;
    showToast({
      message: t(hasChanged ? 'backup.imported' : 'backup.nothingToImport'),
      tone: 'success',
    });
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Schedule' });
    }
  }

  if (isImporting) {
    return (
      <Screen header={header}>
        <LoadingState message={t('backup.importing')} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button
            variant="danger"
            label={t('backup.replace')}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            label={t('backup.merge')}
            onPress={() => runImport(mergeBackup(backup))}
          />
        </ButtonRow>
      }
    >
      <BackupSummary
        fileName={fileName}
        exportedAt={backup.exportedAt}
        summary={summary}
      />
      {stayingDeletedCount > 0 ? (
        <Banner
          message={t('backup.staysDeleted', { count: stayingDeletedCount })}
        />
      ) : null}
      <SectionLabel>{t('backup.modes')}</SectionLabel>
      <RowGroup>
        <ListRow
          strong
          icon="call-merge"
          title={t('backup.merge')}
          subtitle={t('backup.mergeHint')}
        />
        <ListRow
          strong
          icon="swap-horizontal"
          iconColor="error"
          title={t('backup.replace')}
          subtitle={t('backup.replaceHint')}
        />
      </RowGroup>
      {isConfirming ? (
        <ReplaceDialog
          summary={summary}
          onConfirm={() => runImport(replaceWithBackup(backup))}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}
