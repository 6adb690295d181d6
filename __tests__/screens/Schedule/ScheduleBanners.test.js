import { screen } from '@testing-library/react-native';

import { buildReminder } from '../../../test/builders';
import { pressControl, renderApp, runInAct } from '../../../test/renderApp';
import { listRows, renderReminder } from '../../../test/schedule';

const NOTIFICATIONS_OFF = "Notifications off — reminders won't alert";

describe('alert problems', () => {
  it.each([
    [
      { permission: 'denied' },
      NOTIFICATIONS_OFF,
      'Open system settings',
      'notifications',
    ],
    [
      { isChannelBlocked: true },
      /category is off/,
      'Open system settings',
      'channel',
    ],
    [{ areExactAlarmsAllowed: false }, /may ring late/, 'Allow', 'exactAlarms'],
  ])(
    'offers the system setting for %j',
    async (notifierStatus, message, buttonName, expectedPage) => {
      const phone = await renderReminder(
        {},
        { platform: 'android', notifierStatus },
      );
      expect(screen.getByText(message)).toBeVisible();

      await pressControl(buttonName);

      expect(phone.services.notifier.state.openedSettings).toEqual([
        expectedPage,
      ]);
    },
  );

  it('lists and schedules a reminder while exact alarms are denied', async () => {
    const phone = await renderReminder(
      {},
      { platform: 'android', notifierStatus: { areExactAlarmsAllowed: false } },
    );

    expect(listRows('Vitamins')).toHaveLength(1);
    expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  });

  it('does not mention exact alarms in an empty app', async () => {
    await renderApp({
      platform: 'android',
      notifierStatus: { areExactAlarmsAllowed: false },
    });

    expect(screen.queryByText(/may ring late/)).toBeNull();
  });

  it('removes the banner when the user returns with permission granted', async () => {
    const { services } = await renderApp({
      notifierStatus: { permission: 'denied' },
    });
    services.notifier.state.status.permission = 'granted';

    await runInAct(() => services.device.setForeground(true));

    expect(screen.queryByText(NOTIFICATIONS_OFF)).toBeNull();
  });

  it('asks again after the permission prompt was closed unanswered', async () => {
    const phone = await renderApp({
      notifierStatus: { permission: 'undetermined' },
    });
    const { state } = phone.services.notifier;
    state.permissionAnswer = 'undetermined';
    await runInAct(() => phone.writeRecords({ reminders: [buildReminder()] }));

    await pressControl('Allow');

    expect(state.permissionRequestCount).toBe(2);
  });

  it('schedules the alerts on Retry after a failure', async () => {
    const phone = await renderApp();
    jest
      .spyOn(phone.services.notifier, 'schedule')
      .mockRejectedValueOnce(new Error('The alarm limit is reached'));
    await runInAct(() =>
      phone.writeRecords({ reminders: [buildReminder({ recurrence: null })] }),
    );

    await pressControl('Retry');

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('after travel', () => {
  async function renderInTokyo() {
    const phone = await renderReminder();
    await runInAct(() => phone.travelTo('Asia/Tokyo'));
    return phone;
  }

  it('shows the new local time in the row and the notification, at the same instant', async () => {
    const phone = await renderInTokyo();

    expect(listRows('Vitamins')[0]).toHaveTextContent(/08:00CET16:00local/);
    expect(phone.services.notifier.getScheduled()[0]).toMatchObject({
      fireAtMs: Date.parse('2027-03-10T07:00:00Z'),
      body: expect.stringContaining('16:00'),
    });
  });

  it('names the new zone', async () => {
    await renderInTokyo();

    expect(screen.getByText(/now show Tokyo time \(JST\)/)).toBeVisible();
  });

  it('hides the notice on Close', async () => {
    await renderInTokyo();

    await pressControl('Close');

    expect(screen.queryByText(/time zone changed/)).toBeNull();
  });
});
