import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { RaceDetail } from '../api/generated';
import { getRaceQueryKey, getRankingOptions } from '../api/generated/@tanstack/react-query.gen';
import { RANKING_POLL_INTERVAL_MS, useRankingPush } from '../api/rankingPush';
import { buildRankingSocketUrl } from '../api/rankingSocket';
import { PAGE_ROW_COUNT } from '../domain/rankingLayout';
import {
  type LatestView,
  type RankingFilter,
  useLatestView,
  useOutdatedRaceReload,
  usePageOffset,
} from './useRankingPaging';
import { useServices } from './useServices';

export interface RankingViewState extends LatestView {
  /** Changes with the filter. */
  filterKey: string;
  setOffset: (offset: number) => void;
}

/** Follows one page of a race's ranking, by push and by polling, while the screen is focused. */
export function useRankingView(race: RaceDetail, filter: RankingFilter): RankingViewState {
  const { apiUrl } = useServices();
  const isFocused = useIsFocused();
  const filterKey = JSON.stringify(filter);
  const { offset, setOffset } = usePageOffset(filterKey);

  const query = { ...filter, offset, limit: PAGE_ROW_COUNT, pinnedBib: race.registration?.bib };
  const options = getRankingOptions({ path: { race_id: race.id }, query });
  const pageQuery = useQuery({ ...options, refetchInterval: RANKING_POLL_INTERVAL_MS, enabled: isFocused });
  const hasPush = isFocused && race.status !== 'draft';
  useRankingPush(options.queryKey, hasPush ? buildRankingSocketUrl(apiUrl, race.publicSlug, query) : null);
  useOutdatedRaceReload(getRaceQueryKey({ path: { race_id: race.id } }), pageQuery.error);

  return { ...useLatestView(filterKey, pageQuery), filterKey, setOffset };
}
