import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPublicRaceQueryKey, getPublicRankingOptions } from '../../src/api/generated/@tanstack/react-query.gen';
import { isNotFoundError } from '../../src/api/notFoundError';
import { RANKING_POLL_INTERVAL_MS, useRankingPush } from '../../src/api/rankingPush';
import { buildRankingSocketUrl } from '../../src/api/rankingSocket';
import { type LatestView, type RankingFilter, useLatestView, usePageOffset } from '../../src/hooks/useRankingPaging';
import { usePageLimit } from './useRowMetrics';

export interface PublicRanking extends LatestView {
  isConnectionLost: boolean;
  setOffset: (offset: number) => void;
}

/** Follows one page of a race's ranking, by push and by polling. */
export function usePublicRanking(slug: string, filter: RankingFilter): PublicRanking {
  const queryClient = useQueryClient();
  const filterKey = JSON.stringify(filter);
  const { offset, setOffset } = usePageOffset(filterKey);

  const query = { ...filter, offset, limit: usePageLimit() };
  const options = getPublicRankingOptions({ path: { slug }, query });
  const pageQuery = useQuery({ ...options, refetchInterval: RANKING_POLL_INTERVAL_MS });
  useRankingPush(options.queryKey, buildRankingSocketUrl(location.origin, slug, query));

  // 404 means that the race or the selected category was deleted after the race was loaded.
  const isRaceOutdated = isNotFoundError(pageQuery.error);
  useEffect(() => {
    if (isRaceOutdated) void queryClient.invalidateQueries({ queryKey: getPublicRaceQueryKey({ path: { slug } }) });
  }, [isRaceOutdated, queryClient, slug]);

  return { ...useLatestView(filterKey, pageQuery), isConnectionLost: pageQuery.isError && !isRaceOutdated, setOffset };
}
