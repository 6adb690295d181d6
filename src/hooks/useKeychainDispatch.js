import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { showToast } from '../components/Toast';

/**
 * Returns a `dispatch` for thunks that use the keychain. When one fails, it
 * tells the user and resolves to undefined.
 */
export function useKeychainDispatch() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return thunk =>
    dispatch(thunk).catch(() => {
      showToast({ message: t('sync.keychainFailed'), tone: 'error' });
    });
}
