import axios from 'axios';

import { ApiError } from './apiError';

const DEFAULT_TIMEOUT_MS = 30000;

// The axios error is not kept as the cause, because it holds the request's
// token and body.
function convertToApiError({ message, response }) {
  const retryAfterSeconds = Number(response?.headers['retry-after']);
  return new ApiError(response?.data?.message ?? message, {
    status: response?.status,
    code: response?.data?.code,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  });
}

/** An axios instance for the server at `apiUrl` that rejects with ApiError. */
export function createApiClient(apiUrl) {
  const client = axios.create({ baseURL: apiUrl, timeout: DEFAULT_TIMEOUT_MS });
  client.interceptors.response.use(null, error => {
    throw convertToApiError(error);
  });
  return client;
}
