/** The values of `error.status` that the app handles for a failed request. */
export const HTTP_STATUS = {
  unauthorized: 401,
  notFound: 404,
  gone: 410,
  payloadTooLarge: 413,
  tooManyRequests: 429,
  notImplemented: 501,
};
