import { createApi } from '../../src/adapters/api';
import { buildBackupText } from '../../test/backups';
import {
  buildId,
  buildOccurrence,
  buildPlace,
  buildReminder,
} from '../../test/builders';
import { SERVER_BUILD_TIMEOUT_MS, startDevServer } from '../../test/devServer';
import { createFakeApi } from '../../test/fakes/api';
import { createFakeNetwork } from '../../test/fakes/network';
import { createFakeServer } from '../../test/fakes/server';
import { enableRealNetwork, waitUntil } from '../../test/realNetwork';
import { createSyncKey } from '../../test/syncedPhones';

const RECORD_QUOTA = 1001;
const LATER = '2027-03-09T09:00:00.000Z';

async function startFakeBackend() {
  const server = createFakeServer({ recordQuota: RECORD_QUOTA });
  return { api: createFakeApi({ server, network: createFakeNetwork() }) };
}

async function startRealBackend() {
  const { url, stop } = await startDevServer({ RECORD_QUOTA });
  return { api: createApi(url), stop };
}

function buildPlaces(firstIndex, count) {
  return Array.from({ length: count }, (_, index) =>
    buildPlace({ id: buildId(firstIndex + index) }),
  );
}

enableRealNetwork();

describe.each([
  ['the fake server', startFakeBackend],
  ['the Go server', startRealBackend],
])('%s', (description, startBackend) => {
  let backend;
  let api;
  let syncKey;
  let session;

  const pushRecords = changes => api.pushRecords(session.token, changes);
  const pullRecords = (since = null) => api.pullRecords(session.token, since);

  async function fillQuota() {
    await pushRecords({ places: buildPlaces(0, 500) });
    await pushRecords({ places: buildPlaces(500, 500) });
    await pushRecords({ places: buildPlaces(1000, 1) });
  }

  beforeAll(async () => {
    backend = await startBackend();
    api = backend.api;
  }, SERVER_BUILD_TIMEOUT_MS);

  afterAll(() => backend?.stop?.());

  beforeEach(async () => {
    syncKey = createSyncKey();
    session = await api.createAccount(syncKey);
  });

  describe('accounts', () => {
    it.each(['createAccount', 'createToken'])(
      'answers %s with the existing account of a key',
      async endpointName => {
        expect(await api[endpointName](syncKey)).toEqual({
          accountId: session.accountId,
          token: expect.any(String),
          expiresAt: expect.any(String),
        });
      },
    );

    it('issues no token for an unknown key', async () => {
      await expect(api.createToken(createSyncKey())).rejects.toMatchObject({
        name: 'ApiError',
        status: 401,
        code: 'unauthorized',
      });
    });

    it('refuses an unknown token', async () => {
      await expect(api.pullRecords('unknown', null)).rejects.toMatchObject({
        status: 401,
      });
    });

    it('answers 410 for the key and the token of a deleted account', async () => {
      const expectedError = { status: 410, code: 'account_deleted' };

      await api.deleteAccount(session.token);

      await expect(pullRecords()).rejects.toMatchObject(expectedError);
      await expect(api.createAccount(syncKey)).rejects.toMatchObject(
        expectedError,
      );
    });

    it('keeps the records of two accounts apart', async () => {
      const otherSession = await api.createAccount(createSyncKey());

      await api.pushRecords(otherSession.token, { places: [buildPlace()] });

      expect((await pullRecords()).places).toEqual([]);
    });
  });

  describe('records', () => {
    it('returns each kind as it was pushed', async () => {
      const reminder = buildReminder({ title: '会議 🔔 <b>"R&D"</b>' });
      const changes = {
        reminders: [reminder],
        occurrences: [buildOccurrence(reminder, '2027-03-10')],
        places: [buildPlace({ lat: null, lon: null, tz: null })],
      };

      expect(await pushRecords(changes)).toEqual({ rejectedRecords: [] });
      expect(await pullRecords()).toEqual({
        ...changes,
        nextSince: expect.any(String),
        hasMore: false,
        syncEpoch: '1',
      });
    });

    it.each([
      ['an earlier', '2027-03-09T07:59:59.999Z', []],
      ['an equal', '2027-03-09T08:00:00.000Z', []],
      ['a later', '2027-03-09T08:00:00.001Z', ['Edited']],
    ])(
      'lets the last writer win against %s version',
      async (version, updatedAt, expectedTitles) => {
        await pushRecords({ reminders: [buildReminder()] });
        const { nextSince } = await pullRecords();

        const editedReminder = buildReminder({ title: 'Edited', updatedAt });
        await pushRecords({ reminders: [editedReminder] });

        const { reminders } = await pullRecords(nextSince);
        expect(reminders.map(({ title }) => title)).toEqual(expectedTitles);
      },
    );

    it('returns an old edit after the cursor of an empty pull', async () => {
      const { nextSince } = await pullRecords();
      const place = buildPlace({ updatedAt: '1970-01-01T00:00:00.000Z' });

      await pushRecords({ places: [place] });

      expect((await pullRecords(nextSince)).places).toEqual([place]);
    });

    it('returns pages of 1,000 records', async () => {
      await fillQuota();

      const firstPage = await pullRecords();
      const lastPage = await pullRecords(firstPage.nextSince);

      expect([firstPage.places.length, lastPage.places.length]).toEqual([
        1000, 1,
      ]);
      expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    });

    it('empties the text of a tombstone', async () => {
      const reminder = buildReminder({ notes: 'Private', deleted: true });

      await pushRecords({ reminders: [reminder] });

      expect((await pullRecords()).reminders).toEqual([
        { ...reminder, title: '', notes: '' },
      ]);
    });

    it.each([
      ['an unknown field', { color: 'red' }],
      ['a malformed value', { wallTime: '24:00' }],
      ['a NUL', { title: 'a\0b' }],
    ])('rejects only the record with %s', async (fault, fields) => {
      const invalidReminder = buildReminder({ id: buildId(2), ...fields });

      const { rejectedRecords } = await pushRecords({
        reminders: [invalidReminder, buildReminder()],
      });

      expect(rejectedRecords).toMatchObject([
        { id: buildId(2), code: 'invalid_record' },
      ]);
      expect((await pullRecords()).reminders).toEqual([buildReminder()]);
    });

    it('accepts an update but no new record at the quota', async () => {
      await fillQuota();
      const updatedPlace = buildPlace({ id: buildId(0), updatedAt: LATER });

      const { rejectedRecords } = await pushRecords({
        places: [updatedPlace, buildPlace({ id: buildId(2000) })],
      });

      expect(rejectedRecords).toMatchObject([
        { id: buildId(2000), code: 'quota_exceeded' },
      ]);
    });

    it('refuses a push of 501 records', async () => {
      await expect(
        pushRecords({ places: buildPlaces(0, 501) }),
      ).rejects.toMatchObject({ status: 413 });
    });
  });

  describe('backups', () => {
    const reminder = buildReminder({ title: '会議 🔔', notes: 'One\nTwo' });
    const text = buildBackupText({
      reminders: [reminder],
      occurrences: [
        buildOccurrence(reminder, '2027-03-10'),
        buildOccurrence(reminder, '2027-03-11', { deleted: true }),
      ],
    });
    let backup;

    beforeEach(async () => {
      backup = await api.uploadBackup(session.token, text);
    });

    it('counts the bytes and live records of an upload', () => {
      expect(backup).toEqual({
        id: expect.any(String),
        createdAt: expect.any(String),
        byteCount: Buffer.byteLength(text),
        reminderCount: 1,
        occurrenceCount: 1,
        placeCount: 0,
      });
    });

    it('downloads the uploaded text unchanged', async () => {
      expect(await api.downloadBackup(session.token, backup.id)).toBe(text);
    });

    it('lists the latest ten, newest first', async () => {
      const expectedBackups = [];
      while (expectedBackups.length < 10) {
        expectedBackups.unshift(await api.uploadBackup(session.token, text));
      }

      expect(await api.listBackups(session.token)).toEqual(expectedBackups);
    });

    it('answers 404 for a deleted backup', async () => {
      await api.deleteBackup(session.token, backup.id);

      await expect(
        api.downloadBackup(session.token, backup.id),
      ).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('feedback', () => {
    it('accepts a message with an empty reply address', async () => {
      const feedback = { message: 'Hi', replyAddress: '', diagnostics: 'a: b' };

      await expect(api.sendFeedback(feedback)).resolves.toBeUndefined();
    });

    it('refuses a blank message', async () => {
      await expect(api.sendFeedback({ message: ' ' })).rejects.toMatchObject({
        status: 400,
      });
    });
  });

  describe('the event stream', () => {
    let onChange;
    let onClose;
    let closeStream;

    beforeEach(async () => {
      onChange = jest.fn();
      onClose = jest.fn();
      closeStream = api.openEventStream(session.token, { onChange, onClose });
      await waitUntil(() => expect(onChange).toHaveBeenCalledTimes(1));
    });

    afterEach(() => {
      closeStream();
    });

    it('reports a push', async () => {
      await pushRecords({ places: [buildPlace()] });

      await waitUntil(() => expect(onChange).toHaveBeenCalledTimes(2));
    });

    it('reports the deletion of the account', async () => {
      await api.deleteAccount(session.token);

      await waitUntil(() => expect(onChange).toHaveBeenCalledTimes(2));
    });

    it('closes for an unknown token', async () => {
      api.openEventStream('unknown', { onChange, onClose });

      await waitUntil(() => expect(onClose).toHaveBeenCalledTimes(1));
    });
  });
});

describe('the Go server without storage and mail', () => {
  let server;

  beforeAll(async () => {
    server = await startDevServer({}, ['-without-services']);
  }, SERVER_BUILD_TIMEOUT_MS);

  afterAll(() => server?.stop());

  it.each([
    ['backups', (api, token) => api.listBackups(token)],
    ['feedback', api => api.sendFeedback({ message: 'Hi' })],
  ])('answers 501 for %s', async (feature, sendRequest) => {
    const api = createApi(server.url);
    const { token } = await api.createAccount(createSyncKey());

    await expect(sendRequest(api, token)).rejects.toMatchObject({
      status: 501,
    });
  });
});
