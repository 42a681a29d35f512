import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { importWorkout, type ImportWorkoutData, type RunDetail } from '../api/generated';
import { getRunQueryKey } from '../api/generated/@tanstack/react-query.gen';
import { t } from '../i18n';
import { getErrorText } from '../i18n/errorText';
import { useBanner } from './useBanner';

// A marathon is about 1 MB of JSON, which takes 80 s at 100 kbit/s.
const IMPORT_TIMEOUT_MS = 180_000;

export type WorkoutImportMutation = UseMutationResult<RunDetail, Error, ImportWorkoutData['body']>;

/** Uploads a workout and opens its summary. If the user has left the screen by then, a banner gives the outcome. */
export function useWorkoutImport(): WorkoutImportMutation {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showBanner = useBanner();

  return useMutation({
    mutationFn: async (body) => (await importWorkout({ body, timeout: IMPORT_TIMEOUT_MS })).data,
    onSuccess: (run) => {
      queryClient.setQueryData(getRunQueryKey({ path: { run_id: run.id } }), run);
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('RunSummary', { runId: run.id }));
      else showBanner({ tone: 'success', title: t('workoutImport.imported') });
    },
    onError: (error) => {
      if (navigation.isFocused()) return;
      showBanner({ tone: 'danger', title: t('workoutImport.importFailed'), message: getErrorText(error) });
    },
  });
}
