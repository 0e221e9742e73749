import { AxiosError, type AxiosAdapter } from 'axios';

import { createAccountApi } from '@/api/accountApi';

import { createFakeServer } from '../../dev/sync/fakeServer';
import { createNetworkError, createSignedInDevice } from '../support/syncDevice';

/** `refreshAdapter` replaces the server for refresh requests. */
async function openAccountWithExpiredToken(refreshAdapter?: AxiosAdapter) {
  const server = createFakeServer();
  const { tokenStorage } = (await createSignedInDevice(server)).storage;
  await tokenStorage.saveTokens({ ...(await tokenStorage.loadTokens())!, accessToken: 'expired' });
  const sendRefresh = jest.fn(refreshAdapter ?? server.httpAdapter);
  const httpAdapter: AxiosAdapter = (request) =>
    request.url === '/auth/refresh' ? sendRefresh(request) : server.httpAdapter(request);
  const api = createAccountApi({ ...server, httpAdapter }, tokenStorage);
  return { api, tokenStorage, sendRefresh };
}

afterEach(() => jest.useRealTimers());

test('concurrent 401s share one refresh', async () => {
  const { api, sendRefresh } = await openAccountWithExpiredToken();

  await Promise.all([api.pullPage(undefined), api.pushChanges({ changes: [] })]);

  expect(sendRefresh).toHaveBeenCalledTimes(1);
});

test('keeps the tokens when the refresh gets no response', async () => {
  const { api, tokenStorage } = await openAccountWithExpiredToken(() =>
    Promise.reject(createNetworkError()),
  );

  await expect(api.pullPage(undefined)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await tokenStorage.loadTokens()).toMatchObject({ accessToken: 'expired' });
});

test("reports a proxy's error page as a server error", async () => {
  const { api } = await openAccountWithExpiredToken(async (config) => {
    const response = { config, status: 502, statusText: '', headers: {}, data: '<html>' };
    throw new AxiosError('Bad Gateway', AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  });

  await expect(api.pullPage(undefined)).rejects.toMatchObject({ code: 'internal_error' });
});

test.each([
  [9999, 'unreachable'],
  [10_000, 'timeout'],
])('reports a network error after %i ms as %s', async (durationMs, code) => {
  const { api } = await openAccountWithExpiredToken(async (config) => {
    jest.setSystemTime(Date.now() + durationMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
  jest.useFakeTimers();

  await expect(api.pullPage(undefined)).rejects.toMatchObject({ code });
});
