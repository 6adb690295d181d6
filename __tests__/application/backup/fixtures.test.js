import { markOccurrenceDone } from '../../../src/application/occurrenceThunks';
import {
  selectBadgeCount,
  selectPendingOccurrences,
} from '../../../src/application/selectors';
import { getTarget } from '../../../src/domain/occurrences/occurrences';
import { mapRecordKinds } from '../../../src/domain/records/records';
import { exportText, mergeText, replaceWithText } from '../../../test/backups';
import foreignBackup from '../../../test/fixtures/backup-v1-foreign.json';
import versionOneBackup from '../../../test/fixtures/backup-v1.json';
import { launchPhone } from '../../../test/phone';

const FOREIGN_TEXT = JSON.stringify(foreignBackup);

function ignoreRecordOrder(backup) {
  return { ...backup, ...mapRecordKinds(kind => new Set(backup[kind])) };
}

it('opens a version 1 backup and exports the same content', async () => {
  const phone = await launchPhone({ now: versionOneBackup.exportedAt });

  await mergeText(phone, JSON.stringify(versionOneBackup));

  const exportedBackup = JSON.parse(await exportText(phone));
  expect(ignoreRecordOrder(exportedBackup)).toEqual(
    ignoreRecordOrder(versionOneBackup),
  );
});

describe.each([
  ['Merge', mergeText],
  ['Replace', replaceWithText],
])('%s of a backup with random occurrence ids', (mode, importText) => {
  it('keeps the ids of past occurrences', async () => {
    const phone = await launchPhone();

    await importText(phone, FOREIGN_TEXT);

    const [done, pending] = foreignBackup.occurrences;
    expect(phone.listOccurrences().slice(0, 2)).toMatchObject([
      { id: done.id },
      { id: pending.id },
    ]);
  });

  it('does not alert for its skipped future occurrence', async () => {
    const phone = await launchPhone();

    await importText(phone, FOREIGN_TEXT);

    expect(phone.listAlertTimes()[0]).toBe('2027-03-11T07:00Z');
  });

  it('holds each occurrence once after time passes and a second import', async () => {
    const phone = await launchPhone();
    await importText(phone, FOREIGN_TEXT);
    await phone.advanceTo('2027-03-10T12:00:00Z');

    await importText(phone, FOREIGN_TEXT);

    expect(phone.listHistory()).toEqual([
      '2027-03-08 done',
      '2027-03-09 pending',
      '2027-03-10 skipped',
    ]);
  });

  it('updates an occurrence that the device generated itself', async () => {
    const phone = await launchPhone({ now: '2027-03-08T06:00:00Z' });
    await importText(
      phone,
      JSON.stringify({ ...foreignBackup, occurrences: [] }),
    );
    await phone.advanceTo('2027-03-09T12:00:00Z');

    await importText(phone, FOREIGN_TEXT);

    expect(phone.listHistory()).toEqual([
      '2027-03-08 done',
      '2027-03-09 pending',
      '2027-03-10 skipped',
    ]);
  });

  it('lets the user mark its pending occurrence done', async () => {
    const phone = await launchPhone();
    await importText(phone, FOREIGN_TEXT);
    const [pending] = phone.select(selectPendingOccurrences);

    await phone.dispatch(markOccurrenceDone(getTarget(pending)));

    expect(phone.select(selectBadgeCount)).toBe(0);
  });
});
