/**
 * A check is `{ id, result, problem }`. `problem` is null, or `{ effect, fix }`:
 * what happens to alerts, and either 'requestPermission', 'refresh' or the
 * system settings page that resolves it.
 */

const EFFECTS_BY_SEVERITY = [
  'blocked',
  'missing',
  'silent',
  'late',
  'exhausted',
  'unknown',
];

const PROBLEMS = {
  notifications: {
    denied: { effect: 'blocked', fix: 'notifications' },
    undetermined: { effect: 'blocked', fix: 'requestPermission' },
    unknown: { effect: 'unknown', fix: 'refresh' },
    silent: { effect: 'silent', fix: 'channel' },
  },
  channel: { blocked: { effect: 'missing', fix: 'channel' } },
  exactAlarms: { denied: { effect: 'late', fix: 'exactAlarms' } },
  battery: { restricted: { effect: 'late', fix: 'battery' } },
  backgroundRefresh: { off: { effect: 'exhausted', fix: 'backgroundRefresh' } },
  schedule: { failed: { effect: 'missing', fix: 'refresh' } },
};

function getNotificationsResult({ permission, isSoundEnabled }) {
  if (permission !== 'granted' || isSoundEnabled === null) {
    return permission ?? 'unknown';
  }
  return isSoundEnabled ? 'audible' : 'silent';
}

function getScheduleResult({ hasSchedulingFailed, alertCount }) {
  if (hasSchedulingFailed) {
    return 'failed';
  }
  return alertCount > 0 ? 'ready' : 'empty';
}

function getSettingResult(setting, resultIfTrue, resultIfFalse) {
  if (setting === null) {
    return null;
  }
  return setting ? resultIfTrue : resultIfFalse;
}

/** Omits each setting of `alertStatus` that this platform does not have. */
export function listAlertChecks(alertStatus) {
  const {
    isChannelBlocked,
    areExactAlarmsAllowed,
    isBatteryRestricted,
    isBackgroundRefreshAvailable,
  } = alertStatus;
  const results = {
    notifications: getNotificationsResult(alertStatus),
    channel: isChannelBlocked ? 'blocked' : null,
    exactAlarms: getSettingResult(areExactAlarmsAllowed, 'allowed', 'denied'),
    battery: getSettingResult(
      isBatteryRestricted,
      'restricted',
      'unrestricted',
    ),
    backgroundRefresh: getSettingResult(
      isBackgroundRefreshAvailable,
      'on',
      'off',
    ),
    schedule: getScheduleResult(alertStatus),
  };
  return Object.entries(results)
    .filter(([, result]) => result !== null)
    .map(([id, result]) => ({
      id,
      result,
      problem: PROBLEMS[id][result] ?? null,
    }));
}

/** `worstEffect` is null when no check has a problem. */
export function summarizeAlertChecks(checks) {
  const effects = checks.flatMap(({ problem }) => problem?.effect ?? []);
  return {
    problemCount: effects.length,
    worstEffect:
      EFFECTS_BY_SEVERITY.find(effect => effects.includes(effect)) ?? null,
  };
}
