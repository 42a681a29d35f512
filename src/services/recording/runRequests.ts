/** The upload protocol of one run: create it, send its points in order, finish it. */

import { createRun, finishRun, type RunPause, type UploadStatus, uploadPoints } from '../../api/generated';
import { hasOpenPause } from '../../domain/runTimeline';
import { formatRunInstant, isActiveRun, type LocalRun, updateRecord } from './localRun';

const MAX_BATCH_POINT_COUNT = 1000;
const RACE_UPLOAD_INTERVAL_MS = 10_000;
const DEFAULT_UPLOAD_INTERVAL_MS = 60_000;

/** After a kill the phone would never close such a pause, and the server would time none of the later points. */
function hasUnsavedOpenPause({ record, saved }: LocalRun): boolean {
  return hasOpenPause(record.pauses) && record.pauses !== saved.record?.pauses;
}

export function isUploadDue(run: LocalRun, deviceTimeMs: number): boolean {
  const { clockOffsetMs, refusal, lastUploadAtMs } = run.record;
  if (!isActiveRun(run)) return refusal === null;
  // The start time is final only once the clock offset is known.
  if (clockOffsetMs === null || hasUnsavedOpenPause(run)) return false;
  // A runner cannot tap Retry in mid-run, so a refused run is retried too, at the longer interval.
  const intervalMs = run.target.kind === 'race' && !refusal ? RACE_UPLOAD_INTERVAL_MS : DEFAULT_UPLOAD_INTERVAL_MS;
  return lastUploadAtMs === null || Math.abs(deviceTimeMs - lastUploadAtMs) >= intervalMs;
}

/** Returns the count of points that the server holds once it has received all of the phone's. */
function calculateTotalPointCount({ record, points }: LocalRun): number {
  return points.length + record.serverOnlyPointCount;
}

/** Tells whether points will remain unsent after the next request. */
export function hasUploadBacklog(run: LocalRun): boolean {
  const { nextPointIndex } = run.record;
  const endPointIndex = nextPointIndex === null ? 0 : nextPointIndex + MAX_BATCH_POINT_COUNT;
  return endPointIndex < calculateTotalPointCount(run);
}

export function hasUnsentPoints(run: LocalRun): boolean {
  return (run.record.nextPointIndex ?? 0) < calculateTotalPointCount(run);
}

/** Stores the server's cursor. Its excess over the restored points is what a kill removed from the phone. */
export function applyUploadCursor(run: LocalRun, nextPointIndex: number): void {
  const { restoredPointCount, serverOnlyPointCount } = run.record;
  const excessCount = restoredPointCount === null ? 0 : nextPointIndex - restoredPointCount;
  updateRecord(run, {
    nextPointIndex,
    restoredPointCount: null,
    // A run that is created again, such as a copy under a new id, has no points on the server.
    serverOnlyPointCount: nextPointIndex === 0 ? 0 : Math.max(serverOnlyPointCount, excessCount),
  });
}

function buildPauseIntervals({ record: { startedAtMs, pauses } }: LocalRun): RunPause[] {
  return pauses.map(({ startMs, endMs }) => ({
    startMs: startedAtMs + startMs,
    endMs: endMs === null ? null : startedAtMs + endMs,
  }));
}

export function sendNextRequest(run: LocalRun, token: string): Promise<{ data: UploadStatus }> {
  const { id, target } = run;
  const { startedAtMs, endMs, nextPointIndex, serverOnlyPointCount, utcOffsetMinutes } = run.record;
  if (nextPointIndex === null) {
    const raceId = target.kind === 'race' ? target.race.id : null;
    const challengeId = target.kind === 'challenge' ? target.challenge.id : null;
    const startedAt = formatRunInstant(run, 0);
    return createRun({
      auth: token,
      body: { id, kind: target.kind, raceId, challengeId, startedAt, utcOffsetMinutes },
    });
  }

  const options = { auth: token, path: { run_id: id } };
  const pauseIntervals = buildPauseIntervals(run);
  if (endMs !== null && !hasUnsentPoints(run)) {
    const pointCount = calculateTotalPointCount(run);
    return finishRun({ ...options, body: { endedAt: formatRunInstant(run, endMs), pointCount, pauseIntervals } });
  }

  const localIndex = nextPointIndex - serverOnlyPointCount;
  const points = run.points
    .slice(localIndex, localIndex + MAX_BATCH_POINT_COUNT)
    .map(({ timeMs, isMocked, ...position }) => ({ ...position, t: startedAtMs + timeMs, mocked: isMocked }));
  return uploadPoints({ ...options, body: { firstPointIndex: nextPointIndex, points, pauseIntervals } });
}
