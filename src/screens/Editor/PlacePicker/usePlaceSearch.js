import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { searchPlaces } from '../../../application/places/placeThunks';
import { useServices } from '../../../hooks/useServices';

const DEBOUNCE_MS = 250;

const IDLE_SEARCH = { status: 'idle', results: [] };

/**
 * Searches for `query` once typing pauses, near the optional `coordinates`.
 * `status` is 'idle', 'loading', 'succeeded' or 'failed'. The previous results
 * stay while the next ones load.
 */
export function usePlaceSearch(query, coordinates) {
  const { language } = useTranslation().i18n;
  const dispatch = useDispatch();
  const { network } = useServices();
  const [search, setSearch] = useState(IDLE_SEARCH);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (query === '') {
      setSearch(IDLE_SEARCH);
      return undefined;
    }
    setSearch(({ results }) => ({ status: 'loading', results }));
    const controller = new AbortController();
    const { signal } = controller;
    const timer = setTimeout(async () => {
      const outcome = await dispatch(
        searchPlaces({ query, coordinates, language, signal }),
      );
      if (!signal.aborted) {
        setSearch(outcome);
      }
    }, DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [coordinates, dispatch, language, query, retryCount]);

  function retrySearch() {
    setRetryCount(count => count + 1);
  }

  const handleConnectionChange = useEffectEvent(isConnected => {
    if (isConnected && search.status === 'failed') {
      retrySearch();
    }
  });

  useEffect(
    () => network.onConnectionChange(handleConnectionChange),
    [network],
  );

  return { ...search, retrySearch };
}
