import axios, { isAxiosError, type AxiosInstance } from 'axios';

import type { HttpSettings } from '@/services/types';

import { toApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

/** A failed request rejects with an `ApiError`. Aborting `signal` discards every later response. */
export function createHttpClient(
  { apiBaseUrl, httpAdapter }: HttpSettings,
  signal?: AbortSignal,
): AxiosInstance {
  const httpClient = axios.create({
    baseURL: apiBaseUrl,
    adapter: httpAdapter,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? toApiError(error) : error;
  });
  return httpClient;
}
