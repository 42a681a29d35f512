import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InfiniteData } from '@tanstack/react-query';

import { buildRunListItem } from '../../tests/activityBuilders';
import { flushPromises } from '../../tests/runner';
import type { RunPage } from './generated';
import { listRunsInfiniteQueryKey } from './generated/@tanstack/react-query.gen';
import { createQueryClient } from './queryClient';
import { deleteStoredCaches, PERSISTED_QUERY_OPTIONS, startQueryPersistence } from './queryPersistence';

/** Loads `pageCount` pages of one run each into a persisted cache. */
async function storeHistory(pageCount: number) {
  const queryClient = createQueryClient();
  await startQueryPersistence(queryClient, 'user-1');
  await queryClient.prefetchInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: listRunsInfiniteQueryKey(),
    queryFn: ({ pageParam }): RunPage => ({ items: [buildRunListItem()], nextCursor: `cursor-${pageParam}` }),
    initialPageParam: 1,
    getNextPageParam: (_: RunPage, pages: RunPage[]) => pages.length + 1,
    pages: pageCount,
  });
  await flushPromises();
}

async function restoreHistory(userId = 'user-1') {
  const queryClient = createQueryClient();
  await startQueryPersistence(queryClient, userId);
  return queryClient.getQueryData<InfiniteData<RunPage>>(listRunsInfiniteQueryKey());
}

test('restores a run’s figures without its thumbnail', async () => {
  await storeHistory(1);

  expect((await restoreHistory())?.pages[0]?.items).toEqual([buildRunListItem({ thumbnail: [] })]);
});

test('stores only the first five pages of the history', async () => {
  await storeHistory(7);

  const history = await restoreHistory();

  expect(history?.pageParams).toEqual([1, 2, 3, 4, 5]);
  expect(history?.pages.at(-1)?.nextCursor).toBe('cursor-5');
});

test('restores nothing for another user', async () => {
  await storeHistory(1);

  expect(await restoreHistory('user-2')).toBeUndefined();
});

test.each([
  ['user-1', ['queries:user-1']],
  ['user-2', []],
])('deleteStoredCaches except for %s leaves %j', async (exceptUserId, expectedKeys) => {
  await storeHistory(1);

  await deleteStoredCaches({ exceptUserId });

  expect(await AsyncStorage.getAllKeys()).toEqual(expectedKeys);
});

test('does not store the error of a failed refetch, which holds the token', async () => {
  const queryClient = createQueryClient();
  const persistence = await startQueryPersistence(queryClient, 'user-1');
  const options = { ...PERSISTED_QUERY_OPTIONS, queryKey: ['races'], queryFn: async () => [], retry: false };
  await queryClient.prefetchQuery(options);
  await queryClient.prefetchQuery({ ...options, queryFn: () => Promise.reject({ token: 'secret-token' }) });

  await queryClient.prefetchQuery({ ...options, queryKey: ['challenges'] });
  await persistence.stopSaving();

  expect(await AsyncStorage.getItem('queries:user-1')).not.toContain('secret-token');
});
