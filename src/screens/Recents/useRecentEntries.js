import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectRecentEntries } from '../../application/recentsSelectors';

const NOT_COMPUTED = [];

/**
 * The entries that match `filter`. While the screen is covered, it returns the
 * last result, so that actions on other screens do not pay for this list.
 */
export function useRecentEntries(filter) {
  const isFocused = useIsFocused();

  return useSelector(
    state => (isFocused ? selectRecentEntries(state, filter) : NOT_COMPUTED),
    (previous, next) => next === previous || next === NOT_COMPUTED,
  );
}
