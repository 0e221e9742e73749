import type { KeyValueStorage, TokenStorage } from '@/services/types';

const STORAGE_KEY = 'tokens';

/** Stands in for the keychain, without encryption. */
export function createPlainTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    loadTokens: async () => JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null') ?? undefined,
    saveTokens: (tokens) => storage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
    clearTokens: () => storage.removeItem(STORAGE_KEY),
  };
}
