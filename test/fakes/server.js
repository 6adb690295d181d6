import { v4 as createUuid } from 'uuid';

import {
  formatInstant,
  mapRecordKinds,
  RECORD_KINDS,
} from '../../src/domain/records/records';
import { RECORD_SCHEMAS } from '../../src/domain/records/recordSchemas';
import { createApiError } from './apiError';
import { createBackupEndpoints } from './backupEndpoints';

const MAX_PUSH_RECORD_COUNT = 500;
const TOKEN_EXPIRES_AT = '2099-01-01T00:00:00.000Z';
const TOMBSTONE_TEXT = {
  reminders: { title: '', notes: '' },
  occurrences: { titleSnapshot: '' },
  places: { name: '', address: '' },
};

/** The server's behavior in memory. Tests configure it through its `state`. */
export function createFakeServer(overrides) {
  const state = {
    getNowMs: Date.now,
    receivedFeedback: [],
    syncEpoch: '1',
    pageSize: 1000,
    recordQuota: 100000,
    /** False simulates a server that knows more fields and values than the app. */
    validatesRecords: true,
    ...overrides,
  };
  const syncKeysByToken = new Map();
  const streams = new Set();
  let accountsByKey = new Map();
  let writeCount = 0;

  function getAccount(syncKey) {
    const account = accountsByKey.get(syncKey);
    if (!account) {
      throw createApiError(401, 'unauthorized');
    }
    if (account.isDeleted) {
      throw createApiError(410, 'account_deleted');
    }
    return account;
  }

  function authenticate(token) {
    return getAccount(syncKeysByToken.get(token));
  }

  function createToken(syncKey) {
    const accountId = getAccount(syncKey).id;
    const token = createUuid();
    syncKeysByToken.set(token, syncKey);
    return { accountId, token, expiresAt: TOKEN_EXPIRES_AT };
  }

  function notifyStreams(account) {
    [...streams]
      .filter(stream => stream.accountId === account.id)
      .forEach(stream => stream.onChange());
  }

  /** Returns the rejection code, or undefined when `record` is accepted. */
  function storeRecord(account, kind, record) {
    if (state.validatesRecords && RECORD_SCHEMAS[kind].validate(record).error) {
      return 'invalid_record';
    }
    const key = `${kind}/${record.id}`;
    const storedRecord = account.rows.get(key)?.record;
    if (storedRecord?.updatedAt >= record.updatedAt) {
      return undefined;
    }
    const wasLive = storedRecord?.deleted === false;
    const liveCountChange = Number(!record.deleted) - Number(wasLive);
    if (liveCountChange > 0 && account.liveCount >= state.recordQuota) {
      return 'quota_exceeded';
    }
    account.liveCount += liveCountChange;
    writeCount += 1;
    // Deleting first keeps the map in `syncedAt` order.
    account.rows.delete(key);
    account.rows.set(key, {
      kind,
      record: record.deleted ? { ...record, ...TOMBSTONE_TEXT[kind] } : record,
      syncedAt: formatInstant(writeCount),
    });
    return undefined;
  }

  const endpoints = {
    ...createBackupEndpoints(authenticate, state),
    createToken,

    sendFeedback(feedback) {
      if (feedback.message.trim() === '') {
        throw createApiError(400, 'invalid_request');
      }
      state.receivedFeedback.push(feedback);
    },

    createAccount(syncKey) {
      if (!accountsByKey.has(syncKey)) {
        const account = {
          id: createUuid(),
          rows: new Map(),
          liveCount: 0,
          backups: [],
        };
        accountsByKey.set(syncKey, account);
      }
      return createToken(syncKey);
    },

    deleteAccount(token) {
      const account = authenticate(token);
      account.isDeleted = true;
      notifyStreams(account);
    },

    pushRecords(token, changes) {
      const account = authenticate(token);
      const items = RECORD_KINDS.flatMap(kind =>
        (changes[kind] ?? []).map(record => ({ kind, record })),
      );
      if (items.length > MAX_PUSH_RECORD_COUNT) {
        throw createApiError(413, 'payload_too_large');
      }
      const previousWriteCount = writeCount;
      const rejectedRecords = items.flatMap(({ kind, record }) => {
        const code = storeRecord(account, kind, record);
        return code ? [{ id: record.id, code, message: code }] : [];
      });
      if (writeCount > previousWriteCount) {
        notifyStreams(account);
      }
      return { rejectedRecords };
    },

    pullRecords(token, since) {
      const cursor = since ?? formatInstant(0);
      const rows = [...authenticate(token).rows.values()].filter(
        row => row.syncedAt > cursor,
      );
      const pageRows = rows.slice(0, state.pageSize);
      return {
        ...mapRecordKinds(kind =>
          pageRows.filter(row => row.kind === kind).map(row => row.record),
        ),
        nextSince: pageRows.at(-1)?.syncedAt ?? cursor,
        hasMore: rows.length > pageRows.length,
        syncEpoch: state.syncEpoch,
      };
    },
  };

  return {
    state,
    endpoints,

    /** Returns a function that closes the stream. */
    openEventStream(token, handlers) {
      const stream = { ...handlers, accountId: authenticate(token).id };
      streams.add(stream);
      stream.onChange();
      return () => streams.delete(stream);
    },

    closeEventStreams: () => [...streams].forEach(stream => stream.onClose()),
    expireTokens: () => syncKeysByToken.clear(),

    /** Returns a function that restores the database as an operator would. */
    backUpDatabase() {
      const snapshot = structuredClone(accountsByKey);
      return () => {
        accountsByKey = structuredClone(snapshot);
        syncKeysByToken.clear();
        state.syncEpoch = String(Number(state.syncEpoch) + 1);
      };
    },
  };
}
