/** A failed request to the Zonebell server. */
export class ApiError extends Error {
  /**
   * @param {string} message
   * @param {object} [details]
   * @param {number | null} [details.status] Null when no response arrived.
   * @param {string | null} [details.code] The `code` of the response body.
   * @param {number | null} [details.retryAfterMs] From the Retry-After header.
   */
  constructor(
    message,
    { status = null, code = null, retryAfterMs = null } = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
