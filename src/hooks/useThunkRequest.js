import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Tracks a thunk that can reject. `send(thunk, onSuccess)` dispatches it and
 * passes its result to `onSuccess`.
 */
export function useThunkRequest() {
  const dispatch = useDispatch();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  const send = useCallback(
    async (thunk, onSuccess) => {
      setIsPending(true);
      setError(null);
      await dispatch(thunk).then(onSuccess, setError);
      setIsPending(false);
    },
    [dispatch],
  );

  return { isPending, error, send };
}
