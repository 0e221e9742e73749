import axios, {
  AxiosError,
  isAxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { HttpSettings } from '@/services/types';

import { toApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

const requestDeadlinesMs = new WeakMap<InternalAxiosRequestConfig, number>();

/** Android reports a timeout as a plain network error, so only its time identifies it. */
function hasTimedOut({ code, config }: AxiosError): boolean {
  const deadlineMs = config && requestDeadlinesMs.get(config);
  return code === AxiosError.ETIMEDOUT || Date.now() >= (deadlineMs ?? Infinity);
}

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
  httpClient.interceptors.request.use((request) => {
    requestDeadlinesMs.set(request, Date.now() + request.timeout!);
    return request;
  });
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? toApiError(error.response, hasTimedOut(error)) : error;
  });
  return httpClient;
}
