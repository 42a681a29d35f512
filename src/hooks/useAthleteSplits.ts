import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { AthleteSplits } from '../api/generated';
import { getAthleteSplitsOptions } from '../api/generated/@tanstack/react-query.gen';
import { RANKING_POLL_INTERVAL_MS, useSplitsPush } from '../api/rankingPush';
import { buildAthleteSocketUrl } from '../api/rankingSocket';
import { useServices } from './useServices';

/** Follows one athlete, by push and by polling, while the screen is focused. The push starts once `slug` is known. */
export function useAthleteSplits(raceId: string, slug: string | undefined, bib: number): UseQueryResult<AthleteSplits> {
  const { apiUrl } = useServices();
  const isFocused = useIsFocused();
  const options = getAthleteSplitsOptions({ path: { race_id: raceId, bib } });
  useSplitsPush(options.queryKey, isFocused && slug ? buildAthleteSocketUrl(apiUrl, slug, bib) : null);
  return useQuery({ ...options, refetchInterval: RANKING_POLL_INTERVAL_MS, enabled: isFocused });
}
