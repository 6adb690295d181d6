import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';

import {
  feedbackDraftChanged,
  selectFeedbackDraft,
} from '../../application/feedback/feedbackSlice';
import { feedbackSchema } from '../../domain/feedback';

/** A form that starts from the stored draft and stores each change. */
export function useFeedbackForm() {
  const store = useStore();
  const form = useForm({
    defaultValues: selectFeedbackDraft(store.getState()),
    resolver: joiResolver(feedbackSchema),
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => store.dispatch(feedbackDraftChanged(values)),
      }),
    [store, subscribe],
  );
  return form;
}
