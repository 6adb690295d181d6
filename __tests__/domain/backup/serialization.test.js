import {
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_RECORD_COUNT,
} from '../../../src/domain/backup/format';
import { serializeBackup } from '../../../src/domain/backup/serialization';
import { formatInstant } from '../../../src/domain/records/records';
import { MINUTE_MS } from '../../../src/domain/time/calendar';
import {
  buildContext,
  buildId,
  buildOccurrence,
  buildPlace,
  buildRecords,
  buildReminder,
} from '../../../test/builders';

const CONTEXT = buildContext('2027-03-09T08:41:00Z');
const REMINDER = buildReminder();

/** Newest first. */
function buildHistory(count, fields) {
  const template = buildOccurrence(REMINDER, '2027-03-08', fields);
  return Array.from({ length: count }, (_, index) => ({
    ...template,
    id: buildId(index),
    dueUtc: formatInstant(CONTEXT.nowMs - (index + 1) * MINUTE_MS),
  }));
}

it('writes live records, occurrence tombstones and nothing else', () => {
  const tombstone = buildOccurrence(REMINDER, '2027-03-08', { deleted: true });
  const records = buildRecords({
    reminders: [REMINDER, buildReminder({ id: buildId(2), deleted: true })],
    occurrences: [tombstone],
    places: [buildPlace(), buildPlace({ id: buildId(3), deleted: true })],
  });

  const { text } = serializeBackup(records, CONTEXT);

  expect(JSON.parse(text)).toEqual({
    format: 'reminders-export',
    version: 1,
    exportedAt: '2027-03-09T08:41:00.000Z',
    reminders: [
      { ...REMINDER, nextDueUtc: '2027-03-10T07:00:00.000Z', skipCount: 0 },
    ],
    occurrences: [{ ...tombstone, titleSnapshot: '' }],
    places: [buildPlace()],
  });
});

it('names the file after the date in the device zone', () => {
  const context = buildContext('2027-03-09T20:00:00Z', 'Asia/Tokyo');

  const { fileName } = serializeBackup(buildRecords({}), context);

  expect(fileName).toBe('zonebell-backup-2027-03-10.json');
});

it('omits past tombstones, then the oldest history, beyond the record limit', () => {
  const occurrences = buildHistory(MAX_BACKUP_RECORD_COUNT + 1);
  occurrences[0].deleted = true;
  const records = buildRecords({ reminders: [REMINDER], occurrences });

  const { text, omittedCount } = serializeBackup(records, CONTEXT);

  const ids = new Set(JSON.parse(text).occurrences.map(record => record.id));
  expect(occurrences.filter(record => !ids.has(record.id))).toEqual([
    occurrences[0],
    occurrences.at(-1),
  ]);
  expect(omittedCount).toBe(1);
});

it('omits history beyond the size limit', () => {
  const occurrences = buildHistory(70000, { titleSnapshot: '🔔'.repeat(120) });

  const { text } = serializeBackup(buildRecords({ occurrences }), CONTEXT);

  const spareByteCount = MAX_BACKUP_BYTE_COUNT - Buffer.byteLength(text);
  expect(spareByteCount).toBeGreaterThanOrEqual(0);
  expect(spareByteCount).toBeLessThan(1000);
});
