import { useQuery } from '@tanstack/react-query';

import { getPublicRaceQueryKey, getPublicRankingOptions } from '../../src/api/generated/@tanstack/react-query.gen';
import { isNotFoundError } from '../../src/api/notFoundError';
import { RANKING_POLL_INTERVAL_MS, useRankingPush } from '../../src/api/rankingPush';
import { buildRankingSocketUrl } from '../../src/api/rankingSocket';
import {
  type LatestView,
  type RankingFilter,
  useLatestView,
  useOutdatedRaceReload,
  usePageOffset,
} from '../../src/hooks/useRankingPaging';
import { usePageLimit } from './useRowMetrics';

export interface PublicRanking extends LatestView {
  isConnectionLost: boolean;
  setOffset: (offset: number) => void;
}

/** Follows one page of a race's ranking, by push and by polling. */
export function usePublicRanking(slug: string, filter: RankingFilter): PublicRanking {
  const filterKey = JSON.stringify(filter);
  const { offset, setOffset } = usePageOffset(filterKey);

  const query = { ...filter, offset, limit: usePageLimit() };
  const options = getPublicRankingOptions({ path: { slug }, query });
  const pageQuery = useQuery({ ...options, refetchInterval: RANKING_POLL_INTERVAL_MS });
  useRankingPush(options.queryKey, buildRankingSocketUrl(location.origin, slug, query));
  useOutdatedRaceReload(getPublicRaceQueryKey({ path: { slug } }), pageQuery.error);

  const isConnectionLost = pageQuery.isError && !isNotFoundError(pageQuery.error);
  return { ...useLatestView(filterKey, pageQuery), isConnectionLost, setOffset };
}
