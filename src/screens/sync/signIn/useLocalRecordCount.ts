import { useStore } from 'zustand';

import { countRecords } from '@/domain/journal';
import { useStores } from '@/stores/stores';

export function useLocalRecordCount(): number {
  return useStore(useStores().journal, ({ journal }) => countRecords(journal));
}
