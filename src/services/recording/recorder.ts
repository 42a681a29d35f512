import { randomUUID } from 'expo-crypto';

import type { Adapters } from '../../adapters/adapters';
import type { Profile } from '../../api/generated';
import type { Fix } from '../../domain/fix';
import type { RunTarget } from '../../domain/runTarget';
import { calculateElapsedMs } from '../../domain/runTimeline';
import { createTaskQueue, logFailure } from './asyncTasks';
import type { GpsAcquisition } from './gpsAcquisition';
import { buildLocalRun, buildRunRecord, getTimeline, isActiveRun, type LocalRun } from './localRun';
import type { RunFeedback } from './runFeedback';
import type { RunNotifier } from './runNotifier';
import type { RunRepository } from './runRepository';
import {
  applyFinish,
  applyFixes,
  applyPause,
  applyResume,
  finishAtLastPoint,
  hasReachedRecordingLimit,
} from './runTransitions';
import { expireTrackIfDue } from './trackExpiry';
import type { Uploader } from './uploader';

// Recording needs no timer. This one keeps the notification, uploads and the GPS warning going while no fix arrives.
const IDLE_TIMEOUT_MS = 5000;

export interface Recorder {
  /**
   * Ends GPS acquisition and starts recording. It does nothing when the user already has a run in progress.
   * Rejects without consent, and when location updates cannot start.
   */
  startRun(profile: Profile, target: RunTarget): Promise<void>;
  pauseRun(): Promise<void>;
  resumeRun(): Promise<void>;
  /** Stops location and the notification, and keeps the run for upload. Resolves to its id, or null without a run. */
  finishRun(): Promise<string | null>;
  /** Makes location updates, the notification and uploads agree with storage. `userId` is the signed-in account. */
  restoreRecording(userId: string | null): Promise<void>;
}

interface RecorderDependencies {
  adapters: Pick<Adapters, 'clock' | 'location'>;
  repository: RunRepository;
  uploader: Uploader;
  gpsAcquisition: GpsAcquisition;
  feedback: RunFeedback;
  notifier: RunNotifier;
}

export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { adapters, repository, uploader, gpsAcquisition, feedback, notifier } = dependencies;
  const { clock, location } = adapters;
  // Location callbacks overlap with each other and with taps.
  const enqueueTask = createTaskQueue();
  // Batches wait here while storage cannot be read.
  const pendingBatches: { fixes: Fix[]; deviceTimeMs: number }[] = [];
  let cancelIdleTimeout: (() => void) | undefined;
  let hasRequestedPermission = false;

  function enqueueAfterLoad<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueueTask(() => repository.loadRuns().then(task));
  }

  /** Saves, then updates everything that follows the active run. It never waits for the network. */
  async function commitChanges({ isUploadUrgent }: { isUploadUrgent: boolean }): Promise<void> {
    await repository.saveChanges();
    cancelIdleTimeout?.();
    const run = repository.getActiveRun();
    if (run) {
      cancelIdleTimeout = clock.scheduleCallback(() => void handleFixes([]), IDLE_TIMEOUT_MS);
      notifier.updateNotification(run);
      if (isUploadUrgent) uploader.markUploadDue(run);
    } else {
      await logFailure('stopUpdates', location.stopUpdates());
      notifier.dismissNotification();
    }
    void uploader.uploadPending();
  }

  async function recordPendingBatches(): Promise<void> {
    let isAtCheckpoint = false;
    for (const { fixes, deviceTimeMs } of pendingBatches.splice(0)) {
      const run = repository.getActiveRun();
      if (!run) break;
      if (hasReachedRecordingLimit(run, deviceTimeMs)) {
        finishAtLastPoint(run);
        break;
      }
      const previousState = run.track.state;
      if (applyFixes(run, fixes, deviceTimeMs)) isAtCheckpoint = true;
      feedback.announceSplit(run, previousState, deviceTimeMs);
      feedback.announceGpsLoss(run, deviceTimeMs);
    }
    await commitChanges({ isUploadUrgent: isAtCheckpoint });
  }

  function handleFixes(fixes: Fix[]): Promise<void> {
    pendingBatches.push({ fixes, deviceTimeMs: clock.getTimeMs() });
    return logFailure('recordPendingBatches', enqueueAfterLoad(recordPendingBatches));
  }

  /** Applies `transition` at the time of the call, however long the queue takes. Resolves to the run's id. */
  function changeActiveRun(transition: (run: LocalRun, timeMs: number) => void): Promise<string | null> {
    const deviceTimeMs = clock.getTimeMs();
    return enqueueAfterLoad(async () => {
      const run = repository.getActiveRun();
      if (run) transition(run, calculateElapsedMs(getTimeline(run), deviceTimeMs));
      await commitChanges({ isUploadUrgent: true });
      return run?.id ?? null;
    });
  }

  async function startRun(profile: Profile, target: RunTarget): Promise<void> {
    if (profile.consentAt === null) throw new Error('startRun requires consent, but profile.consentAt is null');
    const record = buildRunRecord(clock.getTimeMs(), gpsAcquisition.getClockOffsetMs(), profile.units);
    await enqueueAfterLoad(async () => {
      finishAbandonedRuns(profile.id);
      if (repository.getActiveRun()) return;
      await location.startUpdates();
      repository.addRun(buildLocalRun({ id: randomUUID(), userId: profile.id, target, record, points: [] }));
      await commitChanges({ isUploadUrgent: true });
    });
    gpsAcquisition.stopAcquisition();
  }

  /** Ends a run that timed out, that a later run follows, or whose owner was replaced by another account. */
  function finishAbandonedRuns(userId: string | null): void {
    const latestRun = repository.getActiveRun();
    for (const run of repository.getRuns().filter(isActiveRun)) {
      const isOtherAccount = userId !== null && run.userId !== userId;
      if (run !== latestRun || isOtherAccount || hasReachedRecordingLimit(run, clock.getTimeMs()))
        finishAtLastPoint(run);
    }
  }

  /** A registration that Android restored in the background has no foreground service until it is renewed. */
  async function renewUpdates(): Promise<void> {
    if (repository.getActiveRun() && location.isInForeground()) await location.startUpdates();
  }

  async function renewUpdatesWithPermission(): Promise<void> {
    try {
      await enqueueTask(renewUpdates);
    } catch (error) {
      // A one-time permission ends with the process. One request only: each dialog causes another return to the foreground.
      if (hasRequestedPermission || !location.isInForeground()) throw error;
      hasRequestedPermission = true;
      // Outside the queue, because fixes must be stored while the dialog is unanswered.
      await location.requestForegroundPermission();
      await enqueueTask(renewUpdates);
    }
  }

  async function restoreRecording(userId: string | null): Promise<void> {
    await enqueueAfterLoad(async () => {
      finishAbandonedRuns(userId);
      repository.getRuns().forEach((run) => expireTrackIfDue(run, clock.getTimeMs()));
      await commitChanges({ isUploadUrgent: location.isInForeground() });
    });
    await logFailure('renewUpdates', renewUpdatesWithPermission());
  }

  async function finishRun(): Promise<string | null> {
    const runId = await changeActiveRun(applyFinish);
    // With location stopped, a locked phone runs no retry timer, so this can be the last attempt for hours.
    void uploader.uploadNow();
    return runId;
  }

  location.setFixHandler(handleFixes);

  return {
    startRun,
    finishRun,
    restoreRecording,
    async pauseRun() {
      await changeActiveRun(applyPause);
    },
    async resumeRun() {
      await changeActiveRun(applyResume);
    },
  };
}
