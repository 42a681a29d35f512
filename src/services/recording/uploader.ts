import { HttpStatusCode, isAxiosError } from 'axios';

import { isRetryableError, parseApiFailure } from '../../api/apiFailure';
import type { RunStore } from '../../stores/runStore';
import type { Session } from '../session';
import { createTaskQueue, logFailure } from './asyncTasks';
import { type LocalRun, updateRecord } from './localRun';
import { calculateRetryDelayMs } from './retryDelay';
import { listUploadJobs, type UploadContext, type UploadJob } from './uploadJobs';

export interface Uploader {
  /** Sends what is due for the signed-in account, one request at a time. It never rejects. */
  uploadPending(): Promise<void>;
  /** Like uploadPending, without waiting for the retry delays of earlier failures. */
  uploadNow(): Promise<void>;
  /** Makes a run in progress due ahead of its upload interval. */
  markUploadDue(run: LocalRun): void;
}

interface Backoff {
  failureCount: number;
  failedAtMs: number;
  delayMs: number;
  /** Later jobs wait, so that runs arrive in order. The run in progress never waits. */
  isBlockingQueue: boolean;
}

/** Tells whether the failure is likely to be specific to one run: a 500, or an unusable answer. */
function isRunSpecificError(error: unknown): boolean {
  return !isAxiosError(error) || error.response?.status === HttpStatusCode.InternalServerError;
}

function markUploadDue(run: LocalRun): void {
  updateRecord(run, { lastUploadAtMs: null });
}

export function createUploader(context: UploadContext, session: Session, store: RunStore): Uploader {
  const { clock, repository } = context;
  const enqueueTask = createTaskQueue();
  const backoffsByRunId = new Map<string, Backoff>();

  function findNextJob(userId: string): UploadJob | null {
    let isQueueBlocked = false;
    for (const job of listUploadJobs(context, userId)) {
      if (isQueueBlocked && job.runId !== repository.getActiveRun()?.id) continue;
      const backoff = backoffsByRunId.get(job.runId);
      if (!backoff || Math.abs(clock.getTimeMs() - backoff.failedAtMs) >= backoff.delayMs) return job;
      if (backoff.isBlockingQueue) isQueueBlocked = true;
    }
    return null;
  }

  function scheduleRetry(runId: string, error: unknown): void {
    const failedAtMs = clock.getTimeMs();
    const failureCount = (backoffsByRunId.get(runId)?.failureCount ?? 0) + 1;
    const backoff = {
      failureCount,
      failedAtMs,
      delayMs: calculateRetryDelayMs(error, failureCount, failedAtMs),
      isBlockingQueue: !isRunSpecificError(error),
    };
    backoffsByRunId.set(runId, backoff);
    const run = repository.findRun(runId);
    if (run) markUploadDue(run);
    // During a run, each batch of fixes checks the delay. This timer serves the time after Finish.
    clock.scheduleCallback(() => {
      backoff.delayMs = 0;
      void uploadPending();
    }, backoff.delayMs);
  }

  async function runJob(job: UploadJob, token: string): Promise<void> {
    let isUploadFailing = false;
    try {
      await job.sendRequest(token);
      backoffsByRunId.delete(job.runId);
    } catch (error) {
      if (!isAxiosError(error)) console.warn(`The upload of runId=${job.runId} failed: ${String(error)}`);
      const failure = parseApiFailure(error);
      // A 401 ends the session, and the job continues when its account signs in again.
      isUploadFailing = isRetryableError(error) || failure.status === HttpStatusCode.Unauthorized;
      if (isUploadFailing) scheduleRetry(job.runId, error);
      else job.recordRefusal(failure);
    }
    const activeRun = repository.getActiveRun();
    // The failure of an earlier run must not show the rank as offline.
    if (!activeRun || activeRun.id === job.runId) store.setState({ isUploadFailing });
    await repository.saveChanges();
  }

  async function runDueJobs(): Promise<void> {
    while (repository.getRuns().length > 0 || repository.getActions().length > 0) {
      // The job and its token come from one read, so a change of account cannot pair a run with another's token.
      const credentials = await session.getCredentials();
      const job = credentials && findNextJob(credentials.userId);
      if (!job) return;
      await runJob(job, credentials.token);
    }
  }

  function uploadPending(): Promise<void> {
    return logFailure('uploadPending', enqueueTask(runDueJobs));
  }

  function uploadNow(): Promise<void> {
    backoffsByRunId.clear();
    return uploadPending();
  }

  return { uploadPending, uploadNow, markUploadDue };
}
