/** Keeps selected queries on the phone, per user, so that the app opens offline. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, partialMatchKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { RunPage } from './generated';
import { listRunsInfiniteQueryKey } from './generated/@tanstack/react-query.gen';

// Increment when a persisted response changes shape. The cache is then dropped and fetched again.
const CACHE_VERSION = '1';
const STORAGE_KEY_PREFIX = 'queries:';
const MAX_STORED_HISTORY_PAGE_COUNT = 5;

/** Spread into the options of a query that must be readable offline. */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export interface QueryPersistence {
  /** Takes effect at once, and resolves when the last save has been written. */
  stopSaving(): Promise<void>;
}

/** Drops every thumbnail: if the app is not opened again, nothing could delete a stored one when its track expires. */
function buildStoredHistory({ pages, pageParams }: InfiniteData<RunPage>): InfiniteData<RunPage> {
  return {
    pageParams: pageParams.slice(0, MAX_STORED_HISTORY_PAGE_COUNT),
    pages: pages
      .slice(0, MAX_STORED_HISTORY_PAGE_COUNT)
      .map((page) => ({ ...page, items: page.items.map((run) => ({ ...run, thumbnail: [] })) })),
  };
}

function buildStoredData(queryKey: QueryKey, data: unknown): unknown {
  const isHistory = partialMatchKey(queryKey, listRunsInfiniteQueryKey());
  return isHistory ? buildStoredHistory(data as InfiniteData<RunPage>) : data;
}

/** Stores each query as its last success: an axios error holds the request's bearer token. */
function serializeCache(cache: PersistedClient): string {
  const queries = cache.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: buildStoredData(query.queryKey, query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export async function startQueryPersistence(queryClient: QueryClient, userId: string): Promise<QueryPersistence> {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEY_PREFIX + userId,
    serialize: serializeCache,
    throttleTime: 0,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch((error: unknown) => {
    console.warn('The stored query cache is unreadable and was dropped', error);
  });

  let pendingSave = Promise.resolve();
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success' || !event.query.meta?.isPersisted) return;
    pendingSave = pendingSave.then(() =>
      persistQueryClientSave({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.isPersisted && state.data) },
      }),
    );
  });

  return {
    stopSaving() {
      unsubscribe();
      return pendingSave;
    },
  };
}

export async function deleteStoredCaches({ exceptUserId }: { exceptUserId: string | null }): Promise<void> {
  for (const key of await AsyncStorage.getAllKeys()) {
    const isCacheKey = key.startsWith(STORAGE_KEY_PREFIX);
    if (isCacheKey && key.slice(STORAGE_KEY_PREFIX.length) !== exceptUserId) await AsyncStorage.removeItem(key);
  }
}
