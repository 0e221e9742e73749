import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { computeHmac } from './hmac.js';
import { RateLimitError } from './http/errors.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

interface RateLimitWindow {
  requestCount: number;
  durationSeconds: number;
}

interface RateLimit {
  /** Counts one request, and throws a RateLimitError when a window is full. */
  consumeRequest(key: string): Promise<void>;
  refundRequest(key: string): Promise<void>;
}

export interface RateLimits {
  codesPerEmail: RateLimit;
  codesPerIp: RateLimit;
  authRequestsPerIp: RateLimit;
  syncRequestsPerAccount: RateLimit;
}

async function getRetryAfterSeconds(
  limiters: RateLimiterPostgres[],
  keyHash: string,
): Promise<number> {
  const counters = await Promise.all(limiters.map((limiter) => limiter.get(keyHash)));
  const delaysMs = counters.map((counter) =>
    counter?.remainingPoints === 0 ? counter.msBeforeNext : 0,
  );
  return Math.max(1, Math.ceil(Math.max(...delaysMs) / 1000));
}

export function createRateLimits(pool: Pool, secret: string): RateLimits {
  function createRateLimit(name: string, windows: RateLimitWindow[]): RateLimit {
    const limiters = windows.map(
      ({ requestCount, durationSeconds }) =>
        new RateLimiterPostgres({
          storeClient: pool,
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
          keyPrefix: `${name}:${durationSeconds}`,
          points: requestCount,
          duration: durationSeconds,
        }),
    );

    return {
      async consumeRequest(key) {
        const keyHash = computeHmac(secret, 'rate-limit', key);
        // In sequence, so that a request refused by a short window does not fill a longer one.
        for (const limiter of limiters) {
          const { consumedPoints } = await limiter.penalty(keyHash);
          if (consumedPoints > limiter.points) {
            throw new RateLimitError(await getRetryAfterSeconds(limiters, keyHash));
          }
        }
      },
      async refundRequest(key) {
        const keyHash = computeHmac(secret, 'rate-limit', key);
        await Promise.all(limiters.map((limiter) => limiter.reward(keyHash)));
      },
    };
  }

  return {
    codesPerEmail: createRateLimit('codes-per-email', [
      { requestCount: 5, durationSeconds: HOUR_SECONDS },
      { requestCount: 10, durationSeconds: DAY_SECONDS },
    ]),
    // Mobile carriers put many phones behind one IP address.
    codesPerIp: createRateLimit('codes-per-ip', [
      { requestCount: 100, durationSeconds: HOUR_SECONDS },
    ]),
    authRequestsPerIp: createRateLimit('auth-per-ip', [
      { requestCount: 300, durationSeconds: MINUTE_SECONDS },
    ]),
    // The first sync of 100,000 records takes 400 requests.
    syncRequestsPerAccount: createRateLimit('sync-per-account', [
      { requestCount: 1000, durationSeconds: MINUTE_SECONDS },
    ]),
  };
}
