/** Each `plan` function returns the changes that one user action makes. */
import { applyUserEdit, formatInstant, isLive } from '../records/records';
import { getRecord } from '../records/recordTable';

/** Undefined when `placeId` is null, or its place is deleted or absent. */
export function getLivePlace(records, placeId) {
  const place = placeId ? getRecord(records.places, placeId) : undefined;
  return isLive(place) ? place : undefined;
}

/** Leaves a place that is already saved as it is, since it may be renamed. */
export function planPlaceSave(records, place, { nowMs }) {
  const previous = getRecord(records.places, place.id);
  if (isLive(previous)) {
    return {};
  }
  const fields = { ...place, deleted: false };
  const record = previous
    ? applyUserEdit(previous, fields, nowMs)
    : { ...fields, updatedAt: formatInstant(nowMs) };
  return { places: [record] };
}

export function planPlaceEdit(records, { id, ...fields }, { nowMs }) {
  const place = getLivePlace(records, id);
  return place ? { places: [applyUserEdit(place, fields, nowMs)] } : {};
}
