import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { selectReminder } from '../../application/selectors';
import { selectSettings } from '../../application/settingsSlice';
import { reminderFormSchema } from '../../domain/editor/formSchemas';
import {
  createFormValues,
  getFormValues,
  listFieldsToRefresh,
} from '../../domain/editor/reminderForm';
import { useTimeContext } from '../../hooks/useTimeContext';

const resolver = joiResolver(reminderFormSchema);

/** Shows synced changes in the open form, so that Save does not revert them. */
function useStoredChanges({ getValues, setValue }, savedReminder) {
  const previousRef = useRef(savedReminder);

  useEffect(() => {
    const previous = previousRef.current;
    if (!previous || !savedReminder) {
      return;
    }
    previousRef.current = savedReminder;
    const names = listFieldsToRefresh(getValues(), previous, savedReminder);
    names.forEach(name => setValue(name, savedReminder[name]));
  }, [getValues, savedReminder, setValue]);
}

export function useReminderForm(reminderId, prefill) {
  const timeContext = useTimeContext();
  const defaultOffsetsMin = useSelector(
    state => selectSettings(state).defaultOffsetsMin,
  );
  const savedReminder = useSelector(
    state => reminderId && selectReminder(state, reminderId),
  );
  // The id is chosen once, so a repeated Save writes the same reminder.
  const [defaultValues] = useState(() =>
    savedReminder
      ? getFormValues(savedReminder)
      : createFormValues(
          { id: createUuid(), defaultOffsetsMin, prefill },
          timeContext,
        ),
  );

  const form = useForm({
    defaultValues,
    resolver,
    context: { ...timeContext, savedReminder },
    mode: 'onChange',
  });
  useStoredChanges(form, savedReminder);
  return form;
}
