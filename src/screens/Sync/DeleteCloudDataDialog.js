import { useTranslation } from 'react-i18next';

import { deleteCloudData } from '../../application/sync/accountThunks';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FieldError } from '../../components/Field';
import { showToast } from '../../components/Toast';
import { useRequestErrorFormatter } from '../../hooks/useRequestErrorFormatter';
import { useThunkRequest } from '../../hooks/useThunkRequest';

export function DeleteCloudDataDialog({ onClose }) {
  const { t } = useTranslation();
  const formatRequestError = useRequestErrorFormatter();
  const deletion = useThunkRequest();

  function handleDeleted() {
    showToast({ message: t('sync.delete.done'), tone: 'success' });
    onClose();
  }

  return (
    <ConfirmDialog
      destructive
      title={t('sync.delete.title')}
      message={t('sync.delete.message')}
      confirmLabel={t('common.delete')}
      loading={deletion.isPending}
      onConfirm={() => deletion.send(deleteCloudData(), handleDeleted)}
      onCancel={onClose}
    >
      <FieldError
        message={deletion.error && formatRequestError(deletion.error)}
      />
    </ConfirmDialog>
  );
}
