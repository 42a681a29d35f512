import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand';

import type { ConnectivityAdapter } from './types';

export function createConnectivityAdapter(): ConnectivityAdapter {
  const store = createStore<boolean>(() => true);
  // The default reachability check polls a Google address.
  configure({ reachabilityShouldRun: () => false });
  // isConnected is null while unknown, when a request is still worth trying.
  addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
