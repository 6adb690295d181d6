import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from './TextField';

/**
 * A TextField bound to the form field `name`. Text over `lengthLimit` is kept
 * and reported, so a long paste is never cut silently.
 */
export function FormTextField({
  name,
  control,
  lengthLimit,
  requiredMessage,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name, control });
  const errorMessages = {
    'string.empty': requiredMessage,
    'string.max': t('editor.errors.tooLong', { limit: lengthLimit }),
  };

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={errorMessages[fieldState.error?.type]}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
