import { feedbackSent } from './feedbackSlice';

/**
 * Rejects, and keeps the draft, unless the server accepts `feedback`.
 *
 * @param {import('../../generated/api').components['schemas']['Feedback']} feedback
 */
export function sendFeedback(feedback) {
  return async (dispatch, getState, { api, persistence }) => {
    try {
      await api.sendFeedback(feedback);
      dispatch(feedbackSent());
    } finally {
      await persistence.flush();
    }
  };
}
