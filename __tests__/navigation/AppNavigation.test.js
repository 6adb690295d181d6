import { screen } from '@testing-library/react-native';

import { targetOpened } from '../../src/application/notifications/openedTargetSlice';
import { buildId, buildReminder } from '../../test/builders';
import { pressControl, renderApp, runInAct } from '../../test/renderApp';

const STANDUP = buildReminder({ id: buildId(1), title: 'Standup' });
const INVOICE = buildReminder({ id: buildId(2), title: 'Invoice' });

function tapNotification(phone, reminder) {
  return runInAct(() =>
    phone.dispatch(targetOpened({ reminderId: reminder.id })),
  );
}

async function openPendingStandup() {
  const phone = await renderApp({ records: { reminders: [STANDUP, INVOICE] } });
  await runInAct(() => phone.advanceTo('2027-03-10T07:01:00Z'));
  await tapNotification(phone, STANDUP);
  return phone;
}

describe('a tapped notification', () => {
  it('closes an open sheet', async () => {
    const phone = await openPendingStandup();
    await pressControl('Snooze');
    const snoozeChoice = screen.getByText('5 minutes');

    await tapNotification(phone, INVOICE);

    expect(snoozeChoice).not.toBeOnTheScreen();
  });

  it('closes an open dialog', async () => {
    const phone = await openPendingStandup();
    await pressControl('Edit');
    await pressControl(/^Delete/);
    const dialogTitle = screen.getByText('Delete this reminder?');

    await tapNotification(phone, INVOICE);

    expect(dialogTitle).not.toBeOnTheScreen();
  });

  it("opens above another reminder's Detail", async () => {
    const phone = await openPendingStandup();
    await tapNotification(phone, INVOICE);

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Standup' })).toBeOnTheScreen();
  });

  it("reuses its own reminder's Detail", async () => {
    const phone = await openPendingStandup();
    await tapNotification(phone, STANDUP);

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Schedule' })).toBeOnTheScreen();
  });
});
