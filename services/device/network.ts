import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Unsubscribe } from './observable';

export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export function createSystemNetworkMonitor(): NetworkMonitor {
  // By default NetInfo probes a third-party URL; the app contacts only its own server.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
