import { getTranslator } from '../../i18n/i18n';
import { refreshSchedule } from '../refreshSchedule';
import { selectSettings } from '../settingsSlice';
import { selectAlertStatus } from './alertStatusSlice';
import { requestNotificationPermission } from './alertThunks';

/** Long enough to lock the phone, which is how most alerts arrive. */
export const TEST_ALERT_DELAY_SECONDS = 5;

/** `fix` is that of a problem in `listAlertChecks`. */
export function applyAlertFix(fix) {
  return async (dispatch, getState, { notifier }) => {
    if (fix === 'requestPermission') {
      await dispatch(requestNotificationPermission());
    } else if (fix === 'refresh') {
      await dispatch(refreshSchedule());
    } else {
      await notifier.openSettings(fix);
    }
  };
}

function buildTestNotification(language, nowMs) {
  const t = getTranslator(language);
  return {
    id: 'test',
    kind: 'test',
    fireAtMs: nowMs + TEST_ALERT_DELAY_SECONDS * 1000,
    title: t('alertCheck.test.title'),
    body: t('alertCheck.test.body'),
    actions: [],
    badgeCount: null,
    floating: false,
    target: null,
  };
}

/** Resolves to 'scheduled', 'notPermitted' or 'failed'. */
export function sendTestAlert() {
  return async (dispatch, getState, { clock, notifier }) => {
    try {
      if (selectAlertStatus(getState()).permission === 'undetermined') {
        await dispatch(requestNotificationPermission());
      }
      if (selectAlertStatus(getState()).permission !== 'granted') {
        return 'notPermitted';
      }
      const { language } = selectSettings(getState());
      const failedIds = await notifier.schedule([
        buildTestNotification(language, clock.getNowMs()),
      ]);
      return failedIds.length === 0 ? 'scheduled' : 'failed';
    } catch {
      return 'failed';
    }
  };
}
