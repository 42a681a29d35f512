import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters/adapters';
import type { Credentials } from '../adapters/tokenStorage/types';
import type { SignInResult } from '../api/generated';
import { applyPendingWithdrawal, buildProfileQuery } from '../api/profileQuery';
import { deleteStoredCaches, type QueryPersistence, startQueryPersistence } from '../api/queryPersistence';
import { createSessionStore, type SessionStore } from '../stores/sessionStore';
import { createTaskQueue, logFailure } from './recording/asyncTasks';

export interface Session {
  store: SessionStore;
  /** Reads the secure store on first use, so it also works in a background task without React. */
  getCredentials(): Promise<Credentials | null>;
  getToken(): Promise<string | undefined>;
  /** Returns a signal that aborts when the current session ends. */
  getAbortSignal(): AbortSignal;
  /** Leaves the `loading` status, with the stored user's cached queries in place. */
  restoreSession(): Promise<void>;
  /** Ends the current session first, if there is one. */
  startSession(result: SignInResult): Promise<void>;
  /** Deletes the token, the cached queries and the shared files. Unsent runs stay stored for their account. */
  endSession(): Promise<void>;
}

export function createSession({ tokenStorage, sharing }: Adapters, queryClient: QueryClient): Session {
  const store = createSessionStore();
  // Interleaved transitions could store one account's queries under another's key.
  const enqueueTransition = createTaskQueue();
  // Undefined until the secure store has been read.
  let credentials: Credentials | null | undefined;
  let persistence: QueryPersistence | null = null;
  let abortController = new AbortController();

  async function getCredentials(): Promise<Credentials | null> {
    if (credentials === undefined) credentials = await tokenStorage.loadCredentials();
    return credentials;
  }

  async function restoreSession(): Promise<void> {
    if (store.getState().status !== 'loading') return;
    const userId = (await getCredentials())?.userId ?? null;
    // The process can die between deleting a token and deleting its cache.
    await logFailure('deleteStoredCaches', deleteStoredCaches({ exceptUserId: userId }));
    if (userId) {
      persistence ??= await startQueryPersistence(queryClient, userId);
      await applyPendingWithdrawal(queryClient, userId);
    }
    store.setState({ status: userId ? 'signedIn' : 'signedOut', userId });
  }

  async function startSession({ token, user, isNewAccount = false }: SignInResult): Promise<void> {
    if (persistence) await endSession();
    await tokenStorage.saveCredentials({ token, userId: user.id });
    credentials = { token, userId: user.id };
    persistence = await startQueryPersistence(queryClient, user.id);
    await queryClient.prefetchQuery({ ...buildProfileQuery(), queryFn: () => user, staleTime: 0 });
    await applyPendingWithdrawal(queryClient, user.id);
    store.setState({ status: 'signedIn', userId: user.id, isConsentPromptDue: isNewAccount });
  }

  async function endSession(): Promise<void> {
    if (store.getState().status === 'signedOut') return;
    // Memory is cleared before the first await, so a storage failure cannot leave the account on screen.
    const lastSave = persistence?.stopSaving();
    persistence = null;
    credentials = null;
    abortController.abort();
    abortController = new AbortController();
    queryClient.removeQueries();
    store.setState({ status: 'signedOut', userId: null });
    sharing.deleteSharedFiles();

    await lastSave;
    await Promise.all([tokenStorage.deleteCredentials(), deleteStoredCaches({ exceptUserId: null })]);
  }

  return {
    store,
    getCredentials,
    getToken: async () => (await getCredentials())?.token,
    getAbortSignal: () => abortController.signal,
    restoreSession: () => enqueueTransition(restoreSession),
    startSession: (result) => enqueueTransition(() => startSession(result)),
    endSession: () => enqueueTransition(endSession),
  };
}
