import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { RaceDetail } from '../api/generated';
import { getMyRacesOptions, getRaceOptions } from '../api/generated/@tanstack/react-query.gen';

/** Returns one race. A registered race starts from the copy that useMyRaces stored, so its bib opens offline. */
export function useRace(raceId: string): UseQueryResult<RaceDetail> {
  const queryClient = useQueryClient();
  return useQuery({
    ...getRaceOptions({ path: { race_id: raceId } }),
    initialData: () => queryClient.getQueryData(getMyRacesOptions().queryKey)?.details.find(({ id }) => id === raceId),
  });
}
