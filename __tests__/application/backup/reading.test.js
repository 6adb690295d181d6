import { readBackup } from '../../../src/application/backupThunks';
import { buildBackupText, previewText } from '../../../test/backups';
import {
  buildId,
  buildOccurrence,
  buildPlace,
  buildRecurrence,
  buildReminder,
} from '../../../test/builders';
import { createFakeFile } from '../../../test/fakes/files';
import { launchPhone } from '../../../test/phone';

const INSTANT = '2027-03-09T08:00:00.000Z';
const PLACE = buildPlace({ id: buildId(0xabc), tz: 'Asia/Kolkata' });
const REMINDER = buildReminder({
  id: buildId(0xdef),
  title: 'Überweisung 東京 🔔',
  tz: 'Asia/Kolkata',
  placeId: PLACE.id,
});
const OCCURRENCE = buildOccurrence(REMINDER, '2027-03-08');
const RECORDS = {
  reminders: [REMINDER],
  occurrences: [OCCURRENCE],
  places: [PLACE],
};
const CLEAN_TEXT = buildBackupText(RECORDS);

function rewriteObjects(rewriteEntries) {
  return JSON.stringify(JSON.parse(CLEAN_TEXT), (key, value) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(rewriteEntries(Object.entries(value)))
      : value,
  );
}

function omitFields(...fields) {
  return rewriteObjects(entries =>
    entries.filter(([field]) => !fields.includes(field)),
  );
}

function buildLargeFile() {
  const places = Array.from({ length: 1000 }, (_, index) =>
    buildPlace({ id: buildId(index) }),
  );
  return createFakeFile(buildBackupText({ places }));
}

let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

it.each([
  ['no variation', CLEAN_TEXT],
  ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
  [
    'CRLF line ends',
    `${JSON.stringify(JSON.parse(CLEAN_TEXT), null, 2)}\n`.replaceAll(
      '\n',
      '\r\n',
    ),
  ],
  ['another key order', rewriteObjects(entries => entries.reverse())],
  ['unknown keys', rewriteObjects(entries => [...entries, ['color', 'red']])],
  [
    '__proto__ keys',
    rewriteObjects(entries => [...entries, ['__proto__', 'red']]),
  ],
  [
    'omitted optional fields',
    omitFields(
      ...['notes', 'floating', 'earlyOffsetsMin', 'autoDismiss', 'paused'],
      ...['interval', 'weekdays', 'monthDay', 'lastDayOfMonth', 'endDate'],
      ...['createdAt', 'deleted', 'snoozedUntil', 'resolvedAt', 'providerId'],
    ),
  ],
  [
    'upper-case ids',
    CLEAN_TEXT.replace(/[0-9a-f-]{36}/g, id => id.toUpperCase()),
  ],
  ['a zone alias', CLEAN_TEXT.replaceAll('Asia/Kolkata', 'Asia/Calcutta')],
  [
    'a lower-case alias',
    CLEAN_TEXT.replaceAll('Asia/Kolkata', 'asia/calcutta'),
  ],
  ['an offset', CLEAN_TEXT.replaceAll(INSTANT, '2027-03-09T13:30:00+05:30')],
  [
    'a basic offset',
    CLEAN_TEXT.replaceAll(INSTANT, '2027-03-08T22:00:00-1000'),
  ],
  ['no seconds', CLEAN_TEXT.replaceAll(INSTANT, '2027-03-09T08:00Z')],
  [
    'nanoseconds',
    CLEAN_TEXT.replaceAll(INSTANT, '2027-03-09T08:00:00.000123456Z'),
  ],
])('reads a file with %s like a clean one', async (variation, text) => {
  const { backup } = await previewText(phone, text);

  expect(backup).toEqual({
    exportedAt: '2027-03-09T08:30:00.000Z',
    ...RECORDS,
  });
});

it('reads a file without exportedAt', async () => {
  const { backup } = await previewText(phone, omitFields('exportedAt'));

  expect(backup).toEqual({ exportedAt: null, ...RECORDS });
});

it.each([
  ['an empty file', '', 'empty'],
  ['a text file', 'Packing list: passport, charger', 'notJson'],
  ['a rich text file', '{\\rtf1\\ansi Packing list}', 'notJson'],
  ['a truncated file', CLEAN_TEXT.slice(0, -20), 'damaged'],
  ['JSON null', 'null', 'wrongFormat'],
  ['a JSON array', '[]', 'wrongFormat'],
  ['another format', buildBackupText({ format: 'notes' }), 'wrongFormat'],
  ['version 2', buildBackupText({ version: 2 }), 'newerVersion'],
  ['version 0', buildBackupText({ version: 0 }), 'unknownVersion'],
  ['a file without a version', omitFields('version'), 'unknownVersion'],
  ['a file without reminders', omitFields('reminders'), 'missingList'],
  ['an object as a list', buildBackupText({ places: {} }), 'missingList'],
])('refuses %s with its cause', async (description, text, code) => {
  await expect(previewText(phone, text)).rejects.toMatchObject({ code });
});

it.each([
  ['reminders', 'title', { ...REMINDER, title: 'x'.repeat(121) }],
  ['reminders', 'tz', { ...REMINDER, tz: 'Mars/Olympus' }],
  ['reminders', 'wallDate', { ...REMINDER, wallDate: '2027-02-30' }],
  [
    'reminders',
    'recurrence.weekdays',
    { ...REMINDER, recurrence: buildRecurrence({ freq: 'weekly' }) },
  ],
  [
    'reminders',
    'updatedAt',
    { ...REMINDER, updatedAt: '9999-12-31T23:59:59.999Z' },
  ],
  ['occurrences', 'dueUtc', { ...OCCURRENCE, dueUtc: '2027-03-08T02:30:00' }],
  [
    'occurrences',
    'dueUtc',
    { ...OCCURRENCE, dueUtc: '9999-12-31T00:00Z', wallDate: undefined },
  ],
  ['occurrences', 'status', { ...OCCURRENCE, status: 'lost' }],
  ['places', 'lat', { ...PLACE, lat: 91 }],
  ['places', '', null],
])('locates an error in %s at field "%s"', async (kind, field, record) => {
  const text = buildBackupText({ [kind]: [...RECORDS[kind], record] });

  await expect(previewText(phone, text)).rejects.toMatchObject({
    code: 'invalidRecord',
    details: { kind, index: 1, field },
  });
});

it('refuses a file over 50 MB without reading it', async () => {
  const file = { byteCount: 50 * 1024 * 1024 + 1, readText: jest.fn() };

  await expect(phone.dispatch(readBackup(file))).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(file.readText).not.toHaveBeenCalled();
});

it('refuses over 100,000 records before it validates one', async () => {
  const text = buildBackupText({
    reminders: [null],
    occurrences: Array(100000).fill(null),
  });

  await expect(previewText(phone, text)).rejects.toMatchObject({
    code: 'tooManyRecords',
  });
});

it('reports its progress through a large file', async () => {
  const onProgress = jest.fn();

  await phone.dispatch(readBackup(buildLargeFile(), { onProgress }));

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

it('stops validating once it is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const options = { onProgress, signal: controller.signal };

  const reading = phone.dispatch(readBackup(buildLargeFile(), options));

  await expect(reading).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
