/** The account actions that involve both the server and what the phone stores or records. */

import { parseApiFailure } from '../api/apiFailure';
import { deleteAccount, exportAccountData, giveConsent, signOut } from '../api/generated';
import { deletePendingWithdrawal, savePendingWithdrawal, sendPendingWithdrawal } from '../api/pendingWithdrawal';
import { applyPendingWithdrawal, buildProfileQuery } from '../api/profileQuery';
import type { Services } from './createServices';

const SIGN_OUT_TIMEOUT_MS = 5_000;
// Ninety days of tracks can be tens of megabytes.
const EXPORT_TIMEOUT_MS = 180_000;

export async function giveLocationConsent({ queryClient }: Services, userId: string): Promise<void> {
  // Delivered later, an earlier withdrawal would undo this consent.
  await sendPendingWithdrawal(userId);
  const { data: profile } = await giveConsent();
  queryClient.setQueryData(buildProfileQuery().queryKey, profile);
}

/** Takes effect on the phone without waiting for the server. */
export async function withdrawLocationConsent(services: Services, userId: string): Promise<void> {
  await Promise.all([
    services.recorder.finishRun(),
    savePendingWithdrawal(userId, services.adapters.clock.getTimeMs()),
  ]);
  await applyPendingWithdrawal(services.queryClient, userId);
}

export async function shareAccountData({ adapters }: Services): Promise<void> {
  const { data } = await exportAccountData({ responseType: 'text', timeout: EXPORT_TIMEOUT_MS });
  await adapters.sharing.shareTextFile({
    fileName: 'chipless-data.json',
    mimeType: 'application/json',
    content: String(data),
  });
}

/** Also works offline: the phone then deletes the only copy of a token that the server has not revoked. */
export async function signOutUser(services: Services): Promise<void> {
  await services.recorder.finishRun();
  await signOut({ timeout: SIGN_OUT_TIMEOUT_MS }).catch((error: unknown) => {
    console.warn(`The session was not revoked: code=${parseApiFailure(error).code}`);
  });
  services.adapters.sharing.deleteSharedFiles();
  await services.session.endSession();
}

export async function deleteUserAccount(services: Services, userId: string): Promise<void> {
  await deleteAccount();
  await services.runActions.deleteUserRuns(userId);
  await deletePendingWithdrawal(userId);
  services.adapters.sharing.deleteSharedFiles();
  await services.session.endSession();
}
