import dayjs from 'dayjs';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { toLocalDate, type LocalDate } from '@/domain/dates';
import type { DeviceLocale, Services, Unsubscribe } from '@/services/types';

export interface DeviceState extends DeviceLocale {
  today: LocalDate;
}

export type DeviceStore = StoreApi<DeviceState>;

function readDeviceState(services: Services): DeviceState {
  return { ...services.getDeviceLocale(), today: toLocalDate(Date.now()) };
}

export function createDeviceStore(services: Services): DeviceStore {
  return createStore(() => readDeviceState(services));
}

/** Refreshes `store` at midnight and on returning to the foreground, where timers were paused. */
export function watchDeviceState(store: DeviceStore, services: Services): Unsubscribe {
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshState(): void {
    store.setState(readDeviceState(services));
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshState, dayjs().endOf('day').diff() + 1);
  }

  refreshState();
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      refreshState();
    }
  });
  return () => {
    clearTimeout(midnightTimer);
    subscription.remove();
  };
}
