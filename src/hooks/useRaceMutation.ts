import { useMutation, type UseMutationOptions, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { RaceDetail } from '../api/generated';
import { getRaceQueryKey } from '../api/generated/@tanstack/react-query.gen';

/** Runs a mutation that returns the race, and caches that race so that the next edit starts from it. */
export function useRaceMutation<Failure, Variables>(
  options: UseMutationOptions<RaceDetail, Failure, Variables>,
): UseMutationResult<RaceDetail, Failure, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: (race) => queryClient.setQueryData(getRaceQueryKey({ path: { race_id: race.id } }), race),
  });
}
