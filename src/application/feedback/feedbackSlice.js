import { createSlice } from '@reduxjs/toolkit';

const EMPTY_DRAFT = {
  message: '',
  replyAddress: '',
  includesDiagnostics: false,
};

/** The feedback draft, which is stored until the server has accepted it. */
export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState: EMPTY_DRAFT,
  reducers: {
    feedbackDraftChanged(state, { payload: fields }) {
      Object.assign(state, fields);
    },
    feedbackSent: () => EMPTY_DRAFT,
  },
});

export const { feedbackDraftChanged, feedbackSent } = feedbackSlice.actions;
export const selectFeedbackDraft = feedbackSlice.selectSlice;
