import { AppState } from 'react-native';

import type { Services, Unsubscribe } from '@/services/types';
import { startSyncTimer } from '@/sync/syncTimer';

import type { JournalStore } from './journalStore';
import type { Stores } from './stores';

function subscribeToLocalWrites(journal: JournalStore, listener: () => void): Unsubscribe {
  return journal.subscribe(({ localWriteCount }, previousState) => {
    if (localWriteCount !== previousState.localWriteCount) {
      listener();
    }
  });
}

function startTriggers({ sync, journal }: Stores, { connectivity }: Services): Unsubscribe {
  const { scheduleAfterEdit, stopTimer } = startSyncTimer(sync);
  const unsubscribeFromWrites = subscribeToLocalWrites(journal, scheduleAfterEdit);
  const unsubscribeFromConnectivity = connectivity.subscribe((isConnected) => {
    if (isConnected) {
      void sync.requestSync();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    // Timers pause in the background, so a debounced edit is sent as the app leaves the screen.
    const hasPendingChanges = sync.status.getState().pendingCount > 0;
    if (appState === 'active' || (appState === 'background' && hasPendingChanges)) {
      void sync.requestSync();
    }
  });
  return () => {
    stopTimer();
    unsubscribeFromWrites();
    unsubscribeFromConnectivity();
    appStateSubscription.remove();
  };
}

/** Resumes the stored session, and listens for reasons to sync only while sync is on. */
export function watchSync(stores: Stores, services: Services): Unsubscribe {
  const { sync, settings, journal } = stores;
  let stopTriggers: Unsubscribe | undefined;

  function updateTriggers(): void {
    if (settings.getState().syncEnabled) {
      stopTriggers ??= startTriggers(stores, services);
    } else {
      stopTriggers?.();
      stopTriggers = undefined;
    }
  }

  sync.resumeSession().catch((error: unknown) => console.error('Failed to resume sync', error));
  updateTriggers();
  const unsubscribeFromSettings = settings.subscribe(updateTriggers);
  const unsubscribeFromWrites = subscribeToLocalWrites(journal, sync.refreshPendingCount);
  return () => {
    unsubscribeFromSettings();
    unsubscribeFromWrites();
    stopTriggers?.();
  };
}
