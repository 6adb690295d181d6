import { joiResolver } from '@hookform/resolvers/joi';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { HTTP_STATUS } from '../../application/httpStatus';
import { linkWithKey } from '../../application/sync/accountThunks';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { keyEntrySchema } from '../../domain/sync/syncKey';
import { useRequestErrorFormatter } from '../../hooks/useRequestErrorFormatter';

export function KeyEntryDialog({ onLinked, onCancel }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const formatRequestError = useRequestErrorFormatter();
  const [cancellation] = useState(() => new AbortController());
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { syncKey: '' },
    resolver: joiResolver(keyEntrySchema),
  });
  const messagesByStatus = {
    [HTTP_STATUS.unauthorized]: t('sync.enter.unknown'),
    [HTTP_STATUS.gone]: t('sync.enter.revoked'),
  };

  const submitKey = handleSubmit(async ({ syncKey }) => {
    try {
      if (await dispatch(linkWithKey(syncKey, cancellation.signal))) {
        showToast({ message: t('sync.enter.linked'), tone: 'success' });
        onLinked();
      }
    } catch (error) {
      const message =
        messagesByStatus[error.status] ?? formatRequestError(error);
      setError('syncKey', { type: 'request', message });
    }
  });

  function cancelEntry() {
    cancellation.abort();
    onCancel();
  }

  function formatFieldError({ type, message }) {
    return type === 'request' ? message : t('sync.enter.malformed');
  }

  return (
    <ConfirmDialog
      title={t('sync.enter.title')}
      message={t('sync.enter.message')}
      confirmLabel={t('sync.enter.confirm')}
      loading={formState.isSubmitting}
      onConfirm={submitKey}
      onCancel={cancelEntry}
    >
      <Controller
        control={control}
        name="syncKey"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            label={t('sync.key.label')}
            hint={t('sync.enter.hint')}
            error={fieldState.error && formatFieldError(fieldState.error)}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={submitKey}
          />
        )}
      />
    </ConfirmDialog>
  );
}
