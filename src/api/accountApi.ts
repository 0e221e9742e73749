import type { AxiosRequestConfig } from 'axios';

import type { components } from '@/generated/api';
import type { HttpSettings, Tokens, TokenStorage } from '@/services/types';

import { ApiError, hasErrorCode } from './ApiError';
import { createAuthApi } from './authApi';
import { createHttpClient } from './httpClient';

type Schemas = components['schemas'];

export type PushResponse = Schemas['PushResponse'];
export type PullResponse = Schemas['PullResponse'];

/** The routes that need an access token. The code `invalid_token` means that sign-in is required. */
export interface AccountApi {
  pushChanges: (body: Schemas['PushRequest']) => Promise<PushResponse>;
  pullPage: (since: string | undefined, timeoutMs?: number) => Promise<PullResponse>;
  deleteAccount: () => Promise<void>;
}

export function createAccountApi(
  httpSettings: HttpSettings,
  tokenStorage: TokenStorage,
  signal?: AbortSignal,
): AccountApi {
  const httpClient = createHttpClient(httpSettings, signal);
  const authApi = createAuthApi(httpSettings, signal);
  let activeRefresh: Promise<Tokens> | undefined;

  async function loadTokens(): Promise<Tokens> {
    const tokens = await tokenStorage.loadTokens();
    if (!tokens) {
      throw new ApiError('invalid_token');
    }
    return tokens;
  }

  async function replaceTokens(rejectedTokens: Tokens): Promise<Tokens> {
    const storedTokens = await loadTokens();
    if (storedTokens.refreshToken !== rejectedTokens.refreshToken) {
      return storedTokens;
    }
    try {
      const tokens = await authApi.refreshTokens({ refreshToken: storedTokens.refreshToken });
      await tokenStorage.saveTokens(tokens);
      return tokens;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        await tokenStorage.clearTokens();
      }
      throw error;
    }
  }

  async function sendWithTokens<Response>(
    config: AxiosRequestConfig,
    { accessToken }: Tokens,
  ): Promise<Response> {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return (await httpClient.request<Response>({ ...config, headers })).data;
  }

  async function sendRequest<Response>(config: AxiosRequestConfig): Promise<Response> {
    const tokens = await loadTokens();
    try {
      return await sendWithTokens(config, tokens);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) {
        throw error;
      }
    }
    // Concurrent requests share one refresh: the server revokes a token family that forks.
    activeRefresh ??= replaceTokens(tokens).finally(() => {
      activeRefresh = undefined;
    });
    return sendWithTokens(config, await activeRefresh);
  }

  return {
    pushChanges: (data) => sendRequest({ method: 'POST', url: '/sync/push', data }),
    pullPage: (since, timeout) => sendRequest({ url: '/sync/pull', params: { since }, timeout }),
    deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
  };
}
