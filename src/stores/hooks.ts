import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { LocalDate, Weekday } from '@/domain/dates';
import type { Journal } from '@/domain/journal';

import type { JournalState } from './journalStore';
import type { Settings } from './settingsStore';
import { usePreferenceStores, useStores } from './stores';

/**
 * Subscribes to one collection of the journal. A hidden screen is not notified of changes; it
 * catches up when it gains focus, so a save re-renders only what the user sees.
 */
export function useJournal<Name extends keyof Journal>(collectionName: Name): Journal[Name] {
  const store = useStores().journal;
  // Undefined inside a sheet or dialog, which renders outside the navigator.
  const navigation = use(NavigationContext);

  const subscribeWhileFocused = useCallback(
    (notify: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', notify);
      const unsubscribeFromStore = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) {
          notify();
        }
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(
    subscribeWhileFocused,
    () => store.getState().journal[collectionName],
  );
}

export function useSaveEdits(): JournalState['saveEdits'] {
  return useStores().journal.getState().saveEdits;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(usePreferenceStores().settings, (settings) => settings[name]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return usePreferenceStores().settings.setState;
}

export function useToday(): LocalDate {
  return useStore(usePreferenceStores().device, (device) => device.today);
}

/** The one source of the first weekday, for the calendar, charts and goals. */
export function useFirstWeekday(): Weekday {
  return useStore(usePreferenceStores().device, (device) => device.firstWeekday);
}
