import { randomUUID } from 'node:crypto';

import { createAccountApi, type AccountApi } from '@/api/accountApi';
import { createAuthApi, type AuthApi, type TokenResponse } from '@/api/authApi';
import type { Change } from '@/domain/records';
import type { Tokens } from '@/services/types';

import { generateSampleJournal } from '../../dev/sampleJournal';
import { createPlainTokenStorage } from '../../dev/standIns/plainTokenStorage';
import { createFakeServer } from '../../dev/sync/fakeServer';
import { receiveCode } from '../../dev/sync/mailbox';
import { startRealServer } from '../../dev/sync/realServer';
import { buildPlayerChange, buildPlayerChanges } from '../support/playerChanges';
import { TODAY } from '../support/records';
import { createMemoryStorage } from '../support/services';
import { createSignedInDevice, type TestServer } from '../support/syncDevice';

const SERVERS = [
  { name: 'fake', startServer: async () => createFakeServer() },
  { name: 'real', startServer: () => startRealServer() },
];

describe.each(SERVERS)('the $name server', ({ startServer }) => {
  let server: TestServer & { stopServer?: () => Promise<void> };
  let authApi: AuthApi;
  let email: string;

  beforeAll(async () => {
    server = await startServer();
    authApi = createAuthApi(server);
  });
  afterAll(() => server?.stopServer?.());
  beforeEach(() => {
    email = `${randomUUID()}@example.com`;
  });

  function requestCode(): Promise<string> {
    return receiveCode(server.mailbox, email, () => authApi.requestCode({ email, language: 'ja' }));
  }

  async function signIn(): Promise<TokenResponse> {
    return authApi.verifyCode({ email, code: await requestCode() });
  }

  async function openAccount(tokens?: Tokens): Promise<AccountApi> {
    const tokenStorage = createPlainTokenStorage(createMemoryStorage());
    await tokenStorage.saveTokens(tokens ?? (await signIn()));
    return createAccountApi(server, tokenStorage);
  }

  test('gives an address the same subject at each sign-in', async () => {
    expect((await signIn()).subject).toBe((await signIn()).subject);
  });

  test('rejects an address without a domain', async () => {
    await expect(authApi.requestCode({ email: 'alex@' })).rejects.toMatchObject({
      code: 'invalid_email',
    });
  });

  test('accepts a code only once', async () => {
    const code = await requestCode();
    await authApi.verifyCode({ email, code });

    await expect(authApi.verifyCode({ email, code })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('invalidates a code after five wrong attempts', async () => {
    const code = await requestCode();
    await Promise.allSettled(
      Array.from({ length: 5 }, () => authApi.verifyCode({ email, code: '0' })),
    );

    await expect(authApi.verifyCode({ email, code })).rejects.toMatchObject({
      code: 'invalid_code',
    });
  });

  test('answers the sixth code request of an hour with its wait time', async () => {
    for (let requestCount = 0; requestCount < 5; requestCount += 1) {
      await requestCode();
    }

    await expect(authApi.requestCode({ email })).rejects.toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: expect.closeTo(3600, -3),
    });
  });

  test('accepts a refresh token again when its response was lost', async () => {
    const { refreshToken, subject } = await signIn();
    await authApi.refreshTokens({ refreshToken });

    await expect(authApi.refreshTokens({ refreshToken })).resolves.toMatchObject({ subject });
  });

  test('rejects a refresh token whose successor was used', async () => {
    const { refreshToken } = await signIn();
    await authApi.refreshTokens(await authApi.refreshTokens({ refreshToken }));

    await expect(authApi.refreshTokens({ refreshToken })).rejects.toMatchObject({
      code: 'invalid_token',
    });
  });

  test('lets the client replace a rejected access token', async () => {
    const api = await openAccount({ ...(await signIn()), accessToken: 'expired' });

    await expect(api.pullPage(undefined)).resolves.toMatchObject({ changes: [], hasMore: false });
  });

  test('rejects the tokens after sign-out', async () => {
    const tokens = await signIn();
    const api = await openAccount(tokens);

    await authApi.revokeTokens(tokens);

    await expect(api.pullPage(undefined)).rejects.toMatchObject({ code: 'invalid_token' });
  });

  test('deletes the records with the account', async () => {
    const api = await openAccount();
    await api.pushChanges({ changes: buildPlayerChanges(1) });

    await api.deleteAccount();

    expect((await (await openAccount()).pullPage(undefined)).changes).toEqual([]);
  });

  test('accepts a losing write and sends its sender the winner', async () => {
    const api = await openAccount();
    const winner = buildPlayerChange('Later', { updatedAt: '2027-01-02T00:00:00.000Z' });
    const loser = buildPlayerChange('Earlier', { id: winner.record.id });
    await api.pushChanges({ changes: [winner] });
    const { nextSince } = await api.pullPage(undefined);

    const { accepted } = await api.pushChanges({ changes: [loser] });

    expect(accepted).toEqual([loser.record.id]);
    expect((await api.pullPage(nextSince)).changes).toEqual([winner]);
  });

  test('keeps only the id and time of a deleted record', async () => {
    const api = await openAccount();
    const { record } = buildPlayerChange('Yui');
    await api.pushChanges({ changes: [{ type: 'Player', record: { ...record, deleted: true } }] });

    expect((await api.pullPage(undefined)).changes).toEqual([
      { type: 'Player', record: { id: record.id, updatedAt: record.updatedAt, deleted: true } },
    ]);
  });

  test('rejects an invalid change by index and stores the others', async () => {
    const api = await openAccount();
    const validChange = buildPlayerChange('Yui');
    const changes: Change[] = [buildPlayerChange('Tom', { id: 'not-a-uuid' }), validChange];

    expect(await api.pushChanges({ changes })).toMatchObject({
      accepted: [validChange.record.id],
      rejected: [{ index: 0 }],
    });
  });

  test('returns 500 changes to a page', async () => {
    const api = await openAccount();
    await api.pushChanges({ changes: buildPlayerChanges(500) });
    await api.pushChanges({ changes: buildPlayerChanges(1) });

    const firstPage = await api.pullPage(undefined);
    const secondPage = await api.pullPage(firstPage.nextSince);

    expect([firstPage.changes.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.changes.length, secondPage.hasMore]).toEqual([1, false]);
  });

  test('refuses a push above 2 MB', async () => {
    const api = await openAccount();
    const changes = buildPlayerChanges(150, { notes: '卓'.repeat(5000) });

    await expect(api.pushChanges({ changes })).rejects.toMatchObject({ code: 'payload_too_large' });
  });

  test('carries a whole journal from one phone to another', async () => {
    const changes = generateSampleJournal({ recordCount: 1200, today: TODAY });
    const firstDevice = await createSignedInDevice(server, changes, email);

    const secondDevice = await createSignedInDevice(server, [], email);

    expect(secondDevice.getJournal()).toEqual(firstDevice.getJournal());
  });
});
