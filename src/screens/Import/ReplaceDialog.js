import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsSyncEnabled } from '../../application/sync/syncSelectors';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Text } from '../../components/Text';
import { RECORD_KINDS } from '../../domain/records/records';
import { useFormatters } from '../../hooks/useFormatters';

export function ReplaceDialog({ summary, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const isSyncEnabled = useSelector(selectIsSyncEnabled);
  const deletions = RECORD_KINDS.flatMap(kind => {
    const count = summary[kind].replaceDeletionCount;
    return count > 0 ? [t(`backup.count.${kind}`, { count })] : [];
  });

  return (
    <ConfirmDialog
      destructive
      title={t('backup.confirm.title')}
      message={t('backup.confirm.message')}
      confirmLabel={t('backup.confirm.action')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {deletions.length > 0 ? (
        <Text variant="bodyStrong">
          {t('backup.confirm.deletions', { items: formatList(deletions) })}
        </Text>
      ) : null}
      {isSyncEnabled ? (
        <Banner icon="cloud-sync-outline" message={t('backup.confirm.sync')} />
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          {t('backup.confirm.laterSync')}
        </Text>
      )}
    </ConfirmDialog>
  );
}
