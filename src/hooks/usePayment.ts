import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPayment, getRace } from '../api/generated';
import type { RaceWithPayment } from '../domain/payment';

const PENDING_POLL_INTERVAL_MS = 3000;

export function usePayment(raceId: string): UseQueryResult<RaceWithPayment> {
  return useQuery({
    queryKey: ['raceWithPayment', raceId],
    queryFn: async ({ signal }) => {
      const request = { path: { race_id: raceId }, signal };
      const [race, payment] = await Promise.all([getRace(request), getPayment(request)]);
      return { race: race.data, payment: payment.data };
    },
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => state.data?.payment.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}
