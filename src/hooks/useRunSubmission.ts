import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type RunDetail, type RunSubmission, submitRun } from '../api/generated';

/** Submits the run with `runId` to a race, then opens its result. */
export function useRunSubmission(
  runId: string,
  onSubmitted?: () => void,
): UseMutationResult<RunDetail, Error, RunSubmission> {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: async (body) => (await submitRun({ path: { run_id: runId }, body })).data,
    onSuccess: ({ race }) => {
      onSubmitted?.();
      if (race && navigation.isFocused()) navigation.navigate('AthleteSplits', { raceId: race.id, bib: race.bib });
    },
  });
}
