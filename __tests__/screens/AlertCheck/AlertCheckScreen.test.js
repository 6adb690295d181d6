import { screen } from '@testing-library/react-native';

import { refreshSchedule } from '../../../src/application/refreshSchedule';
import { buildReminder } from '../../../test/builders';
import { pressControl, renderApp, runInAct } from '../../../test/renderApp';
import { openSettings } from '../../../test/settings';

async function renderAlertCheck(options) {
  const phone = await renderApp(options);
  await openSettings();
  await pressControl(/^Alert check, /);
  return phone;
}

describe('checks', () => {
  it('shows the date through which alerts are scheduled', async () => {
    await renderAlertCheck({ records: { reminders: [buildReminder()] } });

    expect(screen.getByText('60 alerts, through Sat 8 May')).toBeOnTheScreen();
  });

  it.each([
    [{ permission: 'denied' }, 'notifications', 'Allow, Notifications'],
    [{ isSoundEnabled: false }, 'channel', 'Change, Notifications'],
    [{ isChannelBlocked: true }, 'channel', 'Change, Notification categories'],
    [{ areExactAlarmsAllowed: false }, 'exactAlarms', 'Allow, On-time alarms'],
    [{ isBatteryRestricted: true }, 'battery', 'Change, Battery'],
  ])(
    'leads from %j to the %s settings',
    async (notifierStatus, expected, label) => {
      const { services } = await renderAlertCheck({ notifierStatus });

      await pressControl(label);

      expect(services.notifier.state.openedSettings).toEqual([expected]);
    },
  );

  it('leads to the settings after background refresh was turned off', async () => {
    const { services } = await renderAlertCheck();
    services.backgroundRefresh.state.isAvailable = false;
    await runInAct(() => services.device.setForeground(true));

    await pressControl('Change, Background App Refresh');

    expect(services.notifier.state.openedSettings).toEqual([
      'backgroundRefresh',
    ]);
  });

  it('asks for a permission that was never requested', async () => {
    await renderAlertCheck({ notifierStatus: { permission: 'undetermined' } });

    await pressControl('Allow, Notifications');

    expect(screen.getByText('Allowed, with sound')).toBeOnTheScreen();
  });

  it('reports a system setting that cannot be opened', async () => {
    const { services } = await renderAlertCheck({
      notifierStatus: { isBatteryRestricted: true },
    });
    jest
      .spyOn(services.notifier, 'openSettings')
      .mockRejectedValue(new Error('No activity found'));

    await pressControl('Change, Battery');

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });

  it('schedules failed alerts again on Retry', async () => {
    const phone = await renderAlertCheck();
    jest
      .spyOn(phone.services.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('Scheduling failed'));
    await runInAct(() => phone.writeRecords({ reminders: [buildReminder()] }));

    await pressControl('Retry, Scheduled alerts');

    expect(screen.getByText(/^60 alerts/)).toBeOnTheScreen();
  });
});

describe('the test alert', () => {
  it('is a trigger 5 seconds ahead that a refill keeps', async () => {
    const phone = await renderAlertCheck({ now: '2027-03-09T08:41:00Z' });

    await pressControl('Send a test alert');
    await runInAct(() => phone.dispatch(refreshSchedule()));

    expect(phone.services.notifier.getScheduled()).toMatchObject([
      {
        kind: 'test',
        title: 'Test alert',
        fireAtMs: Date.parse('2027-03-09T08:41:05Z'),
      },
    ]);
  });

  it('stays on Alert check when it is tapped', async () => {
    const phone = await renderAlertCheck();
    await pressControl('Send a test alert');
    await runInAct(() => phone.advanceTo('2027-03-09T08:42Z'));

    await runInAct(() => phone.services.notifier.press('open'));

    expect(screen.getByText('Send a test alert')).toBeOnTheScreen();
  });

  it.each([
    ['undetermined', /^It rings in 5 seconds/],
    ['denied', /^Allow notifications first/],
  ])('with permission %s reports %s', async (permission, expected) => {
    await renderAlertCheck({ notifierStatus: { permission } });

    await pressControl('Send a test alert');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('reports that the system refused it', async () => {
    const { services } = await renderAlertCheck();
    jest.spyOn(services.notifier, 'schedule').mockResolvedValue(['test']);

    await pressControl('Send a test alert');

    expect(screen.getByText(/couldn’t be scheduled/)).toBeOnTheScreen();
  });
});
