import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getProgress, type WeekTotals } from '../api/generated';
import { PERSISTED_QUERY_OPTIONS } from '../api/queryPersistence';
import { formatDateTime } from '../domain/dates';
import { advanceWeeks } from '../domain/weeks';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Returns the weekly totals, oldest first and ending with the current week, offline too. */
export function useProgress(): UseQueryResult<WeekTotals[]> {
  const { clock } = useServices().adapters;
  const today = useToday();
  return useQuery({
    // The generated key holds the date, so yesterday's stored response would not be found.
    queryKey: ['progress'],
    queryFn: async ({ signal }) => {
      const query = { today: formatDateTime(new Date(clock.getTimeMs()), 'iso') };
      return (await getProgress({ query, signal })).data;
    },
    select: ({ weeks }) => advanceWeeks(weeks, today),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Returns undefined until the totals have loaded. */
export function useWeekDistanceM(): number | undefined {
  return useProgress().data?.at(-1)?.distanceM;
}
