import { markOccurrenceDone } from '../../../src/application/occurrenceThunks';
import {
  pauseReminder,
  saveReminder,
} from '../../../src/application/reminderThunks';
import { readState } from '../../../src/application/storage/shardedState';
import { runSync } from '../../../src/application/sync/syncThunks';
import { listRecords } from '../../../src/domain/records/recordTable';
import { countWaitingChanges } from '../../../src/domain/sync/outbox';
import {
  buildDraft,
  buildId,
  buildReminder,
  buildTarget,
} from '../../../test/builders';
import { flushPromises } from '../../../test/phone';
import { WRITE_FAULTS } from '../../../test/storage';
import {
  launchLinkedPhone,
  launchSyncedPhone,
  listStoredRecords,
  syncPhones,
} from '../../../test/syncedPhones';

const REMINDER = buildReminder();

const BEFORE_PULL = {
  pausedFlags: [false, false],
  statuses: ['pending', 'pending'],
  waitingCount: 3,
  isCursorAdvanced: false,
};
const AFTER_PULL = {
  pausedFlags: [true, false],
  statuses: ['done'],
  waitingCount: 1,
  isCursorAdvanced: true,
};
const AFTER_PUSH = { ...AFTER_PULL, waitingCount: 0 };

let phone;
let tablet;
let initialCursor;
let writeValues;
let setMany;

async function summarizeStorage() {
  const { records, outbox, sync } = await readState(
    tablet.services.keyValueStore,
  );
  return {
    pausedFlags: listRecords(records.reminders).map(({ paused }) => paused),
    statuses: listRecords(records.occurrences).map(({ status }) => status),
    waitingCount: countWaitingChanges(outbox),
    isCursorAdvanced: sync.position.cursor !== initialCursor,
  };
}

// The tablet's next sync replaces, discards and pushes records.
beforeEach(async () => {
  phone = await launchSyncedPhone({ records: { reminders: [REMINDER] } });
  tablet = await launchLinkedPhone(phone, { isInForeground: false });
  await phone.advanceTo('2027-03-10T07:00Z');
  await phone.dispatch(markOccurrenceDone(buildTarget(REMINDER, '2027-03-10')));
  await phone.dispatch(pauseReminder(REMINDER.id));
  await syncPhones(phone);
  await tablet.advanceTo('2027-03-11T12:00Z');
  await tablet.dispatch(saveReminder(buildDraft({ id: buildId(2) })));

  const { keyValueStore } = tablet.services;
  initialCursor = (await readState(keyValueStore)).sync.position.cursor;
  writeValues = keyValueStore.setMany;
  setMany = jest.spyOn(keyValueStore, 'setMany');
});

afterEach(() => jest.clearAllTimers());

it('stores a sync in two transactions: the pull, then the push', async () => {
  await syncPhones(tablet);

  expect(setMany).toHaveBeenCalledTimes(2);
  expect(await summarizeStorage()).toEqual(AFTER_PUSH);
});

describe.each(WRITE_FAULTS)('when a write %s', (description, writeFaultily) => {
  async function syncUntilFault(successfulWriteCount) {
    setMany.mockImplementation(values =>
      setMany.mock.calls.length <= successfulWriteCount
        ? writeValues(values)
        : writeFaultily(),
    );
    tablet.dispatch(runSync());
    await flushPromises();
  }

  describe.each([
    ['pull', 0, BEFORE_PULL],
    ['push', 1, AFTER_PULL],
  ])('for the %s', (step, successfulWriteCount, expectedSummary) => {
    beforeEach(() => syncUntilFault(successfulWriteCount));

    it('leaves the whole state from before that write', async () => {
      expect(await summarizeStorage()).toEqual(expectedSummary);
    });

    it('converges at the next launch', async () => {
      setMany.mockRestore();

      await tablet.launch();

      expect(await summarizeStorage()).toEqual(AFTER_PUSH);
      expect(listStoredRecords(tablet)).toEqual(listStoredRecords(phone));
    });
  });
});
