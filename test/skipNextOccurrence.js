import { skipOccurrence } from '../src/application/occurrenceThunks';
import {
  selectRecords,
  selectReminder,
  selectTimeContext,
} from '../src/application/selectors';
import {
  findNextOccurrence,
  getTarget,
} from '../src/domain/occurrences/occurrences';

/** A thunk that does what Skip next does on Detail. */
export function skipNextOccurrence(reminderId) {
  return (dispatch, getState) => {
    const next = findNextOccurrence(
      selectRecords(getState()),
      selectReminder(getState(), reminderId),
      selectTimeContext(getState()),
    );
    return next && dispatch(skipOccurrence(getTarget(next)));
  };
}
