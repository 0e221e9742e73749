import type { ErrorCode } from '../schemas/errors.js';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_email: 400,
  invalid_code: 401,
  invalid_token: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export class InvalidTokenError extends ApiError {
  constructor() {
    super('invalid_token', 'The token is missing, expired or revoked.');
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', `Too many requests. Retry after ${retryAfterSeconds} seconds.`);
  }
}
