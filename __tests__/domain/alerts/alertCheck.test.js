import {
  listAlertChecks,
  summarizeAlertChecks,
} from '../../../src/domain/alerts/alertCheck';

const ANDROID_STATUS = {
  permission: 'granted',
  isSoundEnabled: true,
  isChannelBlocked: false,
  areExactAlarmsAllowed: true,
  isBatteryRestricted: false,
  isBackgroundRefreshAvailable: null,
  hasSchedulingFailed: false,
  alertCount: 3,
};

const IOS_STATUS = {
  ...ANDROID_STATUS,
  isChannelBlocked: null,
  areExactAlarmsAllowed: null,
  isBatteryRestricted: null,
  isBackgroundRefreshAvailable: true,
};

function listResults(alertStatus) {
  return listAlertChecks(alertStatus).map(
    ({ id, result }) => `${id} ${result}`,
  );
}

it('checks exact alarms and the battery on Android', () => {
  expect(listResults(ANDROID_STATUS)).toEqual([
    'notifications audible',
    'exactAlarms allowed',
    'battery unrestricted',
    'schedule ready',
  ]);
});

it('checks background refresh on iOS', () => {
  expect(listResults(IOS_STATUS)).toEqual([
    'notifications audible',
    'backgroundRefresh on',
    'schedule ready',
  ]);
});

it.each([
  [{}, 0, null],
  [{ alertCount: 0 }, 0, null],
  [{ isSoundEnabled: null }, 0, null],
  [{ isSoundEnabled: false }, 1, 'silent'],
  [{ permission: 'denied', isSoundEnabled: false }, 1, 'blocked'],
  [{ isBatteryRestricted: true, areExactAlarmsAllowed: false }, 2, 'late'],
  [{ isBatteryRestricted: true, hasSchedulingFailed: true }, 2, 'missing'],
  [{ isBackgroundRefreshAvailable: false }, 1, 'exhausted'],
  [{ permission: null }, 1, 'unknown'],
])(
  'summarizes %j as %i problems with effect %p',
  (fields, problemCount, worstEffect) => {
    const checks = listAlertChecks({ ...ANDROID_STATUS, ...fields });

    expect(summarizeAlertChecks(checks)).toEqual({ problemCount, worstEffect });
  },
);
