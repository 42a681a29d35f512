/** The upload protocol of one run: create it, send its points in order, finish it. */

import { createRun, finishRun, type RunPause, type UploadStatus, uploadPoints } from '../../api/generated';
import { formatRunInstant, isActiveRun, type LocalRun } from './localRun';

const MAX_BATCH_POINT_COUNT = 1000;
const RACE_UPLOAD_INTERVAL_MS = 10_000;
const DEFAULT_UPLOAD_INTERVAL_MS = 60_000;

/**
 * A run in progress sends only what storage holds: after a restart it would otherwise reuse the indexes of points
 * that the server has. A finished run gains no more points, so it uploads from memory even when storage is full.
 */
function getUploadableData(run: LocalRun): { pointCount: number; pauseIntervals: RunPause[] } {
  const { record, pointCount } = isActiveRun(run) ? run.saved : { record: run.record, pointCount: run.points.length };
  const { startedAtMs } = run.record;
  const pauseIntervals = (record?.pauses ?? []).map(({ startMs, endMs }) => ({
    startMs: startedAtMs + startMs,
    endMs: endMs === null ? null : startedAtMs + endMs,
  }));
  return { pointCount, pauseIntervals };
}

export function isUploadDue(run: LocalRun, deviceTimeMs: number): boolean {
  const { refusal, lastUploadAtMs } = run.record;
  if (refusal) return false;
  if (!isActiveRun(run)) return true;
  // The start time is final only once the clock offset has been stored.
  if (!run.saved.record || run.saved.record.clockOffsetMs === null) return false;
  const intervalMs = run.target.kind === 'race' ? RACE_UPLOAD_INTERVAL_MS : DEFAULT_UPLOAD_INTERVAL_MS;
  return lastUploadAtMs === null || Math.abs(deviceTimeMs - lastUploadAtMs) >= intervalMs;
}

/** Tells whether points will remain unsent after the next request. */
export function hasUploadBacklog(run: LocalRun): boolean {
  const { nextPointIndex } = run.record;
  const endPointIndex = nextPointIndex === null ? 0 : nextPointIndex + MAX_BATCH_POINT_COUNT;
  return endPointIndex < getUploadableData(run).pointCount;
}

export function sendNextRequest(run: LocalRun, token: string): Promise<{ data: UploadStatus }> {
  const { id, target } = run;
  const { startedAtMs, endMs, nextPointIndex, utcOffsetMinutes } = run.record;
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
  const { pointCount, pauseIntervals } = getUploadableData(run);
  if (endMs !== null && nextPointIndex >= pointCount) {
    return finishRun({ ...options, body: { endedAt: formatRunInstant(run, endMs), pointCount, pauseIntervals } });
  }

  const points = run.points
    .slice(nextPointIndex, Math.min(nextPointIndex + MAX_BATCH_POINT_COUNT, pointCount))
    .map(({ timeMs, isMocked, ...position }) => ({ ...position, t: startedAtMs + timeMs, mocked: isMocked }));
  return uploadPoints({ ...options, body: { firstPointIndex: nextPointIndex, points, pauseIntervals } });
}
