import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, vi } from 'vitest';
import type { TokenResponse } from '../src/schemas/auth.js';
import { createDevice, type ApiClient, type Device } from './support/apiClient.js';
import { it } from './support/fixtures.js';

async function rotateTokens(server: ApiClient, { refreshToken }: TokenResponse): Promise<Device> {
  const response = await server.refreshTokens(refreshToken).expect(200);
  return createDevice(server.baseUrl, response.body as TokenResponse);
}

describe('access token', () => {
  afterEach(() => vi.useRealTimers());

  it.for([
    { ageMinutes: 14, status: 200 },
    { ageMinutes: 15, status: 401 },
  ])('gets $status after $ageMinutes minutes', async ({ ageMinutes, status }, { device }) => {
    vi.setSystemTime(Date.now() + ageMinutes * 60_000);

    await device.http.get('/sync/pull').expect(status);
  });

  it.for([
    ['get', '/sync/pull'],
    ['post', '/sync/push'],
    ['delete', '/account'],
  ] as const)('is required for %s %s', async ([method, path], { server }) => {
    await server.http[method](path).expect(401, /"code":"invalid_token"/);
  });

  it('is rejected when signed with another secret', async ({ device, startInstance }) => {
    const server = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

    await createDevice(server.baseUrl, device).http.get('/sync/pull').expect(401);
  });

  it('is rejected when unsigned', async ({ device, server }) => {
    const accessToken = new UnsecuredJWT(decodeJwt(device.accessToken)).encode();

    await server.http.get('/sync/pull').auth(accessToken, { type: 'bearer' }).expect(401);
  });
});

describe('refresh token', () => {
  it('is exchanged for new tokens of the same subject', async ({ server, device }) => {
    const refreshed = await rotateTokens(server, device);

    expect(refreshed.subject).toBe(device.subject);
    expect(refreshed.refreshToken).not.toBe(device.refreshToken);
    await refreshed.http.get('/sync/pull').expect(200);
  });

  it('stays valid when the response is lost', async ({ server, device }) => {
    await rotateTokens(server, device);

    const retried = await rotateTokens(server, device);

    await server.refreshTokens(retried.refreshToken).expect(200);
  });

  it('stays valid when a delayed duplicate request arrives', async ({ server, device }) => {
    const received = await rotateTokens(server, device);

    await rotateTokens(server, device);

    await server.refreshTokens(received.refreshToken).expect(200);
  });

  it('revokes its family when reused after its successor', async ({ server, device }) => {
    const latest = await rotateTokens(server, await rotateTokens(server, device));

    await server.refreshTokens(device.refreshToken).expect(401);

    await server.refreshTokens(latest.refreshToken).expect(401);
    await latest.http.get('/sync/pull').expect(401);
  });

  it('cannot fork its family into two chains', async ({ server, device }) => {
    const successors = [await rotateTokens(server, device), await rotateTokens(server, device)];

    const responses = await Promise.all(
      successors.map(({ refreshToken }) => server.refreshTokens(refreshToken)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('expires after a year', async ({ server, device, database }) => {
    await database.runQuery(
      `update refresh_tokens set expires_at = expires_at - interval '365 days'`,
    );

    await server.refreshTokens(device.refreshToken).expect(401);
  });

  it('gets 401 when unknown', async ({ server }) => {
    await server.refreshTokens('unknown\u0000').expect(401, /"code":"invalid_token"/);
  });

  it('stays valid when AUTH_SECRET changes', async ({ device, startInstance }) => {
    const server = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

    await server.refreshTokens(device.refreshToken).expect(200);
  });

  it('is stored hashed', async ({ device, database }) => {
    const dump = await database.dumpAllRows();

    expect(dump).toContain('<token_hash>');
    expect(dump).not.toContain(device.refreshToken);
  });
});

describe('sign-out', () => {
  it('revokes both tokens of the device', async ({ server, device }) => {
    await server.http
      .post('/auth/sign-out')
      .send({ refreshToken: device.refreshToken })
      .expect(204);

    await server.refreshTokens(device.refreshToken).expect(401);
    await device.http.get('/sync/pull').expect(401);
  });

  it('keeps other devices signed in', async ({ server }) => {
    const { refreshToken } = await server.signIn('mika@example.test');
    const otherDevice = await server.signIn('mika@example.test');

    await server.http.post('/auth/sign-out').send({ refreshToken }).expect(204);

    await otherDevice.http.get('/sync/pull').expect(200);
  });

  it('succeeds for an unknown token', async ({ server }) => {
    await server.http.post('/auth/sign-out').send({ refreshToken: 'unknown' }).expect(204);
  });
});
