import { refreshSchedule } from './refreshSchedule';
import { settingsChanged } from './settingsSlice';

/** Stores `fields`, and rewrites scheduled notifications that they affect. */
export function updateSettings(fields) {
  return async dispatch => {
    dispatch(settingsChanged(fields));
    await dispatch(refreshSchedule());
  };
}
