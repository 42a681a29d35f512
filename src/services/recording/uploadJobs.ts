/** Lists the requests that are due for an account, and applies their responses. */

import type { QueryClient } from '@tanstack/react-query';

import type { ClockAdapter } from '../../adapters/clock/types';
import type { ApiFailure } from '../../api/apiFailure';
import { discardRun, type RaceProgress, submitRun } from '../../api/generated';
import { getRunOptions } from '../../api/generated/@tanstack/react-query.gen';
import { zUploadStatus } from '../../api/generated/zod.gen';
import type { RaceStanding } from '../../domain/checkpointEstimate';
import type { QueuedAction } from '../../stores/runStore';
import { isActiveRun, type LocalRun, updateRecord } from './localRun';
import type { RunFeedback } from './runFeedback';
import type { RunRepository } from './runRepository';
import { applyUploadCursor, hasUnsentPoints, hasUploadBacklog, isUploadDue, sendNextRequest } from './runRequests';

const zUploadCursor = zUploadStatus.pick({ nextPointIndex: true, isComplete: true });

export interface UploadJob {
  runId: string;
  sendRequest(token: string): Promise<void>;
  recordRefusal(refusal: ApiFailure): void;
}

export interface UploadContext {
  clock: ClockAdapter;
  repository: RunRepository;
  queryClient: QueryClient;
  feedback: RunFeedback;
}

function buildStanding(progress: RaceProgress, previous: RaceStanding | null, runDistanceM: number): RaceStanding {
  if (progress.position === null || previous?.position == null) return { ...progress, runDistanceM, positionGain: 0 };
  const positionGain =
    progress.position === previous.position ? previous.positionGain : previous.position - progress.position;
  return { ...progress, runDistanceM, positionGain };
}

/** Caches the server's copy first, so that an open summary switches to it without a loading state. */
async function removeUploadedRun(
  { repository, queryClient }: UploadContext,
  run: LocalRun,
  token: string,
): Promise<void> {
  await queryClient.prefetchQuery({ ...getRunOptions({ auth: token, path: { run_id: run.id } }), retry: false });
  repository.removeRun(run);
  void queryClient.invalidateQueries();
}

async function uploadRun(context: UploadContext, run: LocalRun, token: string): Promise<void> {
  const { clock, feedback } = context;
  const hasBacklog = hasUploadBacklog(run);
  const isProgressExpected = hasBacklog || !isActiveRun(run);
  const { nextPointIndex: previousPointIndex, restoredPointCount } = run.record;
  const { distanceM } = run.track.state;
  // Set before the request, so that a checkpoint that is reached meanwhile makes the next upload due again.
  updateRecord(run, { lastUploadAtMs: hasBacklog ? null : clock.getTimeMs() });

  const { data } = await sendNextRequest(run, token);
  // A captive portal can answer 200 with any body.
  const { nextPointIndex, isComplete } = zUploadCursor.parse(data);
  // A restored run that is already complete was finished and uploaded while storage could not be written.
  if (isComplete && restoredPointCount !== null) return removeUploadedRun(context, run, token);

  applyUploadCursor(run, nextPointIndex);
  updateRecord(run, { refusal: null, isRemovedFromRace: run.target.kind === 'race' && data.race === null });
  if (!hasBacklog) {
    const { standing } = run.record;
    if (data.race && isActiveRun(run)) feedback.announcePassage(data.race, standing);
    updateRecord(run, { standing: data.race && buildStanding(data.race, standing, distanceM) });
  }

  if (isComplete && !isActiveRun(run) && !hasUnsentPoints(run)) return removeUploadedRun(context, run, token);
  // The error makes the uploader back off, where it would otherwise repeat the request in a tight loop.
  if (isProgressExpected && nextPointIndex === previousPointIndex) {
    throw new Error(`The server did not advance nextPointIndex=${nextPointIndex}`);
  }
}

function buildRunJob(context: UploadContext, run: LocalRun): UploadJob {
  return {
    runId: run.id,
    sendRequest: (token) => uploadRun(context, run, token),
    recordRefusal: (refusal) => updateRecord(run, { refusal, lastUploadAtMs: context.clock.getTimeMs() }),
  };
}

function buildActionJob({ repository, queryClient }: UploadContext, action: QueuedAction): UploadJob {
  function replaceAction(replacement: QueuedAction | null): void {
    // The runner can queue another action for the run while this one is in flight.
    if (repository.getActions().includes(action)) repository.setAction(action.runId, replacement);
  }

  return {
    runId: action.runId,
    async sendRequest(token) {
      const options = { auth: token, path: { run_id: action.runId } };
      await (action.type === 'discard' ? discardRun(options) : submitRun({ ...options, body: action.submission }));
      replaceAction(null);
      void queryClient.invalidateQueries();
    },
    // A refused discard is dropped, which shows the run in history again.
    recordRefusal: (refusal) => replaceAction(action.type === 'submit' ? { ...action, refusal } : null),
  };
}

/** Discards go first, because one can free the registration for a later run. A submit waits for its run's upload. */
export function listUploadJobs(context: UploadContext, userId: string): UploadJob[] {
  const { clock, repository } = context;
  const runs = repository.getRuns().filter((run) => run.userId === userId && isUploadDue(run, clock.getTimeMs()));
  const actions = repository.getActions().filter((action) => action.userId === userId && !action.refusal);
  const discards = actions.filter((action) => action.type === 'discard');
  const submits = actions.filter((action) => action.type === 'submit' && !repository.findRun(action.runId));
  return [
    ...discards.map((action) => buildActionJob(context, action)),
    ...runs.map((run) => buildRunJob(context, run)),
    ...submits.map((action) => buildActionJob(context, action)),
  ];
}
