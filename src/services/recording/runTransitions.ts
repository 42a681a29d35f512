/** The changes that fixes and the runner's taps make to a run in memory. */

import { hasReachedCheckpoint } from '../../domain/checkpointEstimate';
import { convertToPoint, type Fix, isAccurateFix, type RecordedPoint } from '../../domain/fix';
import { advanceLiveTrack } from '../../domain/liveTrack';
import { calculateElapsedMs, calculateTimeSinceLastPointMs, closePauses, hasOpenPause } from '../../domain/runTimeline';
import { getTimeline, type LocalRun, updateRecord } from './localRun';
import { compensateClockRollback, updateClockOffset } from './runClock';

// The server refuses a run above either count.
const MAX_POINT_COUNT = 200_000;
const MAX_PAUSE_COUNT = 1000;
const INACTIVITY_TIMEOUT_MS = 12 * 3_600_000;
// A point from further in the future would make every correct fix after it look out of order.
const MAX_FIX_LEAD_MS = 30_000;

/** Returns whether the point reaches a checkpoint. */
function appendPoint(run: LocalRun, point: RecordedPoint): boolean {
  const previousState = run.track.state;
  run.points.push(point);
  run.track = advanceLiveTrack(run.track, point, run.record.pauses);
  return run.target.kind === 'race' && hasReachedCheckpoint(run.target.race, previousState, run.track.state);
}

/** Appends the accurate, new fixes of a batch that arrived at `deviceTimeMs`. Returns whether one reaches a checkpoint. */
export function applyFixes(run: LocalRun, batch: Fix[], deviceTimeMs: number): boolean {
  if (batch.length === 0) return false;
  const fixes = [...run.pendingFixes, ...compensateClockRollback(run, batch, deviceTimeMs)];
  fixes.sort((first, second) => first.timestampMs - second.timestampMs);
  const accurateFixes = fixes.filter(isAccurateFix);
  run.latestAccuracyM = fixes.at(-1)?.accuracyM ?? null;

  updateClockOffset(run, accurateFixes, deviceTimeMs);
  if (run.record.clockOffsetMs === null) {
    run.pendingFixes = accurateFixes.slice(-1);
    return false;
  }
  run.pendingFixes = [];

  const maxTimeMs = calculateElapsedMs(getTimeline(run), deviceTimeMs) + MAX_FIX_LEAD_MS;
  let isAtCheckpoint = false;
  for (const fix of accurateFixes) {
    const point = convertToPoint(fix, run.record.startedAtMs);
    const isInOrder = point.timeMs > (run.points.at(-1)?.timeMs ?? -1) && point.timeMs <= maxTimeMs;
    if (isInOrder && run.points.length < MAX_POINT_COUNT && appendPoint(run, point)) isAtCheckpoint = true;
  }
  return isAtCheckpoint;
}

export function applyPause(run: LocalRun, timeMs: number): void {
  const { pauses } = run.record;
  if (hasOpenPause(pauses) || pauses.length === MAX_PAUSE_COUNT) return;
  updateRecord(run, { pauses: [...pauses, { startMs: timeMs, endMs: null }] });
}

export function applyResume(run: LocalRun, timeMs: number): void {
  updateRecord(run, { pauses: closePauses(run.record.pauses, timeMs) });
  // A point at exactly timeMs was inside the open pause, and is outside the closed one.
  const lastPoint = run.points.at(-1);
  if (lastPoint) run.track = advanceLiveTrack(run.track, lastPoint, run.record.pauses);
}

/** Clears a refusal too, so that the finished run gets one more attempt. */
export function applyFinish(run: LocalRun, timeMs: number): void {
  updateRecord(run, { endMs: timeMs, pauses: closePauses(run.record.pauses, timeMs), refusal: null });
}

export function finishAtLastPoint(run: LocalRun): void {
  applyFinish(run, getTimeline(run).lastPointTimeMs);
}

export function hasReachedRecordingLimit(run: LocalRun, deviceTimeMs: number): boolean {
  const isInactive = calculateTimeSinceLastPointMs(getTimeline(run), deviceTimeMs) >= INACTIVITY_TIMEOUT_MS;
  return isInactive || run.points.length >= MAX_POINT_COUNT;
}
