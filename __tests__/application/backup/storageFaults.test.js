import {
  buildBackupText,
  mergeText,
  replaceWithText,
} from '../../../test/backups';
import {
  buildId,
  buildOccurrence,
  buildPlace,
  buildReminder,
} from '../../../test/builders';
import { flushPromises, launchPhone } from '../../../test/phone';
import {
  failWrite,
  readStoredRecords,
  WRITE_FAULTS,
} from '../../../test/storage';

function buildChanges(indexes) {
  const reminders = indexes.map(index => buildReminder({ id: buildId(index) }));
  return {
    reminders,
    occurrences: reminders.map(reminder =>
      buildOccurrence(reminder, '2027-03-08'),
    ),
    places: indexes.map(index => buildPlace({ id: buildId(100 + index) })),
  };
}

const LOCAL_RECORDS = buildChanges([1, 2, 3]);
const TEXT = buildBackupText(buildChanges([3, 4, 5]));

/** Lets `successCount` writes through, and answers the others with `fault`. */
function injectWriteFault(phone, successCount, fault) {
  const { keyValueStore } = phone.services;
  const { setMany } = keyValueStore;
  let writeCount = 0;
  return jest
    .spyOn(keyValueStore, 'setMany')
    .mockImplementation(entries =>
      writeCount++ < successCount ? setMany(entries) : fault(),
    );
}

describe.each([
  ['Merge', mergeText],
  ['Replace', replaceWithText],
])('%s', (mode, importText) => {
  async function importWithoutFault() {
    const phone = await launchPhone({ records: LOCAL_RECORDS });
    const before = await readStoredRecords(phone);
    const setMany = jest.spyOn(phone.services.keyValueStore, 'setMany');
    await importText(phone, TEXT);
    const after = await readStoredRecords(phone);
    return { before, after, writeCount: setMany.mock.calls.length };
  }

  it.each(WRITE_FAULTS)(
    'stores the state from before or after when any write %s',
    async (name, fault) => {
      const { before, after, writeCount } = await importWithoutFault();
      expect(after).not.toEqual(before);

      for (let successCount = 0; successCount <= writeCount; successCount++) {
        const phone = await launchPhone({ records: LOCAL_RECORDS });
        injectWriteFault(phone, successCount, fault);

        importText(phone, TEXT);
        await flushPromises();

        expect([before, after]).toContainEqual(await readStoredRecords(phone));
      }
    },
  );

  it('finishes only after a failed write has been retried', async () => {
    const { after } = await importWithoutFault();
    const phone = await launchPhone({ records: LOCAL_RECORDS });
    const setMany = injectWriteFault(phone, 0, failWrite);
    const onFinish = jest.fn();

    const importing = importText(phone, TEXT).then(onFinish);
    await flushPromises();
    expect(onFinish).not.toHaveBeenCalled();
    setMany.mockRestore();
    await jest.advanceTimersByTimeAsync(1000);
    await importing;

    expect(await readStoredRecords(phone)).toEqual(after);
  });
});
