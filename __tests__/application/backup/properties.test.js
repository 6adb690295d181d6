import fc from 'fast-check';

import {
  deleteOccurrences,
  dismissOccurrences,
  markOccurrenceDone,
  snoozeOccurrence,
} from '../../../src/application/occurrenceThunks';
import {
  deleteReminder,
  pauseReminder,
  saveReminder,
} from '../../../src/application/reminderThunks';
import {
  selectBadgeCount,
  selectRecords,
} from '../../../src/application/selectors';
import { InvalidBackupError } from '../../../src/domain/backup/format';
import { RECORD_KINDS } from '../../../src/domain/records/records';
import { listZoneIds } from '../../../src/domain/time/zoneCatalog';
import {
  exportText,
  mergeText,
  previewText,
  replaceWithText,
} from '../../../test/backups';
import {
  buildDraft,
  buildRecurrence,
  buildReminder,
  buildTarget,
} from '../../../test/builders';
import versionOneBackup from '../../../test/fixtures/backup-v1.json';
import { launchPhone } from '../../../test/phone';
import { skipNextOccurrence } from '../../../test/skipNextOccurrence';

const SEED = 20270309;
const VALID_TEXT = JSON.stringify(versionOneBackup);

const ACTIONS = {
  done: target => markOccurrenceDone(target),
  dismiss: target => dismissOccurrences([target]),
  snooze: target => snoozeOccurrence(target, 30),
  deleteOccurrence: target => deleteOccurrences([target]),
  skip: target => skipNextOccurrence(target.reminderId),
  pause: target => pauseReminder(target.reminderId),
  deleteReminder: target => deleteReminder(target.reminderId),
};

const textArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 120 })
  .filter(text => !text.includes('\0'));

const draftArbitrary = fc
  .record({
    id: fc.uuid(),
    title: textArbitrary,
    notes: textArbitrary,
    tz: fc.constantFrom('GMT+05:30', ...listZoneIds()),
    floating: fc.boolean(),
    wallTime: fc.constantFrom('00:00', '02:30', '12:15', '23:59'),
    earlyOffsetsMin: fc.subarray([5, 60, 1440]),
    autoDismiss: fc.boolean(),
    recurrence: fc.constantFrom(
      null,
      buildRecurrence(),
      buildRecurrence({ freq: 'weekly', weekdays: [3, 7] }),
      buildRecurrence({ freq: 'monthly', lastDayOfMonth: true }),
    ),
  })
  .map(buildDraft);

const actionArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS)),
  wallDate: fc.constantFrom('2027-03-10', '2027-03-14', '2027-03-17'),
});

const usageArbitrary = fc.uniqueArray(
  fc.record({
    draft: draftArbitrary,
    actions: fc.array(actionArbitrary, { maxLength: 4 }),
  }),
  { selector: ({ draft }) => draft.id, minLength: 1, maxLength: 4 },
);

const mutatedTextArbitrary = fc
  .tuple(
    fc.constantFrom(...RECORD_KINDS),
    fc.nat(),
    fc.nat(),
    fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.date({ noInvalidDate: true }),
      fc.constantFrom(undefined, null, true, '', '1000-01-01', '9999-12-31'),
      fc.constantFrom('0000-01-01T00:00Z', '9999-12-31T23:59:59.999Z'),
      fc.constantFrom('constructor', '__proto__'),
    ),
  )
  .map(([kind, recordIndex, fieldIndex, value]) => {
    const file = JSON.parse(VALID_TEXT);
    const record = file[kind][recordIndex % file[kind].length];
    const fields = Object.keys(record);
    record[fields[fieldIndex % fields.length]] = value;
    return JSON.stringify(file);
  });

const invalidTextArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.json(),
  fc.nat(VALID_TEXT.length - 1).map(length => VALID_TEXT.slice(0, length)),
);

it('refuses any text that is not a whole backup, and changes nothing', async () => {
  const phone = await launchPhone({
    records: { reminders: [buildReminder()] },
  });
  const records = phone.select(selectRecords);

  await fc.assert(
    fc.asyncProperty(invalidTextArbitrary, async text => {
      await expect(replaceWithText(phone, text)).rejects.toThrow(
        InvalidBackupError,
      );
      expect(phone.select(selectRecords)).toBe(records);
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('refuses a backup with any changed field, or imports it to an exportable state', async () => {
  await fc.assert(
    fc.asyncProperty(mutatedTextArbitrary, async text => {
      const phone = await launchPhone();

      const error = await replaceWithText(phone, text).catch(thrown => thrown);

      expect([undefined, 'invalidRecord']).toContain(error?.code ?? error);
      await expect(
        previewText(phone, await exportText(phone)),
      ).resolves.toBeDefined();
    }),
    { seed: SEED, numRuns: 300 },
  );
});

it('gives a new phone the same records, alerts and badge', async () => {
  const now = '2027-03-15T12:00:00Z';

  await fc.assert(
    fc.asyncProperty(usageArbitrary, async usage => {
      const oldPhone = await launchPhone();
      for (const { draft } of usage) {
        await oldPhone.dispatch(saveReminder(draft));
      }
      await oldPhone.advanceTo(now);
      for (const { draft, actions } of usage) {
        for (const { name, wallDate } of actions) {
          await oldPhone.dispatch(ACTIONS[name](buildTarget(draft, wallDate)));
        }
      }
      const text = await exportText(oldPhone);
      const newPhone = await launchPhone({ now });

      await mergeText(newPhone, text);

      expect(JSON.parse(await exportText(newPhone))).toEqual(JSON.parse(text));
      expect(newPhone.listAlertTimes()).toEqual(oldPhone.listAlertTimes());
      expect(newPhone.select(selectBadgeCount)).toBe(
        oldPhone.select(selectBadgeCount),
      );
    }),
    { seed: SEED, numRuns: 50 },
  );
});
