/** The account actions that involve both the server and what the phone stores or records. */

import { deleteAccount, exportAccountData, giveConsent } from '../api/generated';
import { deletePendingWithdrawal, savePendingWithdrawal, sendPendingWithdrawal } from '../api/pendingWithdrawal';
import { applyPendingWithdrawal, buildProfileQuery } from '../api/profileQuery';
import type { Services } from './createServices';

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

/** Takes effect on the phone without waiting for the server. */
export async function signOutUser({ recorder, session, signOutQueue }: Services): Promise<void> {
  await recorder.finishRun();
  const credentials = await session.getCredentials();
  if (credentials) await signOutQueue.addSignOut(credentials);
  await session.endSession();
  void signOutQueue.sendSignOuts();
}

/** The token goes last: if the process dies before that, the next request leads here again. */
async function deleteLocalData({ runActions, session }: Services, userId: string): Promise<void> {
  await runActions.deleteUserRuns(userId);
  await deletePendingWithdrawal(userId);
  await session.endSession();
}

export async function deleteUserAccount(services: Services, userId: string): Promise<void> {
  await deleteAccount();
  await deleteLocalData(services, userId);
}

export async function handleRejectedToken(services: Services, token: string, errorCode: string): Promise<void> {
  const credentials = await services.session.getCredentials();
  // A response to an earlier session must not end the current one.
  if (token !== credentials?.token) return;
  if (errorCode === 'account_deleted') await deleteLocalData(services, credentials.userId);
  else await services.session.endSession();
}
