import type { QueryClient } from '@tanstack/react-query';

import { getProfile } from './generated';
import { getProfileOptions } from './generated/@tanstack/react-query.gen';
import { loadPendingWithdrawal, sendPendingWithdrawal } from './pendingWithdrawal';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';

// Many components read the profile; without a stale time each mount would refetch it.
const PROFILE_STALE_TIME_MS = 5 * 60_000;

/** Each fetch also delivers a pending withdrawal, so no response can restore a consent that was withdrawn offline. */
export function buildProfileQuery(): ReturnType<typeof getProfileOptions> {
  return {
    ...getProfileOptions(),
    ...PERSISTED_QUERY_OPTIONS,
    staleTime: PROFILE_STALE_TIME_MS,
    async queryFn({ signal }) {
      const { data: profile } = await getProfile({ signal });
      return (await sendPendingWithdrawal(profile.id)) ?? profile;
    },
  };
}

/** Shows a pending withdrawal in the cached profile, which then refetches on each reconnection until it succeeds. */
export async function applyPendingWithdrawal(queryClient: QueryClient, userId: string): Promise<void> {
  if ((await loadPendingWithdrawal(userId)) === null) return;
  const { queryKey } = buildProfileQuery();
  queryClient.setQueryData(queryKey, (profile) => profile && { ...profile, consentAt: null });
  void queryClient.invalidateQueries({ queryKey });
}
