import { afterEach, beforeEach, describe, expect, vi } from 'vitest';
import { createEmail, type ApiClient } from './support/apiClient.js';
import { it } from './support/fixtures.js';

const EMAIL = 'mika@example.test';
const START_TIME_MS = Date.parse('2026-03-14T10:00:00Z');
const HOUR_MS = 3_600_000;

async function repeatRequest(requestCount: number, sendRequest: () => Promise<unknown>) {
  for (let index = 0; index < requestCount; index++) {
    await sendRequest();
  }
}

async function requestFiveCodes(server: ApiClient, timeMs: number) {
  vi.setSystemTime(timeMs);
  await repeatRequest(5, () => server.requestCode(EMAIL).expect(204));
}

function refreshFromIp(server: ApiClient, ipAddress: string) {
  return server.refreshTokens('unknown').set('X-Forwarded-For', ipAddress);
}

// A frozen clock keeps a window open however long its requests take.
beforeEach(() => void vi.setSystemTime(START_TIME_MS));
afterEach(() => vi.useRealTimers());

describe('limit for each email address', () => {
  it('refuses the sixth code in an hour, with Retry-After', async ({ server }) => {
    await requestFiveCodes(server, START_TIME_MS);

    await server
      .requestCode(EMAIL.toUpperCase())
      .expect(429, /"code":"rate_limited"/)
      .expect('Retry-After', '3600');
  });

  it('refuses the eleventh code until the day ends', async ({ server }) => {
    await requestFiveCodes(server, START_TIME_MS);
    await requestFiveCodes(server, START_TIME_MS + HOUR_MS);

    await server.requestCode(EMAIL).expect(429).expect('Retry-After', '82800');
    vi.setSystemTime(START_TIME_MS + 23 * HOUR_MS);
    await server.requestCode(EMAIL).expect(429).expect('Retry-After', '3600');
    vi.setSystemTime(START_TIME_MS + 24 * HOUR_MS);
    await server.requestCode(EMAIL).expect(204);
  });

  it('does not count refused requests toward the day', async ({ server }) => {
    await requestFiveCodes(server, START_TIME_MS);
    await repeatRequest(10, () => server.requestCode(EMAIL).expect(429));

    vi.setSystemTime(START_TIME_MS + HOUR_MS);

    await server.requestCode(EMAIL).expect(204);
  });

  it('allows five of twenty concurrent requests', async ({ server }) => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => server.requestCode(EMAIL)),
    );

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
  });

  it('is shared by server instances', async ({ server, startInstance }) => {
    await requestFiveCodes(server, START_TIME_MS);

    const secondServer = await startInstance();

    await secondServer.requestCode(EMAIL).expect(429);
  });
});

describe('limit for each IP address', () => {
  it('refuses the 101st code in an hour', async ({ server }) => {
    await repeatRequest(20, () =>
      Promise.all(Array.from({ length: 5 }, () => server.requestCode(createEmail()).expect(204))),
    );

    await server.requestCode(createEmail()).expect(429).expect('Retry-After', '3600');
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async ({ server }) => {
    await repeatRequest(300, () => refreshFromIp(server, '192.0.2.1').expect(401));

    await refreshFromIp(server, '192.0.2.2').expect(429);
  });

  it.for([
    { first: '192.0.2.1', sameClient: '::ffff:192.0.2.1', otherClient: '192.0.2.2' },
    { first: '2001:db8:0:1::1', sameClient: '2001:db8:0:1::2', otherClient: '2001:db8:0:2::1' },
  ])(
    'counts $sameClient, but not $otherClient, as $first behind a proxy',
    async ({ first, sameClient, otherClient }, { startInstance }) => {
      const server = await startInstance({ TRUST_PROXY: '1' });
      await repeatRequest(300, () => refreshFromIp(server, first).expect(401));

      await refreshFromIp(server, sameClient).expect(429);
      await refreshFromIp(server, otherClient).expect(401);
    },
  );
});

describe('limit for each account', () => {
  it('refuses its 1,001st sync request in a minute', async ({ server }) => {
    const [device, otherAccount] = [await server.signIn(), await server.signIn()];
    await repeatRequest(1000, () => device.pullPage());

    await device.http
      .post('/sync/push')
      .send({ changes: [] })
      .expect(429)
      .expect('Retry-After', '60');
    await otherAccount.http.get('/sync/pull').expect(200);
  });
});
