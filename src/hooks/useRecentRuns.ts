import { useQuery } from '@tanstack/react-query';

import { listRuns, type RunListItem, type RunPage } from '../api/generated';
import { getImportPeriodStartMs } from '../domain/workoutEligibility';
import { useServices } from './useServices';

async function fetchRunsSince(sinceMs: number, signal: AbortSignal): Promise<RunListItem[]> {
  const runs: RunListItem[] = [];
  let cursor: string | null = null;
  do {
    const page: RunPage = (await listRuns({ query: { cursor }, signal })).data;
    const recentRuns = page.items.filter(({ startedAt }) => Date.parse(startedAt) >= sinceMs);
    runs.push(...recentRuns);
    cursor = recentRuns.length === page.items.length ? page.nextCursor : null;
  } while (cursor);
  return runs;
}

/** Returns the runs of the import period. Without an answer it returns none: the server stores a workout only once. */
export function useRecentRuns(): RunListItem[] {
  const { clock } = useServices().adapters;
  const { data } = useQuery({
    queryKey: ['recentRuns'],
    queryFn: ({ signal }) => fetchRunsSince(getImportPeriodStartMs(clock.getTimeMs()), signal),
    gcTime: 0,
  });
  return data ?? [];
}
