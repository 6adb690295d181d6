import { listCloudBackups } from '../../../src/application/sync/cloudBackupThunks';
import { selectSyncStatus } from '../../../src/application/sync/syncSelectors';
import { buildReminder } from '../../../test/builders';
import { createApiError } from '../../../test/fakes/apiError';
import {
  launchLinkedPhone,
  launchSyncedPhone,
  syncPhones,
} from '../../../test/syncedPhones';

let phone;

async function listBackupDates(device = phone) {
  const backups = await device.dispatch(listCloudBackups());
  return backups.map(({ createdAt }) => createdAt.slice(0, 10));
}

async function syncAt(isoTime) {
  await phone.advanceTo(isoTime);
  await syncPhones(phone);
}

beforeEach(async () => {
  const reminders = [buildReminder({ recurrence: null })];
  phone = await launchSyncedPhone({ records: { reminders } });
});

afterEach(() => jest.clearAllTimers());

it('backs up once after the first sync', async () => {
  expect(await listBackupDates()).toEqual(['2027-03-09']);
});

it('does not back up an empty app', async () => {
  expect(await listBackupDates(await launchSyncedPhone())).toEqual([]);
});

it('makes no backup request within a week', async () => {
  const listBackups = jest.spyOn(phone.services.api, 'listBackups');

  await syncAt('2027-03-16T08:41Z');

  expect(listBackups).not.toHaveBeenCalled();
});

it('backs up when the latest backup is over a week old', async () => {
  await syncAt('2027-03-16T08:42Z');

  expect(await listBackupDates()).toEqual(['2027-03-16', '2027-03-09']);
});

it('counts the backup of another device', async () => {
  await launchLinkedPhone(phone, { now: '2027-03-15T08:00Z' });

  expect(await listBackupDates()).toEqual(['2027-03-09']);
});

it('does not back up after a failed sync', async () => {
  phone.services.api.state.lostResponses = ['pullRecords'];

  await syncAt('2027-03-17T08:00Z');

  expect(await listBackupDates()).toEqual(['2027-03-09']);
});

describe('when the automatic backup fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(phone.services.api, 'uploadBackup')
      .mockRejectedValueOnce(createApiError(503, 'unavailable'));
    await syncAt('2027-03-17T08:00Z');
  });

  it('still reports the sync as successful', () => {
    expect(phone.select(selectSyncStatus)).toBe('synced');
  });

  it.each([
    ['waits for an hour', '2027-03-17T08:59Z', 1],
    ['tries again after an hour', '2027-03-17T09:01Z', 2],
  ])('%s', async (description, isoTime, expectedCount) => {
    await syncAt(isoTime);

    expect(await listBackupDates()).toHaveLength(expectedCount);
  });
});
