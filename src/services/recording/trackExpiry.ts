import { milliseconds } from 'date-fns';

import { EMPTY_LIVE_TRACK } from '../../domain/liveTrack';
import { summarizeTrack } from '../../domain/trackSummary';
import { type LocalRun, updateRecord } from './localRun';

export const TRACK_RETENTION_MS = milliseconds({ days: 90 });

/** Drops the points of a run that is still unsent after TRACK_RETENTION_MS, and keeps its figures. */
export function expireTrackIfDue(run: LocalRun, deviceTimeMs: number): void {
  const { startedAtMs, endMs, pauses, expiredSummary } = run.record;
  if (endMs === null || deviceTimeMs < startedAtMs + endMs + TRACK_RETENTION_MS) return;

  if (!expiredSummary) {
    updateRecord(run, {
      expiredSummary: { ...summarizeTrack(run.track, pauses, endMs), segments: [] },
      refusal: { status: null, code: 'track_expired', details: {} },
    });
  }
  run.points = [];
  run.track = EMPTY_LIVE_TRACK;
}
