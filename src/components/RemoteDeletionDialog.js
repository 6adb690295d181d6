import { useTranslation } from 'react-i18next';

import { useRequestErrorFormatter } from '../hooks/useRequestErrorFormatter';
import { useThunkRequest } from '../hooks/useThunkRequest';
import { ConfirmDialog } from './ConfirmDialog';
import { FieldError } from './Field';

/** Confirms a deletion on the server, and stays open with the error if it fails. */
export function RemoteDeletionDialog({
  title,
  message,
  deletionThunk,
  onDeleted,
  onClose,
}) {
  const { t } = useTranslation();
  const formatRequestError = useRequestErrorFormatter();
  const { isPending, error, send } = useThunkRequest();

  async function handleDeleted() {
    await onDeleted();
    onClose();
  }

  return (
    <ConfirmDialog
      destructive
      title={title}
      message={message}
      confirmLabel={t('common.delete')}
      loading={isPending}
      onConfirm={() => send(deletionThunk, handleDeleted)}
      onCancel={onClose}
    >
      <FieldError message={error && formatRequestError(error)} />
    </ConfirmDialog>
  );
}
