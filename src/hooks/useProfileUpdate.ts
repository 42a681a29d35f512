import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type ProfileUpdate, updateProfile } from '../api/generated';
import { buildProfileQuery } from '../api/profileQuery';

export function useProfileUpdate(): UseMutationResult<void, Error, ProfileUpdate> {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(body) {
      // The response's consentAt is not taken: the server may not have a pending withdrawal yet.
      const { displayName, units } = (await updateProfile({ body })).data;
      queryClient.setQueryData(
        buildProfileQuery().queryKey,
        (profile) => profile && { ...profile, displayName, units },
      );
    },
  });
}
