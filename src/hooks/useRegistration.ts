import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import {
  type AthleteDetails,
  type CategoryPreview,
  type OwnRegistration,
  previewCategory,
  registerForRace,
} from '../api/generated';
import { getRaceOptions } from '../api/generated/@tanstack/react-query.gen';
import { t } from '../i18n';
import { useBanner } from './useBanner';

/** Idle while `athlete` is undefined. The route is a POST, so the generated client has no query options for it. */
export function useCategoryPreview(
  raceId: string,
  athlete: AthleteDetails | undefined,
): UseQueryResult<CategoryPreview> {
  return useQuery({
    queryKey: ['previewCategory', raceId, athlete],
    queryFn: athlete
      ? async ({ signal }) => (await previewCategory({ path: { race_id: raceId }, body: athlete, signal })).data
      : skipToken,
  });
}

export function useRegistration(
  raceId: string,
  onRegistered: () => void,
): UseMutationResult<OwnRegistration, Error, AthleteDetails> {
  const queryClient = useQueryClient();
  const showBanner = useBanner();
  const path = { race_id: raceId };
  const { queryKey } = getRaceOptions({ path });

  return useMutation({
    mutationFn: async (athlete) => (await registerForRace({ path, body: athlete })).data,
    onSuccess: (registration) => {
      // The bib shows at once, even if the refetch that follows fails.
      queryClient.setQueryData(queryKey, (race) => race && { ...race, registration });
      void notificationAsync(NotificationFeedbackType.Success);
      showBanner({ tone: 'success', title: t('races.register.success', { bib: registration.bib }) });
      onRegistered();
    },
    // A refusal can mean that the race has filled or closed since it was loaded.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
