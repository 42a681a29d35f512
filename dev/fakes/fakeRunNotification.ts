import { createStore, type StoreApi } from 'zustand';

import type { RunNotificationAdapter, RunNotificationContent } from '../../src/adapters/runNotification/types';

interface FakeRunNotificationState {
  /** The answer to the permission dialog. */
  isAllowed: boolean;
  /** Null while no notification is shown. */
  content: RunNotificationContent | null;
}

export interface FakeRunNotificationAdapter extends RunNotificationAdapter {
  store: StoreApi<FakeRunNotificationState>;
}

export function createFakeRunNotificationAdapter(): FakeRunNotificationAdapter {
  const store = createStore<FakeRunNotificationState>(() => ({ isAllowed: true, content: null }));
  return {
    store,
    updateIntervalMs: 1000,
    requestPermission: async () => store.getState().isAllowed,
    showNotification: async (content) => store.setState(({ isAllowed }) => ({ content: isAllowed ? content : null })),
    dismissNotification: async () => store.setState({ content: null }),
  };
}
