import {
  planPause,
  planReminderDeletion,
  planResume,
  planSave,
} from '../domain/reminders/reminderChanges';
import { zoneUsed } from './settingsSlice';
import { commitUserAction } from './userAction';

export function saveReminder(draft) {
  return dispatch => {
    if (!draft.floating) {
      dispatch(zoneUsed(draft.tz));
    }
    return dispatch(commitUserAction(planSave, draft));
  };
}

export function pauseReminder(reminderId) {
  return commitUserAction(planPause, reminderId);
}

export function resumeReminder(reminderId) {
  return commitUserAction(planResume, reminderId);
}

export function deleteReminder(reminderId) {
  return commitUserAction(planReminderDeletion, reminderId);
}
