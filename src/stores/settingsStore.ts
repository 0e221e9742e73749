import type { StoreApi } from 'zustand';

import type { LocalDate } from '@/domain/dates';
import type { LanguageSetting } from '@/i18n/languages';
import type { KeyValueStorage } from '@/services/types';
import type { SyncSettings } from '@/sync/types';

import { createPersistedStore } from './createPersistedStore';

export interface Settings extends SyncSettings {
  language: LanguageSetting;
  colorScheme: 'system' | 'light' | 'dark';
  /** Null means that new events have no reminder. */
  defaultReminderOffsetMin: number | null;
  lastExportDate?: LocalDate;
}

export type SettingsStore = StoreApi<Settings>;

const DEFAULT_SETTINGS: Settings = {
  language: 'system',
  colorScheme: 'system',
  defaultReminderOffsetMin: 60,
  syncEnabled: false,
};

export function createSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return createPersistedStore(DEFAULT_SETTINGS, { storage, key: 'settings', version: 1 });
}
