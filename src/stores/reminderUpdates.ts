import type { Services, Unsubscribe } from '@/services/types';

import type { Stores } from './stores';

export function watchReminders(_stores: Stores, _services: Services): Unsubscribe {
  return () => undefined;
}
