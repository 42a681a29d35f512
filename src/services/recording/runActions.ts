import { randomUUID } from 'expo-crypto';

import type { Credentials } from '../../adapters/tokenStorage/types';
import { isRetryableError } from '../../api/apiFailure';
import { type RunDetail, type RunSubmission, submitRun } from '../../api/generated';
import type { Session } from '../session';
import { buildLocalRun, isActiveRun, type LocalRun, updateRecord } from './localRun';
import type { Recorder } from './recorder';
import type { RunRepository } from './runRepository';
import type { Uploader } from './uploader';

/** What a runner can do with a run, online or not. A finished run is saved and uploaded without any of these. */
export interface RunActions {
  /** Deletes the phone's copy at once and queues the server's. Also takes a run that only the server has. */
  discardRun(runId: string): Promise<void>;
  /** Resolves to the submitted run, or to null when the submission was queued. Rejects when the server refuses it. */
  submitRun(runId: string, submission: RunSubmission): Promise<RunDetail | null>;
  /** Removes the queued submission of a run, with its refusal. */
  cancelSubmission(runId: string): Promise<void>;
  /** Clears the refusal of an unsent run and resolves after a new attempt. */
  retryUpload(runId: string): Promise<void>;
  /** Uploads an unsent run outside its race. Resolves to the run's id, which is new if the server knew the old one. */
  saveAsFreeRun(runId: string): Promise<string>;
  /** Stops recording, and deletes every run and queued action of `userId` from the phone. */
  deleteUserRuns(userId: string): Promise<void>;
}

export function createRunActions(
  repository: RunRepository,
  recorder: Recorder,
  uploader: Uploader,
  session: Session,
): RunActions {
  async function loadCredentials(): Promise<Credentials> {
    await repository.loadRuns();
    const credentials = await session.getCredentials();
    if (!credentials) throw new Error('A run action requires a signed-in user');
    return credentials;
  }

  async function deleteRun(run: LocalRun): Promise<void> {
    if (isActiveRun(run)) await recorder.finishRun();
    repository.removeRun(run);
  }

  async function retryUpload(runId: string): Promise<void> {
    const run = repository.findRun(runId);
    // Creating the run again is harmless, and returns the server's cursor.
    if (run && !run.record.expiredSummary)
      updateRecord(run, { refusal: null, nextPointIndex: null, lastUploadAtMs: null });
    await repository.saveChanges();
    await uploader.uploadNow();
  }

  return {
    retryUpload,
    async discardRun(runId) {
      const { userId } = await loadCredentials();
      const run = repository.findRun(runId);
      if (run?.userId === userId) await deleteRun(run);
      repository.setAction(runId, { type: 'discard', userId, runId, refusal: null });
      await repository.saveChanges();
      void uploader.uploadNow();
    },
    async submitRun(runId, submission) {
      const { userId, token } = await loadCredentials();
      if (repository.findRun(runId)) await uploader.uploadNow();
      let submittedRun: RunDetail | null = null;
      if (!repository.findRun(runId)) {
        try {
          submittedRun = (await submitRun({ auth: token, path: { run_id: runId }, body: submission })).data;
        } catch (error) {
          if (!isRetryableError(error)) throw error;
        }
      }
      repository.setAction(runId, submittedRun ? null : { type: 'submit', userId, runId, submission, refusal: null });
      await repository.saveChanges();
      void uploader.uploadPending();
      return submittedRun;
    },
    cancelSubmission(runId) {
      repository.setAction(runId, null);
      return repository.saveChanges();
    },
    async saveAsFreeRun(runId) {
      let run = repository.findRun(runId);
      if (!run) return runId;
      repository.setAction(runId, null);
      // The server never changes the kind of a run that it has created.
      if (run.record.nextPointIndex !== null) {
        const copy = buildLocalRun({ ...run, id: randomUUID() });
        await repository.replaceRun(run, copy);
        run = copy;
      }
      run.target = { kind: 'free' };
      updateRecord(run, { standing: null });
      await retryUpload(run.id);
      return run.id;
    },
    async deleteUserRuns(userId) {
      await repository.loadRuns();
      for (const run of repository.getRuns()) {
        if (run.userId === userId) await deleteRun(run);
      }
      for (const action of repository.getActions()) {
        if (action.userId === userId) repository.setAction(action.runId, null);
      }
      await repository.saveChanges();
    },
  };
}
