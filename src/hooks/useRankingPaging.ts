/** Paging state of a ranking. The app and the public page share it, so it imports no React Native. */
import { type QueryKey, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import type { RankingSummary, RankingView } from '../api/generated';
import { isNotFoundError } from '../api/notFoundError';

// A fast scroll passes many pages, and only the last one is worth a request.
export const PAGE_DEBOUNCE_MS = 150;

export interface RankingFilter {
  categoryId: string | undefined;
  search: string;
}

interface ReceivedView {
  filterKey: string;
  view: RankingView;
  receivedAtMs: number;
}

export interface LatestView {
  /** The latest view of the current filter. It stays while another page loads or fails to load. */
  view: RankingView | undefined;
  /** The latest summary, which is the same for every filter. */
  summary: RankingSummary | undefined;
  receivedAtMs: number;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Holds a page offset that returns to 0 when `filterKey` changes. */
export function usePageOffset(filterKey: string): { offset: number; setOffset: (offset: number) => void } {
  const [offsetFilterKey, setOffsetFilterKey] = useState(filterKey);
  const [offset, setOffset] = useState(0);
  if (offsetFilterKey !== filterKey) {
    setOffsetFilterKey(filterKey);
    setOffset(0);
  }
  return { offset, setOffset };
}

export function useLatestView(filterKey: string, pageQuery: UseQueryResult<RankingView, unknown>): LatestView {
  const { data, dataUpdatedAt, error, isFetching, refetch } = pageQuery;
  const [latest, setLatest] = useState<ReceivedView>();
  const isStored = latest?.view === data && latest?.receivedAtMs === dataUpdatedAt;
  if (data && !isStored) setLatest({ filterKey, view: data, receivedAtMs: dataUpdatedAt });

  return {
    view: latest?.filterKey === filterKey ? latest.view : undefined,
    summary: latest?.view.summary,
    receivedAtMs: latest?.receivedAtMs ?? 0,
    error,
    isFetching,
    refetch,
  };
}

/** Reloads the query `raceQueryKey` after a 404, which means that the race or the selected category was deleted. */
export function useOutdatedRaceReload(raceQueryKey: QueryKey, rankingError: unknown): void {
  const queryClient = useQueryClient();
  const isRaceOutdated = isNotFoundError(rankingError);
  const reloadRace = useEffectEvent(() => void queryClient.invalidateQueries({ queryKey: raceQueryKey }));

  useEffect(() => {
    if (isRaceOutdated) reloadRace();
  }, [isRaceOutdated]);
}
