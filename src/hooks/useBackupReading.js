import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { readBackup } from '../application/backupThunks';

const INITIAL_READING = { status: 'reading', progress: 0 };

/**
 * Reads and validates `file` once for each file object. Returns
 * `{ status: 'reading', progress }`, `{ status: 'failed', error }` or
 * `{ status: 'ready', backup, summary }`.
 */
export function useBackupReading(file) {
  const dispatch = useDispatch();
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;

    function setReading(reading) {
      if (!signal.aborted) {
        setLatest({ file, reading });
      }
    }

    const onProgress = progress => setReading({ status: 'reading', progress });
    dispatch(readBackup(file, { onProgress, signal })).then(
      result => setReading({ status: 'ready', ...result }),
      error => setReading({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [dispatch, file]);

  return latest?.file === file ? latest.reading : INITIAL_READING;
}
