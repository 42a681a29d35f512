/** A consent withdrawal stays stored for its user until the server has it. */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { type Profile, withdrawConsent } from './generated';

function buildStorageKey(userId: string): string {
  return `consentWithdrawal:${userId}`;
}

/** Resolves to the ISO time of the withdrawal, or to null if none is pending. */
export function loadPendingWithdrawal(userId: string): Promise<string | null> {
  return AsyncStorage.getItem(buildStorageKey(userId));
}

export function savePendingWithdrawal(userId: string, withdrawnAtMs: number): Promise<void> {
  return AsyncStorage.setItem(buildStorageKey(userId), new Date(withdrawnAtMs).toISOString());
}

export function deletePendingWithdrawal(userId: string): Promise<void> {
  return AsyncStorage.removeItem(buildStorageKey(userId));
}

/** Resolves to the updated profile, or to null if no withdrawal is pending. `auth` replaces the session's token. */
export async function sendPendingWithdrawal(userId: string, options?: { auth: string }): Promise<Profile | null> {
  const withdrawnAt = await loadPendingWithdrawal(userId);
  if (withdrawnAt === null) return null;
  const { data: profile } = await withdrawConsent({ ...options, body: { withdrawnAt } });
  await deletePendingWithdrawal(userId);
  return profile;
}
