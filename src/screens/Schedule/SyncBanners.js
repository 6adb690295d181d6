import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectIsAppUpdateNeeded,
  selectKeyProblem,
} from '../../application/sync/syncSelectors';
import {
  deletionNoticeDismissed,
  selectSync,
} from '../../application/sync/syncSlice';
import { Banner } from '../../components/Banner';

/** The sync conditions that last until the user acts. */
export function SyncBanners() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const keyProblem = useSelector(selectKeyProblem);
  const isAppUpdateNeeded = useSelector(selectIsAppUpdateNeeded);
  const isDeletionNoticeVisible = useSelector(
    state => selectSync(state).isDeletionNoticeVisible,
  );

  return (
    <>
      {keyProblem ? (
        <Banner
          icon="key-alert-outline"
          message={t(`sync.banner.${keyProblem}`)}
          actionLabel={t('sync.review')}
          onAction={() => navigation.navigate('Sync')}
        />
      ) : null}
      {isAppUpdateNeeded ? (
        <Banner icon="update" message={t('sync.banner.updateNeeded')} />
      ) : null}
      {isDeletionNoticeVisible ? (
        <Banner
          tone="primary"
          icon="cloud-off-outline"
          message={t('sync.banner.deleted')}
          onClose={() => dispatch(deletionNoticeDismissed())}
        />
      ) : null}
    </>
  );
}
