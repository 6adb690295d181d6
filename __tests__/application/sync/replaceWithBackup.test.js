import {
  deleteOccurrences,
  markOccurrenceDone,
} from '../../../src/application/occurrenceThunks';
import { exportText, replaceWithText } from '../../../test/backups';
import { buildReminder, buildTarget } from '../../../test/builders';
import { launchSyncedPhone, syncPhones } from '../../../test/syncedPhones';

afterEach(() => jest.clearAllTimers());

it('makes a one-off pending whose occurrence was deleted and synced after the export', async () => {
  const reminder = buildReminder({ recurrence: null });
  const target = buildTarget(reminder, '2027-03-10');
  const phone = await launchSyncedPhone({ records: { reminders: [reminder] } });
  const text = await exportText(phone);
  await phone.advanceTo('2027-03-10T07:05Z');
  await phone.dispatch(markOccurrenceDone(target));
  await phone.dispatch(deleteOccurrences([target]));
  await syncPhones(phone);

  await replaceWithText(phone, text);

  expect(phone.listHistory()).toEqual(['2027-03-10 pending']);
});
