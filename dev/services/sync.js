import { createApi } from '../../src/adapters/api';
import { ApiError } from '../../src/adapters/apiError';
import { getApiUrl } from '../../src/adapters/apiUrl';

/** The real client, whose requests fail while the simulated phone is offline. */
function createPreviewApi({ getState }) {
  const { openEventStream, ...requests } = createApi(
    getState().apiUrl ?? getApiUrl(),
  );
  const entries = Object.entries(requests).map(([name, request]) => [
    name,
    (...args) =>
      getState().isConnected
        ? request(...args)
        : Promise.reject(new ApiError('Network Error')),
  ]);
  return { openEventStream, ...Object.fromEntries(entries) };
}

/** Returns the `api` service, and a `keychain` in the simulator's `syncKey`. */
export function createSyncServices(simulator) {
  return {
    api: createPreviewApi(simulator),
    keychain: {
      getSyncKey: async () => simulator.getState().syncKey ?? null,
      setSyncKey: async syncKey => simulator.setState({ syncKey }),
    },
  };
}
