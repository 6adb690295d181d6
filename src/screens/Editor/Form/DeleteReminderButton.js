import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteReminder } from '../../../application/reminderThunks';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useUndoableDispatch } from '../../../hooks/useUndoableDispatch';

export function DeleteReminderButton({ reminderId, onDelete }) {
  const { t } = useTranslation();
  const dispatchUndoable = useUndoableDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
    dispatchUndoable(deleteReminder(reminderId), t('editor.delete.done'));
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('editor.delete.button')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmDialog
          destructive
          title={t('editor.delete.title')}
          message={t('editor.delete.message')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
