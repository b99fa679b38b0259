const RETRYABLE_CODES = ['network_error', 'timeout'];
const RETRYABLE_STATUSES = [408, 429];

/**
 * A failed request or local write. `status` is 0 when the server sent no
 * response. `code` is the server's error code, or one of `network_error`,
 * `timeout`, `aborted`, `server_error`, `storage_full`, `file_missing` and
 * `download_failed`.
 */
export class ApiError extends Error {
  constructor({ status = 0, code, message, fields, cause }) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.isRetryable =
      status >= 500 ||
      RETRYABLE_STATUSES.includes(status) ||
      RETRYABLE_CODES.includes(code);
  }
}

// A full disk has no portable error code, so every failed write counts as one.
export function throwStorageFullError(cause) {
  throw new ApiError({
    code: 'storage_full',
    message: `Write to device storage failed: ${cause.message}`,
    cause,
  });
}
