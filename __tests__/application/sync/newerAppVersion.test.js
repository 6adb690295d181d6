import { createBackup } from '../../../src/application/backupThunks';
import { markOccurrenceDone } from '../../../src/application/occurrenceThunks';
import { refreshSchedule } from '../../../src/application/refreshSchedule';
import { saveReminder } from '../../../src/application/reminderThunks';
import { selectReminders } from '../../../src/application/selectors';
import { recordsQuarantined } from '../../../src/application/sync/syncReducers';
import {
  selectIsAppUpdateNeeded,
  selectSyncStatus,
} from '../../../src/application/sync/syncSelectors';
import { buildBackupText, replaceWithText } from '../../../test/backups';
import {
  buildDraft,
  buildId,
  buildOccurrence,
  buildRecurrence,
  buildReminder,
  buildTarget,
} from '../../../test/builders';
import { createFakeServer } from '../../../test/fakes/server';
import { flushPromises } from '../../../test/phone';
import {
  launchSyncedPhone,
  setConnected,
  syncPhones,
} from '../../../test/syncedPhones';

const DAILY_REMINDER = buildReminder();
const HOURLY_REMINDER = buildReminder({
  recurrence: buildRecurrence({ freq: 'hourly' }),
  updatedAt: '2027-03-09T08:30:00.000Z',
});
const OCCURRENCE = buildOccurrence(DAILY_REMINDER, '2027-03-08');

let server;
let phone;

async function callAsOtherDevice(endpointName, argument) {
  const syncKey = await phone.services.keychain.getSyncKey();
  const { token } = server.endpoints.createToken(syncKey);
  const response = server.endpoints[endpointName](token, argument);
  await flushPromises();
  return response;
}

function pushFromOtherDevice(changes) {
  return callAsOtherDevice('pushRecords', changes);
}

function readServerRecords() {
  return callAsOtherDevice('pullRecords', null);
}

beforeEach(async () => {
  server = createFakeServer({ validatesRecords: false });
  phone = await launchSyncedPhone({ server });
});

afterEach(() => jest.clearAllTimers());

it('pushes the unknown fields of a reminder back after an edit', async () => {
  const recurrence = buildRecurrence({ count: 5 });
  await pushFromOtherDevice({
    reminders: [buildReminder({ color: 'red', recurrence })],
  });

  await phone.dispatch(saveReminder(buildDraft({ title: 'Renamed' })));
  await syncPhones(phone);

  expect((await readServerRecords()).reminders).toMatchObject([
    { title: 'Renamed', color: 'red', recurrence },
  ]);
});

it('keeps the unknown fields of a reminder through Replace with a newer version', async () => {
  await pushFromOtherDevice({ reminders: [buildReminder({ color: 'red' })] });
  const reminders = [
    buildReminder({ title: 'Imported', updatedAt: '2027-03-09T08:30:00.000Z' }),
  ];

  await replaceWithText(phone, buildBackupText({ reminders }));

  expect(phone.select(selectReminders)).toMatchObject([
    { title: 'Imported', color: 'red' },
  ]);
});

it('continues from now for a reminder without nextWallDate', async () => {
  const fields = { wallDate: '2027-03-01', nextWallDate: undefined };

  await pushFromOtherDevice({ reminders: [buildReminder(fields)] });

  expect(phone.select(selectReminders)[0].nextWallDate).toBe('2027-03-10');
  expect(phone.listOccurrences()).toEqual([]);
});

describe('a pulled reminder with an unknown frequency', () => {
  let restoreDatabase;

  beforeEach(async () => {
    restoreDatabase = server.backUpDatabase();
    await pushFromOtherDevice({
      reminders: [HOURLY_REMINDER],
      occurrences: [OCCURRENCE],
    });
  });

  it('asks for an update of the app', () => {
    expect(phone.select(selectIsAppUpdateNeeded)).toBe(true);
  });

  it('is not shown or exported, and neither is its occurrence', async () => {
    const { text } = await phone.dispatch(createBackup());

    expect(phone.select(selectReminders)).toEqual([]);
    expect(phone.listOccurrences()).toEqual([]);
    expect(text).not.toContain(HOURLY_REMINDER.id);
  });

  it('does not stop other records from syncing', async () => {
    const otherReminder = buildReminder({ id: buildId(2) });

    await pushFromOtherDevice({ reminders: [otherReminder] });

    expect(phone.select(selectReminders)).toEqual([otherReminder]);
    expect(phone.select(selectSyncStatus)).toBe('synced');
  });

  it('is pushed unchanged after a relaunch and a database restore', async () => {
    await phone.advanceTo('2027-03-12T12:00Z');
    restoreDatabase();

    await phone.launch();

    expect(await readServerRecords()).toMatchObject({
      reminders: [HOURLY_REMINDER],
      occurrences: [OCCURRENCE],
    });
  });

  it('is shown with its occurrence once a valid version arrives', async () => {
    const reminder = buildReminder({ updatedAt: '2027-03-09T08:35:00.000Z' });

    await pushFromOtherDevice({ reminders: [reminder] });

    expect(phone.select(selectReminders)).toEqual([reminder]);
    expect(phone.listOccurrences()).toEqual([OCCURRENCE]);
    expect(phone.select(selectIsAppUpdateNeeded)).toBe(false);
  });

  it('replaces an older version from an import at the next sync', async () => {
    await phone.writeRecords({ reminders: [DAILY_REMINDER] });

    await syncPhones(phone);

    expect(phone.select(selectReminders)).toEqual([]);
  });
});

describe('a local reminder that becomes invalid', () => {
  beforeEach(async () => {
    await phone.writeRecords({ reminders: [DAILY_REMINDER] });
    await setConnected(phone, false);
    await phone.advanceTo('2027-03-10T07:00Z');
    const target = buildTarget(DAILY_REMINDER, '2027-03-10');
    await phone.dispatch(markOccurrenceDone(target));
    await pushFromOtherDevice({ reminders: [HOURLY_REMINDER] });
    await setConnected(phone, true);
  });

  it('stops alerting and hides its occurrences', () => {
    expect(phone.listAlertTimes()).toEqual([]);
    expect(phone.listOccurrences()).toEqual([]);
  });

  it('still pushes the waiting edit of its occurrence', async () => {
    const { occurrences } = await readServerRecords();

    expect(occurrences).toMatchObject([{ status: 'done' }]);
  });
});

it('releases at launch, without a connection, what an earlier version quarantined', async () => {
  await setConnected(phone, false);
  phone.dispatch(recordsQuarantined({ reminders: [DAILY_REMINDER] }));
  await phone.dispatch(refreshSchedule());

  await phone.launch();

  expect(phone.listAlertTimes()[0]).toBe('2027-03-10T07:00Z');
  expect(phone.select(selectIsAppUpdateNeeded)).toBe(false);
});
