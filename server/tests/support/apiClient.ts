import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { TokenResponse } from '../../src/schemas/auth.js';
import type { Change, PullResponse, PushResponse } from '../../src/schemas/sync.js';
import type { SmtpListener } from './smtpListener.js';

export type ApiClient = ReturnType<typeof createApiClient>;
export type Device = ReturnType<typeof createDevice>;

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

export function createDevice(baseUrl: string, tokens: TokenResponse) {
  const http = supertest.agent(baseUrl).auth(tokens.accessToken, { type: 'bearer' });

  async function pushChanges(changes: unknown[]): Promise<PushResponse> {
    const response = await http.post('/sync/push').send({ changes }).expect(200);
    return response.body as PushResponse;
  }

  async function pullPage(since?: string): Promise<PullResponse> {
    const response = await http.get('/sync/pull').query({ since }).expect(200);
    return response.body as PullResponse;
  }

  async function pullChanges(since?: string): Promise<Change[]> {
    const { changes, hasMore, nextSince } = await pullPage(since);
    return hasMore ? [...changes, ...(await pullChanges(nextSince))] : changes;
  }

  return { ...tokens, http, pushChanges, pullPage, pullChanges };
}

export function createApiClient(baseUrl: string, smtpListener: SmtpListener) {
  const http = supertest.agent(baseUrl);

  function requestCode(email: string, language?: string) {
    return http.post('/auth/request-code').send({ email, language });
  }

  function verifyCode(email: string, code: string) {
    return http.post('/auth/verify').send({ email, code });
  }

  function refreshTokens(refreshToken: string) {
    return http.post('/auth/refresh').send({ refreshToken });
  }

  async function receiveCode(email: string): Promise<string> {
    await requestCode(email).expect(204);
    return smtpListener.getLastCode(email);
  }

  async function signIn(email = createEmail()): Promise<Device> {
    const response = await verifyCode(email, await receiveCode(email)).expect(200);
    return createDevice(baseUrl, response.body as TokenResponse);
  }

  return { baseUrl, http, requestCode, verifyCode, refreshTokens, receiveCode, signIn };
}
