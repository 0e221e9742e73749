import type { NextFunction, Request, Response } from 'express';
import { isConnectionError } from '../database/connection.js';
import type { ErrorResponse } from '../schemas/errors.js';
import { ApiError, InvalidTokenError, RateLimitError } from './errors.js';

/** Express and its body parser set `expose` on errors that the client caused. */
function isClientError(error: unknown): error is Error & { limit?: number } {
  return error instanceof Error && 'expose' in error && error.expose === true;
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (isClientError(error)) {
    return error.limit === undefined
      ? new ApiError('invalid_request', `The body is not valid JSON: ${error.message}`)
      : new ApiError('payload_too_large', `The body must be at most ${error.limit} bytes.`);
  }
  if (isConnectionError(error)) {
    return new ApiError('database_unavailable', 'The database is unavailable.', { cause: error });
  }
  return new ApiError('internal_error', 'Internal server error.', { cause: error });
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response<ErrorResponse>,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertToApiError(error);
  if (apiError.cause instanceof Error) {
    // pino-http adds `err` to the log entry of the request.
    response.err = apiError.cause;
  }
  if (apiError instanceof RateLimitError) {
    response.set('Retry-After', String(apiError.retryAfterSeconds));
  }
  if (apiError instanceof InvalidTokenError) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  response.status(apiError.status).json({ code: apiError.code, message: apiError.message });
}
