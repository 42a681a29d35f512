import type { QueryClient } from '@tanstack/react-query';

import type { Credentials, TokenStorageAdapter } from '../adapters/tokenStorage/types';
import type { SignInResult } from '../api/generated';
import { applyPendingWithdrawal, buildProfileQuery } from '../api/profileQuery';
import { type QueryPersistence, startQueryPersistence } from '../api/queryPersistence';
import { createSessionStore, type SessionStore } from '../stores/sessionStore';

export interface Session {
  store: SessionStore;
  /** Reads the secure store on first use, so it also works in a background task without React. */
  getCredentials(): Promise<Credentials | null>;
  getToken(): Promise<string | undefined>;
  /** Leaves the `loading` status, with the stored user's cached queries in place. */
  restoreSession(): Promise<void>;
  startSession(result: SignInResult): Promise<void>;
  /** Forgets the token and the cached queries. Unsent runs stay stored for their account. */
  endSession(): Promise<void>;
  handleRejectedToken(token: string): Promise<void>;
}

export function createSession(tokenStorage: TokenStorageAdapter, queryClient: QueryClient): Session {
  const store = createSessionStore();
  // Undefined until the secure store has been read.
  let credentials: Credentials | null | undefined;
  let persistence: QueryPersistence | null = null;

  async function getCredentials(): Promise<Credentials | null> {
    if (credentials === undefined) credentials = await tokenStorage.loadCredentials();
    return credentials;
  }

  async function getToken(): Promise<string | undefined> {
    return (await getCredentials())?.token;
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().status !== 'loading') return;
    const userId = (await getCredentials())?.userId ?? null;
    if (userId) {
      persistence = await startQueryPersistence(queryClient, userId);
      await applyPendingWithdrawal(queryClient, userId);
    }
    store.setState({ status: userId ? 'signedIn' : 'signedOut', userId });
  }

  async function startSession({ token, user, isNewAccount = false }: SignInResult): Promise<void> {
    await tokenStorage.saveCredentials({ token, userId: user.id });
    credentials = { token, userId: user.id };
    queryClient.removeQueries();
    persistence = await startQueryPersistence(queryClient, user.id);
    await queryClient.prefetchQuery({ ...buildProfileQuery(), queryFn: () => user, staleTime: 0 });
    await applyPendingWithdrawal(queryClient, user.id);
    store.setState({ status: 'signedIn', userId: user.id, isConsentPromptDue: isNewAccount });
  }

  async function endSession(): Promise<void> {
    credentials = null;
    store.setState({ status: 'signedOut', userId: null });
    await tokenStorage.deleteCredentials();
    await persistence?.deleteCache();
    persistence = null;
  }

  async function handleRejectedToken(token: string): Promise<void> {
    // A late response to an earlier session must not end the current one.
    if (token === (await getToken())) await endSession();
  }

  return { store, getCredentials, getToken, restoreSession, startSession, endSession, handleRejectedToken };
}
