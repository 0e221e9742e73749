import { getGenericPassword, setGenericPassword, type BaseOptions } from 'react-native-keychain';

import { tokenStorage } from '@/native/tokenStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map<string | undefined, { password: string }>();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    ERROR_CODE: { INTERNAL_ERROR: 'E_INTERNAL_ERROR' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async ({ service }: BaseOptions) => entries.get(service) ?? false),
    setGenericPassword: jest.fn(async (_name: string, password: string, { service }: BaseOptions) =>
      entries.set(service, { password }),
    ),
    resetGenericPassword: jest.fn(async ({ service }: BaseOptions) => entries.delete(service)),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function failNextRead(code: string): void {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => tokenStorage.clearTokens());

it('loads the saved tokens', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(await tokenStorage.loadTokens()).toEqual(TOKENS);
});

it('has no tokens after clearing', async () => {
  await tokenStorage.saveTokens(TOKENS);
  await tokenStorage.clearTokens();

  expect(await tokenStorage.loadTokens()).toBeUndefined();
});

it('restricts the entry to this device, without a biometric prompt', async () => {
  await tokenStorage.saveTokens(TOKENS);

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('has no tokens when the entry cannot be decrypted', async () => {
  await tokenStorage.saveTokens(TOKENS);
  failNextRead('E_INTERNAL_ERROR');

  expect(await tokenStorage.loadTokens()).toBeUndefined();
});

it('rejects while the keychain is locked', async () => {
  failNextRead('E_AUTH_INTERACTION_NOT_ALLOWED');

  await expect(tokenStorage.loadTokens()).rejects.toThrow('E_AUTH_INTERACTION_NOT_ALLOWED');
});
