import { type InfiniteData, useQueryClient } from '@tanstack/react-query';

import type { RunListItem, RunPage } from '../api/generated';
import { listRunsInfiniteQueryKey } from '../api/generated/@tanstack/react-query.gen';

/** Finds a run in the stored history without a request. It has the figures, but no route or splits. */
export function useStoredHistoryRun(runId: string): RunListItem | undefined {
  const history = useQueryClient().getQueryData<InfiniteData<RunPage>>(listRunsInfiniteQueryKey());
  return history?.pages.flatMap(({ items }) => items).find(({ id }) => id === runId);
}
