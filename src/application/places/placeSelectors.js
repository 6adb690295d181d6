import { createSelector } from '@reduxjs/toolkit';

import { getLivePlace } from '../../domain/places/placeChanges';
import { listLiveRecords } from '../../domain/records/records';
import { selectRecords, selectReminders } from '../selectors';
import { selectSettings } from '../settingsSlice';

/** Undefined when `placeId` is null, or its place is deleted or absent. */
export function selectPlace(state, placeId) {
  return getLivePlace(selectRecords(state), placeId);
}

/** The saved places, ordered by name. */
export const selectSavedPlaces = createSelector(
  [
    state => selectRecords(state).places,
    state => selectSettings(state).language,
  ],
  (places, language) => {
    const collator = new Intl.Collator(language);
    return listLiveRecords(places).sort((place, otherPlace) =>
      collator.compare(place.name, otherPlace.name),
    );
  },
);

export function selectPlaceReminderCount(state, placeId) {
  return selectReminders(state).filter(reminder => reminder.placeId === placeId)
    .length;
}
