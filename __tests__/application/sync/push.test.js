import { saveReminder } from '../../../src/application/reminderThunks';
import { selectReminders } from '../../../src/application/selectors';
import {
  selectRejectedRecords,
  selectSyncStatus,
  selectWaitingCount,
} from '../../../src/application/sync/syncSelectors';
import { retrySync, runSync } from '../../../src/application/sync/syncThunks';
import {
  buildDraft,
  buildId,
  buildOccurrence,
  buildReminder,
} from '../../../test/builders';
import { createApiError } from '../../../test/fakes/apiError';
import { flushPromises } from '../../../test/phone';
import {
  delayNextResponse,
  launchLinkedPhone,
  launchSyncedPhone,
  syncPhones,
} from '../../../test/syncedPhones';

const REMINDERS = ['First', 'Second', 'Third'].map((title, index) =>
  buildReminder({ id: buildId(index + 1), title }),
);

let phone;
let api;
let pushRecords;

async function listTitlesOnNewDevice() {
  const newPhone = await launchLinkedPhone(phone);
  return newPhone.select(selectReminders).map(reminder => reminder.title);
}

beforeEach(async () => {
  // In the background, no live update starts an additional sync.
  phone = await launchSyncedPhone({ isInForeground: false });
  api = phone.services.api;
  pushRecords = jest.spyOn(api, 'pushRecords');
});

afterEach(() => jest.clearAllTimers());

it('sends batches of 500 records, occurrences first', async () => {
  const occurrences = Array.from({ length: 501 }, (_, index) =>
    buildOccurrence(REMINDERS[0], '2027-03-01', { id: buildId(index) }),
  );
  await phone.writeRecords({ reminders: REMINDERS, occurrences });

  await syncPhones(phone);

  const batchSizes = pushRecords.mock.calls.map(([, changes]) => [
    changes.occurrences.length,
    changes.reminders.length,
  ]);
  expect(batchSizes).toEqual([
    [500, 0],
    [1, 3],
  ]);
});

it('adds the derived fields to a reminder', async () => {
  await phone.writeRecords({ reminders: [REMINDERS[0]] });

  await syncPhones(phone);

  expect(pushRecords.mock.calls[0][1].reminders).toEqual([
    { ...REMINDERS[0], nextDueUtc: '2027-03-10T07:00:00.000Z', skipCount: 0 },
  ]);
});

it('keeps a record waiting that is edited while it is being sent', async () => {
  await phone.dispatch(saveReminder(buildDraft({ title: 'Sent' })));
  const sendResponse = delayNextResponse(api, 'pushRecords');
  phone.dispatch(runSync());
  await flushPromises();

  await phone.dispatch(saveReminder(buildDraft({ title: 'Edited' })));
  await sendResponse();
  await syncPhones(phone);

  expect(await listTitlesOnNewDevice()).toEqual(['Edited']);
});

it('acknowledges through the next pull a push whose response was lost', async () => {
  await phone.writeRecords({ reminders: REMINDERS });
  api.state.lostResponses = ['pushRecords'];
  await syncPhones(phone);
  expect(phone.select(selectWaitingCount)).toBe(3);

  await syncPhones(phone);

  expect(phone.select(selectWaitingCount)).toBe(0);
  expect(pushRecords).toHaveBeenCalledTimes(1);
});

it('pushes every record again when a restore has lost the account', async () => {
  const restoreDatabase = api.server.backUpDatabase();
  phone = await launchSyncedPhone({
    server: api.server,
    records: { reminders: REMINDERS },
  });
  restoreDatabase();
  api.server.state.syncEpoch = '1';

  await syncPhones(phone);

  expect(await listTitlesOnNewDevice()).toEqual(['First', 'Second', 'Third']);
});

it('isolates the record that makes a batch too large', async () => {
  pushRecords.mockImplementation(async (token, changes) => {
    if (changes.reminders.some(({ title }) => title === 'Second')) {
      throw createApiError(413, 'payload_too_large');
    }
    return api.server.endpoints.pushRecords(token, changes);
  });
  await phone.writeRecords({ reminders: REMINDERS });

  await syncPhones(phone);

  expect(await listTitlesOnNewDevice()).toEqual(['First', 'Third']);
  expect(phone.select(selectRejectedRecords)).toMatchObject([
    { name: 'Second' },
  ]);
});

describe('a rejected record', () => {
  beforeEach(async () => {
    api.server.state.recordQuota = 2;
    await phone.writeRecords({ reminders: REMINDERS });
    await syncPhones(phone);
    api.server.state.recordQuota = 3;
  });

  it('stays on the device and shows in the status', () => {
    expect(phone.select(selectReminders)).toHaveLength(3);
    expect(phone.select(selectSyncStatus)).toBe('rejected');
    expect(phone.select(selectRejectedRecords)).toEqual([
      {
        kind: 'reminders',
        id: buildId(3),
        name: 'Third',
        code: 'quota_exceeded',
      },
    ]);
  });

  it('is not sent again by an ordinary sync', async () => {
    await syncPhones(phone);

    expect(await listTitlesOnNewDevice()).toEqual(['First', 'Second']);
  });

  it.each([
    ['Retry', () => phone.dispatch(retrySync())],
    ['a relaunch', () => phone.launch()],
    [
      'an edit',
      () => phone.dispatch(saveReminder(buildDraft({ id: buildId(3) }))),
    ],
  ])('is sent again after %s', async (description, trigger) => {
    await trigger();
    await syncPhones(phone);

    expect(phone.select(selectSyncStatus)).toBe('synced');
    expect(await listTitlesOnNewDevice()).toHaveLength(3);
  });
});
