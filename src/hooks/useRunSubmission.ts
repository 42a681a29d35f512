import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { RunDetail, RunSubmission } from '../api/generated';
import { useServices } from './useServices';

/** Its data is null when the submission was queued. */
export type SubmissionMutation = UseMutationResult<RunDetail | null, Error, RunSubmission>;

/** Submits the run with `runId` to a race, then opens its result. Offline, it queues the submission. */
export function useRunSubmission(runId: string, onSubmitted?: () => void): SubmissionMutation {
  const navigation = useNavigation();
  const { runActions } = useServices();
  return useMutation({
    mutationFn: (submission) => runActions.submitRun(runId, submission),
    onSuccess: (run) => {
      onSubmitted?.();
      if (run?.race && navigation.isFocused()) {
        navigation.navigate('AthleteSplits', { raceId: run.race.id, bib: run.race.bib });
      }
    },
  });
}
