import { createApiClient } from './apiClient';

/** @typedef {import('../generated/api').components['schemas']} Schemas */

const BACKUP_TIMEOUT_MS = 300000;

function createAuthConfig(token) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function getBody(response) {
  return response.data;
}

/** The client for `server/api/openapi.yaml`. Requests reject with ApiError. */
export function createApi(apiUrl) {
  const client = createApiClient(apiUrl);

  return {
    /** @returns {Promise<Schemas['Session']>} */
    createAccount: syncKey =>
      client.post('/accounts', { syncKey }).then(getBody),

    /** @returns {Promise<Schemas['Session']>} */
    createToken: syncKey => client.post('/tokens', { syncKey }).then(getBody),

    async deleteAccount(token) {
      await client.delete('/account', createAuthConfig(token));
    },

    /**
     * @param {string | null} since Null on the first sync.
     * @returns {Promise<Schemas['PullResponse']>}
     */
    pullRecords: (token, since) =>
      client
        .get('/sync/pull', { ...createAuthConfig(token), params: { since } })
        .then(getBody),

    /**
     * @param {Schemas['PushRequest']} changes
     * @returns {Promise<Schemas['PushResponse']>}
     */
    pushRecords: (token, changes) =>
      client.post('/sync/push', changes, createAuthConfig(token)).then(getBody),

    /** @returns {Promise<Schemas['Backup'][]>} */
    listBackups: token =>
      client.get('/backups', createAuthConfig(token)).then(getBody),

    /** @returns {Promise<Schemas['Backup']>} */
    uploadBackup: (token, text) =>
      client
        .postForm(
          '/backups',
          { file: text },
          { ...createAuthConfig(token), timeout: BACKUP_TIMEOUT_MS },
        )
        .then(getBody),

    /** @returns {Promise<string>} */
    downloadBackup: (token, backupId) =>
      client
        .get(`/backups/${backupId}`, {
          ...createAuthConfig(token),
          responseType: 'text',
          timeout: BACKUP_TIMEOUT_MS,
        })
        .then(getBody),

    async deleteBackup(token, backupId) {
      await client.delete(`/backups/${backupId}`, createAuthConfig(token));
    },

    /** @param {Schemas['Feedback']} feedback */
    async sendFeedback(feedback) {
      await client.post('/feedback', feedback);
    },

    /**
     * Calls `onChange` once connected and whenever the account may have changed,
     * and `onClose` when the connection fails or the server ends it. Returns a
     * function that closes the stream without calling either.
     */
    openEventStream(token, { onChange, onClose }) {
      const socket = new WebSocket(
        `${apiUrl.replace(/^http/, 'ws')}/sync/events`,
      );
      socket.onopen = () => socket.send(token);
      socket.onmessage = () => onChange();
      socket.onclose = () => onClose();
      return () => {
        Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
        socket.close();
      };
    },
  };
}
