import { createStore } from 'zustand';

import type { ConnectivityAdapter } from '../../src/adapters/connectivity/types';

export interface FakeConnectivityAdapter extends ConnectivityAdapter {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivityAdapter(): FakeConnectivityAdapter {
  const store = createStore<boolean>(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: store.setState };
}
