import type { ApiFailure } from '../../api/apiFailure';
import type { Units } from '../../api/generated';
import type { RaceStanding } from '../../domain/checkpointEstimate';
import type { ClockSample } from '../../domain/clockOffset';
import type { AccurateFix, RecordedPoint } from '../../domain/fix';
import { type LiveTrack, replayLiveTrack } from '../../domain/liveTrack';
import type { RunTarget } from '../../domain/runTarget';
import type { RunTimeline } from '../../domain/runTimeline';
import type { TrackSummary } from '../../domain/trackSummary';

export interface RunKey {
  userId: string;
  id: string;
}

/** The small, changing part of a stored run. It is replaced on each change, never modified. */
export interface RunRecord extends Omit<RunTimeline, 'lastPointTimeMs'> {
  utcOffsetMinutes: number;
  /** For speech and the notification, which run without a loaded profile. */
  units: Units;
  /** Offset from the start. Null while the run is recording or paused. */
  endMs: number | null;
  /** Added to the timestamp of each fix, after the clock that stamps them was set back. */
  fixShiftMs: number;
  /** The server's upload cursor. Null until the server has answered a request to create the run. */
  nextPointIndex: number | null;
  /** The count of stored points at a restart in mid-run. Null once it has been compared with the server's cursor. */
  restoredPointCount: number | null;
  /** Points that only the server has, because the process died before it could store them. */
  serverOnlyPointCount: number;
  /** Device time. Null makes the next upload due at once. */
  lastUploadAtMs: number | null;
  standing: RaceStanding | null;
  isRemovedFromRace: boolean;
  refusal: ApiFailure | null;
  /** Replaces the points of a run that is still unsent when its track expires. */
  expiredSummary: TrackSummary | null;
}

export interface StoredRun extends RunKey {
  target: RunTarget;
  record: RunRecord;
  /** Append-only, in time order. */
  points: RecordedPoint[];
}

/** A stored run with its state in memory. */
export interface LocalRun extends StoredRun {
  /** What storage is known to hold. */
  saved: { target: RunTarget | null; record: RunRecord | null; pointCount: number };
  track: LiveTrack;
  latestAccuracyM: number | null;
  clockSamples: ClockSample[];
  /** Held until the clock offset is known. */
  pendingFixes: AccurateFix[];
}

export function buildRunRecord(deviceTimeMs: number, clockOffsetMs: number | null, units: Units): RunRecord {
  return {
    startedAtMs: deviceTimeMs + (clockOffsetMs ?? 0),
    clockOffsetMs,
    pauses: [],
    utcOffsetMinutes: -new Date(deviceTimeMs).getTimezoneOffset(),
    units,
    endMs: null,
    fixShiftMs: 0,
    nextPointIndex: null,
    restoredPointCount: null,
    serverOnlyPointCount: 0,
    lastUploadAtMs: null,
    standing: null,
    isRemovedFromRace: false,
    refusal: null,
    expiredSummary: null,
  };
}

export function buildLocalRun({ id, userId, target, record, points }: StoredRun): LocalRun {
  return {
    id,
    userId,
    target,
    record,
    points,
    saved: { target: null, record: null, pointCount: 0 },
    track: replayLiveTrack(points, record.pauses),
    latestAccuracyM: points.at(-1)?.accuracyM ?? null,
    clockSamples: [],
    pendingFixes: [],
  };
}

/** The server can have more points of a run in progress than storage does, so its cursor is requested again. */
export function restoreLocalRun(storedRun: StoredRun): LocalRun {
  const { target, record, points } = storedRun;
  const run = { ...buildLocalRun(storedRun), saved: { target, record, pointCount: points.length } };
  if (isActiveRun(run)) {
    updateRecord(run, { nextPointIndex: null, restoredPointCount: record.restoredPointCount ?? points.length });
  }
  return run;
}

export function updateRecord(run: LocalRun, changes: Partial<RunRecord>): void {
  run.record = { ...run.record, ...changes };
}

export function isActiveRun(run: LocalRun): boolean {
  return run.record.endMs === null;
}

export function getTimeline({ record, points }: LocalRun): RunTimeline {
  const { startedAtMs, clockOffsetMs, pauses } = record;
  return { startedAtMs, clockOffsetMs, pauses, lastPointTimeMs: points.at(-1)?.timeMs ?? 0 };
}

/** Formats an offset from the run's start as an ISO timestamp. */
export function formatRunInstant({ record }: LocalRun, offsetMs: number): string {
  return new Date(record.startedAtMs + offsetMs).toISOString();
}
