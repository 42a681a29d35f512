/** A signed-out token stays in the secure store, used for nothing else, until the server has revoked it. */

import type { Credentials, TokenStorageAdapter } from '../adapters/tokenStorage/types';
import { isRetryableError } from '../api/apiFailure';
import { signOut } from '../api/generated';
import { sendPendingWithdrawal } from '../api/pendingWithdrawal';
import { createTaskQueue, logFailure } from './recording/asyncTasks';

export interface SignOutQueue {
  addSignOut(credentials: Credentials): Promise<void>;
  /** Never rejects. A sign-out that does not reach the server stays queued. */
  sendSignOuts(): Promise<void>;
}

async function hasFinalResponse(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    return !isRetryableError(error);
  }
}

/** Resolves to false if the sign-out must be sent again. */
async function sendSignOut({ token, userId }: Credentials): Promise<boolean> {
  // After revocation, only another sign-in on this phone could deliver the withdrawal.
  const isWithdrawalSent = await hasFinalResponse(sendPendingWithdrawal(userId, { auth: token }));
  return isWithdrawalSent && hasFinalResponse(signOut({ auth: token }));
}

export function createSignOutQueue(tokenStorage: TokenStorageAdapter): SignOutQueue {
  const enqueueWrite = createTaskQueue();
  const enqueueSend = createTaskQueue();

  function updateSignOuts(buildSignOuts: (signOuts: Credentials[]) => Credentials[]): Promise<void> {
    return enqueueWrite(async () => tokenStorage.saveSignOuts(buildSignOuts(await tokenStorage.loadSignOuts())));
  }

  async function sendStoredSignOuts(): Promise<void> {
    for (const credentials of await tokenStorage.loadSignOuts()) {
      const isSent = await sendSignOut(credentials);
      if (isSent) await updateSignOuts((signOuts) => signOuts.filter(({ token }) => token !== credentials.token));
    }
  }

  return {
    addSignOut: (credentials) => updateSignOuts((signOuts) => [...signOuts, credentials]),
    sendSignOuts: () => logFailure('sendSignOuts', enqueueSend(sendStoredSignOuts)),
  };
}
