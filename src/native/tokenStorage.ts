import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Tokens, TokenStorage } from '@/services/types';

const SERVICE = 'app.rallybook.sync';

async function loadTokens(): Promise<Tokens | undefined> {
  try {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? (JSON.parse(credentials.password) as Tokens) : undefined;
  } catch (error) {
    // Android's transfer to a new phone copies the encrypted entry without its key. Decryption
    // can never succeed there, so the user has to sign in again.
    if (error instanceof Error && 'code' in error && error.code === ERROR_CODE.INTERNAL_ERROR) {
      return undefined;
    }
    throw error;
  }
}

async function saveTokens(tokens: Tokens): Promise<void> {
  await setGenericPassword('tokens', JSON.stringify(tokens), {
    service: SERVICE,
    // iOS: keeps the entry from moving to another phone with a backup.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android: encrypts with a Keystore key that needs no biometric prompt.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

async function clearTokens(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export const tokenStorage: TokenStorage = { loadTokens, saveTokens, clearTokens };
