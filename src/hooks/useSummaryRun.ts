import { useQuery } from '@tanstack/react-query';

import { getRunOptions } from '../api/generated/@tanstack/react-query.gen';
import { buildProvisionalRace, type SummaryRun } from '../domain/runSummary';
import type { UnsentRun } from '../stores/runStore';
import { useRunStore } from './useRunStore';

interface SummaryRunQuery {
  data: SummaryRun | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
  /** Set while the run is read from the phone. */
  unsentRun: UnsentRun | undefined;
}

function buildSummaryRun({ summary, target, standing, refusal }: UnsentRun): SummaryRun {
  if (target.kind !== 'race' || refusal) return summary;
  return { ...summary, race: buildProvisionalRace(target.race, standing) };
}

/** Reads a finished run from the phone until the server has all of it, and from the server afterwards. */
export function useSummaryRun(runId: string): SummaryRunQuery {
  const unsentRun = useRunStore(({ unsentRuns }) => unsentRuns.find(({ summary }) => summary.id === runId));
  const { data, error, isFetching, refetch } = useQuery({
    ...getRunOptions({ path: { run_id: runId } }),
    enabled: !unsentRun,
  });
  if (unsentRun) return { data: buildSummaryRun(unsentRun), error: null, isFetching, refetch, unsentRun };
  return { data, error, isFetching, refetch, unsentRun };
}
