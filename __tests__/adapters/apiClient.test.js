import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from '../../src/adapters/apiClient';

let server;

/** Resolves to the error of a request that `handleResponse` answers. */
async function captureError(handleResponse) {
  server = createServer((request, response) => handleResponse(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createApiClient(`http://127.0.0.1:${server.address().port}`);
  return client.get('/').catch(error => error);
}

jest.useRealTimers();

afterEach(() => {
  server.close().closeAllConnections();
});

it('reads the status, code, message and Retry-After of a refusal', async () => {
  const error = await captureError(response =>
    response
      .writeHead(429, { 'Retry-After': '7' })
      .end(JSON.stringify({ code: 'rate_limited', message: 'limit reached' })),
  );

  expect(error).toMatchObject({
    name: 'ApiError',
    message: 'limit reached',
    status: 429,
    code: 'rate_limited',
    retryAfterMs: 7000,
  });
});

it('reports the status of a proxy’s HTML error page', async () => {
  const error = await captureError(response =>
    response.writeHead(502).end('<html>Bad Gateway</html>'),
  );

  expect(error).toMatchObject({ status: 502, code: null, retryAfterMs: null });
});

it('reports a null status when the connection is lost', async () => {
  const error = await captureError(response => response.destroy());

  expect(error).toMatchObject({ name: 'ApiError', status: null });
});
