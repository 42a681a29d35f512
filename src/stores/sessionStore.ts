import { createStore, type StoreApi } from 'zustand';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  userId: string | null;
  /** Set by the sign-in that created the account, until Consent has opened. */
  isConsentPromptDue: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'loading', userId: null, isConsentPromptDue: false }));
}
