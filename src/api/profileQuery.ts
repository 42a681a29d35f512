import { getProfileOptions } from './generated/@tanstack/react-query.gen';
import { PERSISTED_QUERY_OPTIONS } from './queryPersistence';

// Many components read the profile; without a stale time each mount would refetch it.
const PROFILE_STALE_TIME_MS = 5 * 60_000;

export function buildProfileQuery(): ReturnType<typeof getProfileOptions> {
  return { ...getProfileOptions(), ...PERSISTED_QUERY_OPTIONS, staleTime: PROFILE_STALE_TIME_MS };
}
