import { createStore, type StoreApi } from 'zustand';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  userId: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'loading', userId: null }));
}
