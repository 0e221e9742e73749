import type { Connectivity } from '@/services/types';
import { createStore } from 'zustand';

export interface ManualConnectivity extends Connectivity {
  setConnected: (isConnected: boolean) => void;
}

export function createManualConnectivity(): ManualConnectivity {
  const state = createStore<boolean>(() => true);
  return { subscribe: state.subscribe, setConnected: (isConnected) => state.setState(isConnected) };
}
