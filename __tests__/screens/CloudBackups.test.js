import { screen } from '@testing-library/react-native';

import { deleteReminder } from '../../src/application/reminderThunks';
import { disableSync } from '../../src/application/sync/accountThunks';
import { buildReminder } from '../../test/builders';
import { createApiError } from '../../test/fakes/apiError';
import { pressControl, renderPhone } from '../../test/renderApp';
import { openSettings } from '../../test/settings';
import { launchSyncedPhone } from '../../test/syncedPhones';

const REMINDER = buildReminder();
const FIRST_ROW = 'Tue 9 Mar, 09:41, 1 reminder · 0 in history · 0 places';

let phone;

async function openCloudBackups() {
  await renderPhone(phone);
  await openSettings();
  await pressControl('Cloud backups');
}

function failNextRequest(endpointName, status, code) {
  jest
    .spyOn(phone.services.api, endpointName)
    .mockRejectedValueOnce(createApiError(status, code));
}

beforeEach(async () => {
  phone = await launchSyncedPhone({ records: { reminders: [REMINDER] } });
});

afterEach(() => jest.clearAllTimers());

it('lists a new backup with its local time after Back up now', async () => {
  await phone.advanceTo('2027-03-10T12:00Z');
  await openCloudBackups();

  await pressControl('Back up now');

  expect(
    screen.getByLabelText(/^Wed 10 Mar, 13:00, 1 reminder · 1 in history/),
  ).toBeOnTheScreen();
});

it('reports a failed upload and no success', async () => {
  await openCloudBackups();
  failNextRequest('uploadBackup', 503, 'unavailable');

  await pressControl('Back up now');

  expect(screen.getByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.queryByText('Backup saved')).toBeNull();
});

it('restores a deleted reminder through the import preview', async () => {
  await phone.dispatch(deleteReminder(REMINDER.id));
  await openCloudBackups();

  await pressControl(FIRST_ROW);
  await pressControl(/^Restore backup/);
  await pressControl('Replace');
  await pressControl('Replace all');

  expect(screen.getAllByText('Vitamins')[0]).toBeOnTheScreen();
});

it('downloads again on Retry after a failed download', async () => {
  await openCloudBackups();
  failNextRequest('downloadBackup', 503, 'unavailable');
  await pressControl(FIRST_ROW);
  await pressControl(/^Restore backup/);

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Merge' })).toBeOnTheScreen();
});

it('shows the empty state after the only backup is deleted', async () => {
  await openCloudBackups();

  await pressControl(FIRST_ROW);
  await pressControl('Delete backup');
  await pressControl('Delete');

  expect(screen.getByText('No backups yet')).toBeOnTheScreen();
});

it('lists the backups on Retry after a failure', async () => {
  failNextRequest('listBackups', 503, 'unavailable');
  await openCloudBackups();

  await pressControl('Retry');

  expect(screen.getByLabelText(FIRST_ROW)).toBeOnTheScreen();
});

it('shows the feature as unavailable when the server has none', async () => {
  failNextRequest('listBackups', 501, 'not_configured');

  await openCloudBackups();

  expect(screen.getByText('Cloud backups aren’t available')).toBeOnTheScreen();
});

it('leads to the Sync screen while sync is off', async () => {
  await phone.dispatch(disableSync());
  await openCloudBackups();

  await pressControl('Set up sync');

  expect(screen.getByText('Sync is off')).toBeOnTheScreen();
});
