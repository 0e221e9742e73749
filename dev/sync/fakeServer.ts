import type { HttpSettings } from '@/services/types';
import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createStore, type StoreApi } from 'zustand';

import { createFakeCodes, type FakeCodes } from './fakeCodes';
import { createFakeRoutes } from './fakeRoutes';
import { HttpError } from './HttpError';

export interface ServerFaults {
  /** A delay that reaches the request's timeout fails the request. */
  delayMs: number;
  isOffline: boolean;
  /** Answers 401 to every access token and refresh token. */
  rejectsTokens: boolean;
}

export interface FakeServer extends Required<HttpSettings>, Pick<FakeCodes, 'mailbox'> {
  faults: StoreApi<ServerFaults>;
}

/** Resolves early when the request is aborted. */
function waitForDelay(delayMs: number, { signal }: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: object | void,
  headers: Record<string, string> = {},
): AxiosResponse {
  return { config, status, statusText: '', headers, data: body ? JSON.stringify(body) : '' };
}

/** The sync server in memory, reached through an axios adapter instead of a socket. */
export function createFakeServer(): FakeServer {
  const codes = createFakeCodes();
  const routes = createFakeRoutes(codes);
  const faults = createStore<ServerFaults>(() => ({
    delayMs: 0,
    isOffline: false,
    rejectsTokens: false,
  }));

  function routeRequest(config: InternalAxiosRequestConfig): object | void {
    const accessToken = String(config.headers.Authorization ?? '').replace('Bearer ', '');
    const hasToken = accessToken !== '' || config.url === '/auth/refresh';
    if (hasToken && faults.getState().rejectsTokens) {
      throw new HttpError(401, 'invalid_token');
    }
    const handleRequest = routes[`${config.method?.toUpperCase()} ${config.url}`];
    if (!handleRequest) {
      throw new HttpError(404, 'not_found');
    }
    return handleRequest({ bodyJson: config.data, query: config.params ?? {}, accessToken });
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const { delayMs, isOffline } = faults.getState();
    const timeoutMs = config.timeout || Infinity;
    if (delayMs > 0) {
      await waitForDelay(Math.min(delayMs, timeoutMs), config);
    }
    if (isOffline || config.signal?.aborted) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (delayMs >= timeoutMs) {
      throw new AxiosError(`timeout of ${timeoutMs}ms exceeded`, AxiosError.ETIMEDOUT, config);
    }
    try {
      const body = routeRequest(config);
      return createResponse(config, body ? 200 : 204, body);
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message, headers } = error;
      const response = createResponse(config, status, { code, message }, headers);
      throw new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, undefined, response);
    }
  };

  return { apiBaseUrl: '', httpAdapter, mailbox: codes.mailbox, faults };
}
