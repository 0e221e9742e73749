import type { components } from '@/generated/api';
import type { HttpSettings } from '@/services/types';

import { createHttpClient } from './httpClient';

type Schemas = components['schemas'];

export type CodeRequest = Schemas['RequestCodeRequest'];
export type Credentials = Schemas['VerifyRequest'];
export type TokenResponse = Schemas['TokenResponse'];

/** The routes that need no access token. */
export interface AuthApi {
  requestCode: (body: CodeRequest) => Promise<void>;
  verifyCode: (body: Credentials) => Promise<TokenResponse>;
  refreshTokens: (body: Schemas['RefreshTokenRequest']) => Promise<TokenResponse>;
  revokeTokens: (body: Schemas['RefreshTokenRequest']) => Promise<void>;
}

export function createAuthApi(httpSettings: HttpSettings, signal?: AbortSignal): AuthApi {
  const httpClient = createHttpClient(httpSettings, signal);

  async function postJson<Response>(path: string, body: object): Promise<Response> {
    return (await httpClient.post<Response>(path, body)).data;
  }

  return {
    requestCode: (body) => postJson('/auth/request-code', body),
    verifyCode: (body) => postJson('/auth/verify', body),
    refreshTokens: (body) => postJson('/auth/refresh', body),
    revokeTokens: (body) => postJson('/auth/sign-out', body),
  };
}
