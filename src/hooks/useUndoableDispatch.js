import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { undoUserAction } from '../application/userAction';
import { showToast } from '../components/Toast';

/**
 * Returns `dispatchUndoable(userAction, message)`, which shows `message` with
 * an Undo button if the action changed anything.
 */
export function useUndoableDispatch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return useCallback(
    async (userAction, message) => {
      const snapshot = await dispatch(userAction);
      if (snapshot) {
        showToast({
          message,
          actionLabel: t('common.undo'),
          onAction: () => dispatch(undoUserAction(snapshot)),
        });
      }
    },
    [dispatch, t],
  );
}
