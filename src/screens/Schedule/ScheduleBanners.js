import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  selectTravel,
  zoneNoticeDismissed,
} from '../../application/device/travelSlice';
import { requestNotificationPermission } from '../../application/notifications/alertThunks';
import { refreshSchedule } from '../../application/refreshSchedule';
import { selectAlertProblem } from '../../application/scheduleSelectors';
import { Banner } from '../../components/Banner';
import { useServices } from '../../hooks/useServices';
import { SyncBanners } from './SyncBanners';
import { useDeviceZoneNames } from './useDeviceZoneNames';

function AlertProblemBanner({ problem }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { notifier } = useServices();
  const propsByProblem = {
    permissionDenied: {
      message: t('schedule.banner.notificationsOff'),
      actionLabel: t('schedule.banner.settings'),
      actionAccessibilityLabel: t('schedule.banner.openSettings'),
      onAction: () => notifier.openSettings('notifications'),
    },
    permissionUnanswered: {
      message: t('schedule.banner.notificationsOff'),
      actionLabel: t('schedule.banner.allow'),
      onAction: () => dispatch(requestNotificationPermission()),
    },
    channelBlocked: {
      message: t('schedule.banner.channelBlocked'),
      actionLabel: t('schedule.banner.settings'),
      actionAccessibilityLabel: t('schedule.banner.openSettings'),
      onAction: () => notifier.openSettings('channel'),
    },
    schedulingFailed: {
      icon: 'bell-alert-outline',
      message: t('schedule.banner.schedulingFailed'),
      actionLabel: t('common.retry'),
      onAction: () => dispatch(refreshSchedule()),
    },
    exactAlarmsDenied: {
      tone: 'warning',
      icon: 'alarm-off',
      message: t('schedule.banner.exactAlarmsOff'),
      actionLabel: t('schedule.banner.allow'),
      onAction: () => notifier.openSettings('exactAlarms'),
    },
  };

  return (
    <Banner tone="error" icon="bell-off-outline" {...propsByProblem[problem]} />
  );
}

function ZoneChangeBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const zoneNames = useDeviceZoneNames();

  return (
    <Banner
      tone="primary"
      icon="airplane"
      message={t('schedule.banner.zoneChanged', zoneNames)}
      onClose={() => dispatch(zoneNoticeDismissed())}
    />
  );
}

export function ScheduleBanners() {
  const alertProblem = useSelector(selectAlertProblem);
  const { isZoneNoticeVisible } = useSelector(selectTravel);

  return (
    <>
      {alertProblem ? <AlertProblemBanner problem={alertProblem} /> : null}
      <SyncBanners />
      {isZoneNoticeVisible ? <ZoneChangeBanner /> : null}
    </>
  );
}
