import { useStore } from 'zustand';

import type { SyncStatus } from '@/sync/syncRunner';

import { useStores } from './stores';

export function useSyncStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  return useStore(useStores().sync.status, (status) => status[name]);
}
