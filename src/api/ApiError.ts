import type { AxiosResponse } from 'axios';

import type { components } from '@/generated/api';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** The server's error codes, and two for a request that got no response. */
export type ApiErrorCode = ErrorResponse['code'] | 'timeout' | 'unreachable';

/** Omits the request, so that logging the error never exposes a token or a record. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds?: number,
  ) {
    super(`The request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function toApiError(
  response: AxiosResponse<ErrorResponse | undefined> | undefined,
  hasTimedOut: boolean,
): ApiError {
  if (!response) {
    return new ApiError(hasTimedOut ? 'timeout' : 'unreachable');
  }
  const retryAfterSeconds = Number(response.headers['retry-after']) || undefined;
  // The error page of a proxy has no code.
  return new ApiError(response.data?.code ?? 'internal_error', retryAfterSeconds);
}
