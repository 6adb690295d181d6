import { ApiError } from '../../src/adapters/apiError';

export function createApiError(status, code, retryAfterMs) {
  return new ApiError(code, { status, code, retryAfterMs });
}
