import { planPlaceEdit, planPlaceSave } from '../../domain/places/placeChanges';
import {
  convertSearchResultToPlace,
  roundCoordinates,
} from '../../domain/places/places';
import { saveReminder } from '../reminderThunks';
import { commitUserAction } from '../userAction';

const FAILED_SEARCH = { status: 'failed', results: [] };

/**
 * Resolves with `{ status: 'succeeded' | 'failed', results }`. The optional
 * `coordinates` are rounded before they leave the device.
 */
export function searchPlaces({ coordinates, ...request }) {
  return async (dispatch, getState, { network, placeSearch }) => {
    try {
      if (!(await network.isConnected())) {
        return FAILED_SEARCH;
      }
      const near = coordinates && roundCoordinates(coordinates);
      const results = await placeSearch.searchPlaces({ ...request, near });
      return {
        status: 'succeeded',
        results: results.map(convertSearchResultToPlace),
      };
    } catch {
      return FAILED_SEARCH;
    }
  };
}

/** Starts both actions together, so that one transaction stores them. */
export function saveReminderWithPlace({ newPlace, ...draft }) {
  return dispatch =>
    Promise.all([
      newPlace && dispatch(commitUserAction(planPlaceSave, newPlace)),
      dispatch(saveReminder(draft)),
    ]);
}

export function editPlace(id, { name, address }) {
  return commitUserAction(planPlaceEdit, { id, name, address });
}

/** Reminders keep their `placeId`, and show no location while it is deleted. */
export function deletePlace(id) {
  return commitUserAction(planPlaceEdit, { id, deleted: true });
}
