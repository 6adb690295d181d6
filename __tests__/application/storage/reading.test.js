import { refreshSchedule } from '../../../src/application/refreshSchedule';
import { selectReminders } from '../../../src/application/selectors';
import { selectReadStatus } from '../../../src/application/storage/storageStatusSlice';
import { replaceUnreadableStorage } from '../../../src/application/storage/storageThunks';
import { buildId, buildReminder } from '../../../test/builders';
import { launchPhoneWithReminder } from '../../../test/phone';

const importedChanges = {
  reminders: [buildReminder({ id: buildId(2), title: 'Imported' })],
};

function failNextRead(keyValueStore) {
  jest
    .spyOn(keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error('database is locked'));
}

describe.each([
  [
    'a failing read',
    store =>
      jest.spyOn(store, 'getMany').mockRejectedValue(new Error('I/O error')),
  ],
  ['a truncated shard', store => store.setMany({ 'shard:01': '{"records":' })],
  ['a shard of another type', store => store.setMany({ 'shard:01': '[]' })],
  ['a missing shard', store => delete store.values['shard:01']],
  ['a missing root', store => delete store.values.root],
  [
    'a newer format version',
    store => store.setMany({ root: '{"_persist":{"version":99}}' }),
  ],
])('after %s', (description, damageStore) => {
  let phone;

  beforeEach(async () => {
    phone = await launchPhoneWithReminder({ recurrence: null });
    await damageStore(phone.services.keyValueStore);
  });

  it('reports a failed read', async () => {
    await phone.launch();

    expect(phone.select(selectReadStatus)).toBe('failed');
  });

  it('writes nothing', async () => {
    const setMany = jest.spyOn(phone.services.keyValueStore, 'setMany');

    await phone.launch();
    await phone.advanceTo('2027-03-10T07:00Z');
    await phone.services.notifier.press('done');
    await jest.runOnlyPendingTimersAsync();

    expect(setMany).not.toHaveBeenCalled();
  });

  it('keeps the scheduled alerts', async () => {
    await phone.launch();

    expect(phone.listAlertTimes()).toEqual(['2027-03-10T07:00Z']);
  });
});

it('keeps loading while a read takes long', async () => {
  const phone = await launchPhoneWithReminder();
  jest
    .spyOn(phone.services.keyValueStore, 'getMany')
    .mockReturnValue(new Promise(() => {}));

  await phone.launch();
  await jest.advanceTimersByTimeAsync(60000);

  expect(phone.select(selectReadStatus)).toBe('loading');
});

it('loads the records when a retried read succeeds', async () => {
  const phone = await launchPhoneWithReminder();
  failNextRead(phone.services.keyValueStore);
  await phone.launch();

  await phone.dispatch(refreshSchedule());

  expect(phone.select(selectReminders)).toMatchObject([{ title: 'Vitamins' }]);
});

it('replaces corrupt storage with imported records', async () => {
  const phone = await launchPhoneWithReminder();
  await phone.services.keyValueStore.setMany({ 'shard:ff': '{' });
  await phone.launch();

  await phone.dispatch(replaceUnreadableStorage(importedChanges));
  await phone.launch();

  expect(phone.select(selectReminders)).toMatchObject([{ title: 'Imported' }]);
});

it('does not replace storage that has become readable', async () => {
  const phone = await launchPhoneWithReminder();
  failNextRead(phone.services.keyValueStore);
  await phone.launch();

  await phone.dispatch(replaceUnreadableStorage(importedChanges));

  expect(phone.select(selectReminders)).toMatchObject([{ title: 'Vitamins' }]);
});
