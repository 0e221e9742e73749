import { createAuthApi } from '@/api/authApi';
import type { HttpSettings, Tokens } from '@/services/types';
import { readSyncState } from '@/storage/syncState';

import type { SyncDependencies, SyncSettings } from './types';

const SIGNED_OUT_SETTINGS: SyncSettings = {
  syncEnabled: false,
  userSubject: undefined,
  userEmail: undefined,
  lastSyncAt: undefined,
};

/** A failure is ignored: sign-out must work offline, and the phone discards the tokens anyway. */
export function revokeInBackground(httpSettings: HttpSettings, { refreshToken }: Tokens): void {
  createAuthApi(httpSettings)
    .revokeTokens({ refreshToken })
    .catch(() => undefined);
}

export async function endSession({ services, settings }: SyncDependencies): Promise<void> {
  settings.setState(SIGNED_OUT_SETTINGS);
  try {
    const tokens = await services.tokenStorage.loadTokens();
    if (tokens) {
      revokeInBackground(services, tokens);
    }
    await services.tokenStorage.clearTokens();
  } catch (error) {
    console.error('Failed to clear the tokens; the next launch clears them', error);
  }
}

/**
 * The database, the keychain and the settings cannot commit together. A crash during sign-in or an
 * erase leaves their subjects different, and an iOS reinstall leaves only the tokens. Both end
 * signed out, so a journal never syncs with an account that the user did not choose for it.
 */
export async function discardIncompleteSession({
  services,
  database,
  settings,
}: SyncDependencies): Promise<void> {
  const { userSubject } = settings.getState();
  if (userSubject === undefined || userSubject !== (await readSyncState(database, 'subject'))) {
    settings.setState(SIGNED_OUT_SETTINGS);
    await services.tokenStorage.clearTokens();
  }
}
