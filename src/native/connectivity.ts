import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/services/types';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability test polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not stop a sync from being attempted.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
