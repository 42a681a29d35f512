import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { RaceDetail, RankingSummary, RankingView } from '../api/generated';
import { getRankingOptions } from '../api/generated/@tanstack/react-query.gen';
import { RANKING_POLL_INTERVAL_MS, useRankingPush } from '../api/rankingPush';
import { buildRankingSocketUrl } from '../api/rankingSocket';
import { PAGE_ROW_COUNT } from '../domain/rankingLayout';
import { useServices } from './useServices';

export interface RankingFilter {
  categoryId: string | undefined;
  search: string;
}

interface ReceivedView {
  filterKey: string;
  view: RankingView;
  receivedAtMs: number;
}

export interface RankingViewState {
  /** Changes with the filter. */
  filterKey: string;
  /** The latest view of the current filter. It stays while another page loads or fails to load. */
  view: RankingView | undefined;
  /** The latest summary, which is the same for every filter. */
  summary: RankingSummary | undefined;
  receivedAtMs: number;
  error: unknown;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
  setOffset: (offset: number) => void;
}

/** Follows one page of a race's ranking, by push and by polling, while the screen is focused. */
export function useRankingView(race: RaceDetail, filter: RankingFilter): RankingViewState {
  const { apiUrl } = useServices();
  const isFocused = useIsFocused();
  const filterKey = JSON.stringify(filter);
  const [offsetFilterKey, setOffsetFilterKey] = useState(filterKey);
  const [offset, setOffset] = useState(0);
  if (offsetFilterKey !== filterKey) {
    setOffsetFilterKey(filterKey);
    setOffset(0);
  }

  const query = { ...filter, offset, limit: PAGE_ROW_COUNT, pinnedBib: race.registration?.bib };
  const options = getRankingOptions({ path: { race_id: race.id }, query });
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    ...options,
    refetchInterval: RANKING_POLL_INTERVAL_MS,
    enabled: isFocused,
  });
  const hasPush = isFocused && race.status !== 'draft';
  useRankingPush(options.queryKey, hasPush ? buildRankingSocketUrl(apiUrl, race.publicSlug, query) : null);

  const [latest, setLatest] = useState<ReceivedView>();
  if (data && (latest?.view !== data || latest.receivedAtMs !== dataUpdatedAt)) {
    setLatest({ filterKey, view: data, receivedAtMs: dataUpdatedAt });
  }

  return {
    filterKey,
    view: latest?.filterKey === filterKey ? latest.view : undefined,
    summary: latest?.view.summary,
    receivedAtMs: latest?.receivedAtMs ?? 0,
    error,
    isFetching,
    refetch,
    setOffset,
  };
}
