import { useTranslation } from 'react-i18next';

import { HTTP_STATUS } from '../application/httpStatus';

/** Returns a function that tells the user what to do about a failed request. */
export function useRequestErrorFormatter() {
  const { t } = useTranslation();

  return function formatRequestError({ status }) {
    if (status === null) {
      return t('sync.request.unreachable');
    }
    return status === HTTP_STATUS.tooManyRequests
      ? t('sync.request.rateLimited')
      : t('sync.request.failed');
  };
}
