import { ApiError, type ApiErrorCode } from '@/api/ApiError';

/** The screens show the translation `sync.failure.<reason>`. */
export type FailureReason =
  | 'unreachable'
  | 'timeout'
  | 'rateLimited'
  | 'server'
  | 'storage'
  | 'signInRequired'
  | 'rejectedChanges'
  | 'invalidEmail'
  | 'invalidCode'
  | 'mailUnavailable';

export interface Failure {
  reason: FailureReason;
  retryAfterSeconds?: number;
}

const REASONS_BY_CODE: Partial<Record<ApiErrorCode, FailureReason>> = {
  unreachable: 'unreachable',
  timeout: 'timeout',
  rate_limited: 'rateLimited',
  invalid_token: 'signInRequired',
  invalid_email: 'invalidEmail',
  invalid_code: 'invalidCode',
  mail_unavailable: 'mailUnavailable',
};

/** An error that is not an `ApiError` comes from the database or the keychain, and is logged. */
export function classifyError(error: unknown): Failure {
  if (!(error instanceof ApiError)) {
    console.error('Failed to access storage for sync', error);
    return { reason: 'storage' };
  }
  const { code, retryAfterSeconds } = error;
  return { reason: REASONS_BY_CODE[code] ?? 'server', retryAfterSeconds };
}
