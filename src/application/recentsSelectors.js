import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  applyStatusOverrides,
  createEntryLister,
  findStatusOverrides,
} from '../domain/recents/entries';
import { filterEntries } from '../domain/recents/filter';
import { createEntrySearch } from '../domain/recents/search';
import { selectRecords, selectTimeContext } from './selectors';

// The default cache would keep the entries of every query that was typed.
const LAST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

function hasSameJson(value, otherValue) {
  return JSON.stringify(value) === JSON.stringify(otherValue);
}

const selectEntryLister = createSelector(
  [state => selectTimeContext(state).deviceZone],
  createEntryLister,
  LAST_RESULT_ONLY,
);

const selectStoredEntries = createSelector(
  [selectEntryLister, state => selectRecords(state).occurrences],
  (listEntries, occurrenceTable) => listEntries(occurrenceTable),
);

/** Keeps its identity over a minute tick, so that nothing is filtered again. */
const selectStatusOverrides = createSelector(
  [selectRecords, selectStoredEntries, selectTimeContext],
  findStatusOverrides,
  { ...LAST_RESULT_ONLY, memoizeOptions: { resultEqualityCheck: hasSameJson } },
);

const selectPresentedEntries = createSelector(
  [selectStoredEntries, selectStatusOverrides],
  applyStatusOverrides,
);

const selectEntrySearch = createSelector(
  [state => selectRecords(state).reminders, selectPresentedEntries],
  createEntrySearch,
);

const selectSearchResults = createSelector(
  [selectEntrySearch, (state, filter) => filter.query],
  (searchEntries, query) => searchEntries(query),
  LAST_RESULT_ONLY,
);

/** The entries that match `filter`, newest first. */
export const selectRecentEntries = createSelector(
  [
    selectSearchResults,
    (state, filter) => filter.status,
    (state, filter) => filter.dateRange,
  ],
  filterEntries,
  LAST_RESULT_ONLY,
);
