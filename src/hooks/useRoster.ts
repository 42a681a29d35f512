import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRace, listRegistrations, type RaceDetail, type RosterEntry } from '../api/generated';

const POLL_INTERVAL_MS = 10_000;
// Each poll downloads every registration.
const LARGE_RACE_POLL_INTERVAL_MS = 30_000;
const LARGE_RACE_ATHLETE_COUNT = 1000;

export interface RaceWithRoster {
  race: RaceDetail;
  entries: RosterEntry[];
}

export function useRoster(raceId: string): UseQueryResult<RaceWithRoster> {
  return useQuery({
    queryKey: ['raceWithRoster', raceId],
    queryFn: async ({ signal }) => {
      const request = { path: { race_id: raceId }, signal };
      const [race, entries] = await Promise.all([getRace(request), listRegistrations(request)]);
      return { race: race.data, entries: entries.data };
    },
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      (state.data?.entries.length ?? 0) > LARGE_RACE_ATHLETE_COUNT ? LARGE_RACE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  });
}
