import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MyRaces } from '../api/generated';
import { getMyRacesOptions } from '../api/generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from '../api/queryPersistence';

/** Returns the user's current races, offline too. A stored `status` can be old, so read it through getRacePhase. */
export function useMyRaces(): UseQueryResult<MyRaces> {
  return useQuery({ ...getMyRacesOptions(), ...PERSISTED_QUERY_OPTIONS });
}
