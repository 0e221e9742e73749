import type { components } from '@/generated/api';

/** A route of the fake server throws this to send an error response. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: components['schemas']['ErrorCode'],
    readonly headers: Record<string, string> = {},
  ) {
    super(`The fake server answers ${status} with code ${code}`);
  }
}
