import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChallengeSummary } from '../api/generated';
import { listChallengesOptions } from '../api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../api/queryPersistence';

/** Returns the user's challenges, offline too. */
export function useChallenges(): UseQueryResult<ChallengeSummary[]> {
  return useQuery({ ...listChallengesOptions(), ...PERSISTED_QUERY_OPTIONS });
}
