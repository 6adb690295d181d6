import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { shareBackup } from '../../application/backupThunks';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';

export function ExportRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isExporting, setIsExporting] = useState(false);
  const [omittedCount, setOmittedCount] = useState(0);

  async function exportBackup() {
    setIsExporting(true);
    try {
      const result = await dispatch(shareBackup());
      setOmittedCount(result.omittedCount);
      if (result.isShared) {
        showToast({ message: t('backup.exported'), tone: 'success' });
      }
    } catch {
      showToast({ message: t('backup.exportFailed'), tone: 'error' });
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <ListRow
      icon="export-variant"
      title={t('backup.export')}
      subtitle={
        omittedCount > 0 && t('backup.omitted', { count: omittedCount })
      }
      subtitleColor="warning"
      value={isExporting && t('backup.exporting')}
      disabled={isExporting}
      onPress={exportBackup}
    />
  );
}

export function ImportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      icon="import"
      title={t('backup.import')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
