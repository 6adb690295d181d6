import { createEditorDriver } from './support/editor';
import { advanceClockTo, getDeviceState, openPreview } from './support/preview';
import { expect, test } from './support/test';

const TITLE = 'Client call';

function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function getAlertState(page) {
  const { scheduled, badgeCount } = await getDeviceState(page);
  const times = scheduled.map(({ fireAtMs }) =>
    new Date(fireAtMs).toISOString().slice(11, 16),
  );
  return { times, badgeCount };
}

test('a reminder set in Tokyo rings in Berlin, is snoozed and done, and survives relaunches', async ({
  page,
}) => {
  const editor = createEditorDriver(page);
  const row = page.getByRole('button', { name: `${TITLE}, ` });
  const latestNotification = page.getByRole('article').first();
  const alertState = expect.poll(() => getAlertState(page));

  await test.step('create it for 09:00 in Tokyo', async () => {
    await openPreview(page, { permission: 'undetermined', platform: 'ios' });
    await pressButton(page, 'Create a reminder');
    await page.getByRole('textbox', { name: 'Title' }).fill(TITLE);
    await editor.chooseZone('tokyo');
    await editor.setDate('2027-03-10');
    await editor.setTime('09:00');
    await page.getByRole('checkbox', { name: '1 hour before' }).click();
    await page.getByRole('checkbox', { name: /^5 minutes before/ }).click();
    await pressButton(page, 'Save');

    await expect(row).toContainText('09:00JST01:00local');
    await alertState.toEqual({
      times: ['23:00', '23:55', '00:00'],
      badgeCount: 0,
    });
  });

  await test.step('receive the early and due notifications', async () => {
    await advanceClockTo(page, '2027-03-09T23:00:00Z');
    await expect(latestNotification).toContainText(
      /Client call[^]*09:00[^]*01:00/,
    );

    await advanceClockTo(page, '2027-03-10T00:00:00Z');
    await expect(row).toContainText('Pending');
  });

  await test.step('snooze it from the notification and relaunch', async () => {
    await pressButton(latestNotification, 'Snooze');
    await alertState.toEqual({ times: ['00:10'], badgeCount: 1 });

    await page.reload();
    await expect(row).toContainText('Snoozed until 01:10');
  });

  await test.step('open the snoozed notification and mark it done', async () => {
    await advanceClockTo(page, '2027-03-10T00:10:00Z');
    await latestNotification.getByText(TITLE).click();
    await pressButton(page, 'Mark done');

    await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
    await alertState.toEqual({ times: [], badgeCount: 0 });
  });

  await test.step('relaunch and find it in Recents', async () => {
    await page.reload();
    await pressButton(page, 'Open Recents');

    await expect(row).toContainText('Done');
  });
});
