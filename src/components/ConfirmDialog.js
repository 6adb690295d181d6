import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  const { t } = useTranslation();

  return (
    <Dialog
      onClose={onCancel}
      actions={
        <ButtonRow>
          <Button
            variant="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onCancel}
          />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
      {...dialogProps}
    />
  );
}
