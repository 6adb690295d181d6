import { useTranslation } from 'react-i18next';

import { startWithNewKey } from '../../application/sync/accountThunks';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FieldError } from '../../components/Field';
import { useThunkRequest } from '../../hooks/useThunkRequest';

export function NewKeyDialog({ onCreated, onCancel }) {
  const { t } = useTranslation();
  const creation = useThunkRequest();

  return (
    <ConfirmDialog
      title={t('sync.newKey.title')}
      message={t('sync.newKey.message')}
      confirmLabel={t('sync.newKey.confirm')}
      loading={creation.isPending}
      onConfirm={() => creation.send(startWithNewKey(), onCreated)}
      onCancel={onCancel}
    >
      <FieldError message={creation.error && t('sync.keychainFailed')} />
    </ConfirmDialog>
  );
}
