import { createContext, useContext } from 'react';

import type { Profile, Units } from '../api/generated';

export const ProfileContext = createContext<Profile | null>(null);

/** Returns the signed-in user. SessionGate mounts signed-in screens only after the profile has loaded. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile was called on a signed-out screen');
  return profile;
}

export function useUnits(): Units {
  return useProfile().units;
}
