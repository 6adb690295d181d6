import { hasFiredBeforeDueTime } from '../../domain/alerts/notificationRules';
import {
  dismissOccurrences,
  markOccurrenceDone,
  snoozeOccurrence,
} from '../occurrenceThunks';
import { refreshSchedule } from '../refreshSchedule';
import { readTimeContext, selectRecords } from '../selectors';
import { selectSettings } from '../settingsSlice';
import { targetOpened } from './openedTargetSlice';

function createButtonThunk(type, notification, state, clock) {
  const { target } = notification;
  if (type === 'snooze') {
    return snoozeOccurrence(target, selectSettings(state).snoozeMin);
  }
  if (type === 'done') {
    return markOccurrenceDone(target);
  }
  const context = readTimeContext(state, clock);
  return hasFiredBeforeDueTime(selectRecords(state), notification, context)
    ? refreshSchedule()
    : dismissOccurrences([target]);
}

/** Resolves once the effect of the event is stored and scheduled. */
export function handleNotificationEvent({ type, notification }) {
  return async (dispatch, getState, { clock, notifier, persistence }) => {
    if (type === 'open') {
      dispatch(targetOpened(notification.target));
    }
    if (type === 'open' || type === 'delivered') {
      await dispatch(refreshSchedule());
    } else if (await persistence.load()) {
      await dispatch(createButtonThunk(type, notification, getState(), clock));
      await notifier.removeDisplayed([notification.id]);
    }
  };
}
