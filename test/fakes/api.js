import { ApiError } from '../../src/adapters/apiError';
import { createFakeServer } from './server';

function copyAsJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

/** One device's connection to a fake `server`, over a fake `network`. */
export function createFakeApi({
  clock,
  network,
  server = createFakeServer({ getNowMs: clock.getNowMs }),
}) {
  const state = {
    /** The endpoints whose requests take effect but whose responses are lost. */
    lostResponses: [],
  };
  const streamClosers = new Set();

  async function sendRequest(name, args) {
    if (!(await network.isConnected())) {
      throw new ApiError('Network Error');
    }
    const body = server.endpoints[name](...copyAsJson(args));
    if (state.lostResponses.includes(name)) {
      throw new ApiError('timeout exceeded');
    }
    return copyAsJson(body);
  }

  function openEventStream(token, { onChange, onClose }) {
    let unsubscribe;
    function closeStream() {
      unsubscribe?.();
      return streamClosers.delete(closeStream);
    }
    function handleClose() {
      if (closeStream()) {
        onClose();
      }
    }

    streamClosers.add(closeStream);
    try {
      const handlers = { onChange, onClose: handleClose };
      unsubscribe = server.openEventStream(token, handlers);
    } catch {
      queueMicrotask(handleClose);
    }
    return closeStream;
  }

  const requests = Object.keys(server.endpoints).map(name => [
    name,
    (...args) => sendRequest(name, args),
  ]);
  return {
    ...Object.fromEntries(requests),
    openEventStream,

    state,
    server,
    countOpenStreams: () => streamClosers.size,
    removeHandlers: () => streamClosers.forEach(closeStream => closeStream()),
  };
}
