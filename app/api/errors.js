export class ApiError extends Error {
  /** `status` is the HTTP status, or null when no API response arrived. */
  constructor(message, status, options) {
    super(message, options);
    this.name = 'ApiError';
    this.status = status;
  }
}

export function isNotFoundError(error) {
  return error instanceof ApiError && error.status === 404;
}
