import fc from 'fast-check';

import {
  deleteOccurrences,
  dismissOccurrences,
  markOccurrenceDone,
  restoreOccurrence,
  snoozeOccurrence,
} from '../../../src/application/occurrenceThunks';
import {
  deleteReminder,
  pauseReminder,
  resumeReminder,
  saveReminder,
} from '../../../src/application/reminderThunks';
import { selectBadgeCount } from '../../../src/application/selectors';
import {
  selectSyncStatus,
  selectWaitingCount,
} from '../../../src/application/sync/syncSelectors';
import { runSync } from '../../../src/application/sync/syncThunks';
import { undoUserAction } from '../../../src/application/userAction';
import { getTarget } from '../../../src/domain/occurrences/occurrences';
import { formatInstant } from '../../../src/domain/records/records';
import { MINUTE_MS } from '../../../src/domain/time/calendar';
import { exportText, mergeText, replaceWithText } from '../../../test/backups';
import {
  buildDraft,
  buildId,
  buildRecurrence,
  buildReminder,
} from '../../../test/builders';
import { createFakeServer } from '../../../test/fakes/server';
import { flushPromises } from '../../../test/phone';
import { skipNextOccurrence } from '../../../test/skipNextOccurrence';
import {
  launchLinkedPhone,
  launchSyncedPhone,
  listStoredRecords,
  setConnected,
  syncPhones,
} from '../../../test/syncedPhones';

const SEED = 20270309;
const RUN_COUNT = 40;
const TIMEOUT_MS = 600000;
const REMINDER_IDS = [buildId(1), buildId(2)];

const reminderIdArbitrary = fc.constantFrom(...REMINDER_IDS);
const draftArbitrary = fc.record({
  id: reminderIdArbitrary,
  title: fc.constantFrom('Call', '会議'),
  tz: fc.constantFrom('Europe/Berlin', 'Asia/Tokyo'),
  floating: fc.boolean(),
  wallTime: fc.constantFrom('08:00', '20:00'),
  earlyOffsetsMin: fc.constantFrom([], [60]),
  autoDismiss: fc.boolean(),
  recurrence: fc.constantFrom(
    null,
    buildRecurrence({ endDate: '2027-03-25' }),
    buildRecurrence({ freq: 'weekly', weekdays: [1, 4] }),
  ),
});

async function dispatchAction(device, thunk) {
  device.undoSnapshot = await device.dispatch(thunk);
}

function defineAction(argument, createThunk) {
  return {
    argument,
    run: ({ device }, value) => dispatchAction(device, createThunk(value)),
  };
}

function defineOccurrenceAction(createThunk) {
  return {
    argument: fc.integer({ min: -3, max: -1 }),
    async run({ device }, index) {
      const record = device.listOccurrences().at(index);
      if (record) {
        await dispatchAction(device, createThunk(getTarget(record)));
      }
    },
  };
}

async function advanceClocks(devices, durationMin) {
  for (const device of devices) {
    const nowMs = device.services.clock.getNowMs();
    await device.advanceTo(formatInstant(nowMs + durationMin * MINUTE_MS));
  }
}

const STEPS = {
  save: defineAction(draftArbitrary, draft => saveReminder(buildDraft(draft))),
  pause: defineAction(reminderIdArbitrary, pauseReminder),
  resume: defineAction(reminderIdArbitrary, resumeReminder),
  skip: defineAction(reminderIdArbitrary, skipNextOccurrence),
  deleteReminder: defineAction(reminderIdArbitrary, deleteReminder),
  markDone: defineOccurrenceAction(markOccurrenceDone),
  restore: defineOccurrenceAction(restoreOccurrence),
  snooze: defineOccurrenceAction(target => snoozeOccurrence(target, 60)),
  dismiss: defineOccurrenceAction(target => dismissOccurrences([target])),
  deleteOccurrence: defineOccurrenceAction(target =>
    deleteOccurrences([target]),
  ),
  undo: {
    run: ({ device }) =>
      device.undoSnapshot &&
      dispatchAction(device, undoUserAction(device.undoSnapshot)),
  },
  advanceClocks: {
    weight: 4,
    argument: fc.constantFrom(1, 30, 700, 1500),
    run: ({ devices }, durationMin) => advanceClocks(devices, durationMin),
  },
  sync: { weight: 3, run: ({ device }) => syncPhones(device) },
  syncConcurrently: {
    run: ({ devices }) =>
      Promise.all(devices.map(device => device.dispatch(runSync()))),
  },
  setConnected: {
    weight: 3,
    argument: fc.boolean(),
    run: ({ device }, isConnected) => setConnected(device, isConnected),
  },
  loseResponses: {
    weight: 2,
    argument: fc.constantFrom([], ['pushRecords'], ['pullRecords']),
    run({ device }, endpointNames) {
      device.services.api.state.lostResponses = endpointNames;
    },
  },
  mergeBackup: {
    run: ({ device, backupText }) => mergeText(device, backupText),
  },
  replaceWithBackup: {
    run: ({ device, backupText }) => replaceWithText(device, backupText),
  },
  relaunch: { run: ({ device }) => device.launch() },
  restoreDatabase: { run: ({ restoreDatabase }) => restoreDatabase() },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, { weight = 1, argument }]) => ({
    weight,
    arbitrary: fc.record({
      name: fc.constant(name),
      deviceIndex: fc.nat(2),
      argument: argument ?? fc.constant(null),
    }),
  })),
);

async function launchDevices(server, [secondOptions, thirdOptions]) {
  const recurrence = buildRecurrence({ endDate: '2027-03-25' });
  const reminders = REMINDER_IDS.map(id => buildReminder({ id, recurrence }));
  const phone = await launchSyncedPhone({ server, records: { reminders } });
  return [
    phone,
    await launchLinkedPhone(phone, secondOptions),
    await launchLinkedPhone(phone, thirdOptions),
  ];
}

/** By id, the latest `updatedAt` of each record that a user has edited. */
function findLatestEdits(devices) {
  const editTimes = devices
    .flatMap(device => Object.values(listStoredRecords(device)).flat())
    .filter(record => !record.updatedAt.startsWith('1970'))
    .sort((record, other) => record.updatedAt.localeCompare(other.updatedAt))
    .map(record => [record.id, Date.parse(record.updatedAt)]);
  return new Map(editTimes);
}

/** Runs `steps`, then syncs every device without faults. */
async function runScenario(steps, deviceOptions) {
  const server = createFakeServer({ pageSize: 3 });
  const devices = await launchDevices(server, deviceOptions);
  const scenario = {
    devices,
    backupText: await exportText(devices[0]),
    restoreDatabase: server.backUpDatabase(),
  };
  for (const { name, deviceIndex, argument } of steps) {
    const device = devices[deviceIndex];
    await STEPS[name].run({ ...scenario, device }, argument);
    await flushPromises();
  }
  const expectedEdits = findLatestEdits(devices);

  for (const device of devices) {
    device.services.api.state.lostResponses = [];
    await setConnected(device, true);
  }
  await syncPhones(...devices);
  return { devices, expectedEdits };
}

/** Asserts that `describeDevice` ends equal on all devices, with no edit lost. */
function assertConvergence(describeDevice, deviceOptions = []) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async steps => {
      const { devices, expectedEdits } = await runScenario(
        steps,
        deviceOptions,
      );

      for (const device of devices) {
        expect(describeDevice(device)).toEqual(describeDevice(devices[0]));
        expect(device.select(selectSyncStatus)).toBe('synced');
        expect(device.select(selectWaitingCount)).toBe(0);
      }
      const edits = findLatestEdits(devices);
      expectedEdits.forEach((updatedAtMs, id) =>
        expect(edits.get(id)).toBeGreaterThanOrEqual(updatedAtMs),
      );
    },
  );
  return fc.assert(property.afterEach(jest.clearAllTimers), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
}

jest.setTimeout(TIMEOUT_MS);

it('brings three devices to the same records, alerts and badge', async () => {
  await assertConvergence(device => ({
    records: listStoredRecords(device),
    alertTimes: device.listAlertTimes(),
    badgeCount: device.select(selectBadgeCount),
  }));
});

it('brings devices with different zones and clocks to the same records', async () => {
  await assertConvergence(listStoredRecords, [
    { zone: 'Asia/Tokyo', now: '2027-03-09T11:41Z' },
    { zone: 'Pacific/Honolulu', now: '2027-03-09T07:41Z' },
  ]);
});
