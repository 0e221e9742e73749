import { REQUEST_TIMEOUT_MS } from '@/api/httpClient';

const KILOBYTE = 1024;

export const MAX_PUSH_CHANGE_COUNT = 500;
/** A quarter of the server's 2 MB limit, and about twice the size of 500 typical records. */
export const MAX_PUSH_BYTES = 512 * KILOBYTE;

export interface TransferLimits {
  maxPushBytes: number;
  pullTimeoutMs: number;
}

/**
 * On a slow link, repeating a request that timed out would fail forever. Later attempts push
 * smaller batches, and wait longer for a page, whose size the server fixes.
 */
export function getTransferLimits(timeoutCount: number): TransferLimits {
  switch (timeoutCount) {
    case 0:
      return { maxPushBytes: MAX_PUSH_BYTES, pullTimeoutMs: REQUEST_TIMEOUT_MS };
    case 1:
      return { maxPushBytes: 64 * KILOBYTE, pullTimeoutMs: 30_000 };
    default:
      return { maxPushBytes: 8 * KILOBYTE, pullTimeoutMs: 120_000 };
  }
}
