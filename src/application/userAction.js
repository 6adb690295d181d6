import { hasChanges } from '../domain/records/records';
import { createUndoSnapshot, planUndo } from '../domain/records/undo';
import { reconcileRecords } from './reconcileRecords';
import { recordsWritten } from './recordsReducer';
import { refreshSchedule } from './refreshSchedule';
import { readTimeContext, selectRecords } from './selectors';

/**
 * Writes `planChanges(records, argument, context)` between two reconciliations.
 *
 * Resolves once the changes are stored and their alerts are scheduled, with the
 * snapshot that `undoUserAction` takes, or with null if nothing changed.
 */
export function commitUserAction(planChanges, argument) {
  return async (dispatch, getState, { clock }) => {
    await dispatch(reconcileRecords());
    const records = selectRecords(getState());
    const context = readTimeContext(getState(), clock);
    const changes = planChanges(records, argument, context);
    if (hasChanges(changes)) {
      dispatch(recordsWritten(changes));
    }
    await dispatch(refreshSchedule());
    return hasChanges(changes) ? createUndoSnapshot(records, changes) : null;
  };
}

export function undoUserAction(snapshot) {
  return commitUserAction(planUndo, snapshot);
}
