// Mirrors backend/app/timing/track_filter.py. tests/fixtures/trackCases.json pins both.
import { calculateDistanceM, type Coordinate } from './geo';
import { calculateMovingTimeMs, hasPauseBetween, isPausedAt, type Pause } from './movingTime';
import { METERS_PER_UNIT } from './units';

export const MAX_ACCURACY_M = 30;
export const MAX_GAP_MS = 30_000;
const MAX_SPEED_MPS = 12;
const CONFIRMED_SEGMENT_DISTANCE_M = 50;
const MAX_CANDIDATE_COUNT = 10;

export interface TrackPoint extends Coordinate {
  /** Integer offset from the run's start. */
  timeMs: number;
  /** Null when the source reports no accuracy. */
  accuracyM: number | null;
}

export interface TrackState {
  distanceM: number;
  /** Moving time at each whole kilometer. */
  kmTimesMs: number[];
  /** Moving time at each whole mile. */
  mileTimesMs: number[];
  lastPoint: TrackPoint | null;
  segmentDistanceM: number;
  segmentPointCount: number;
  /** Consecutive points that are reachable from each other but not from `lastPoint`. */
  candidates: TrackPoint[];
}

export interface TrackStep {
  state: TrackState;
  /** `replaces_segment` retracts the current segment as a false anchor and starts a new one. */
  outcome: 'rejected' | 'continues_segment' | 'starts_segment' | 'replaces_segment';
  /** Ends with the given point, after any earlier candidates that it confirms. Empty when rejected. */
  acceptedPoints: TrackPoint[];
}

export const INITIAL_TRACK_STATE: TrackState = {
  distanceM: 0,
  kmTimesMs: [],
  mileTimesMs: [],
  lastPoint: null,
  segmentDistanceM: 0,
  segmentPointCount: 0,
  candidates: [],
};

/** Decides whether `point` counts, and returns the next state. `state` is not modified. */
export function advanceTrack(state: TrackState, point: TrackPoint, pauses: readonly Pause[]): TrackStep {
  const { lastPoint } = state;
  if (!isUsable(state, point, pauses)) {
    return rejectPoint(state);
  }
  if (lastPoint && !isReachable(lastPoint, point)) {
    return addCandidate(state, lastPoint, point, pauses);
  }
  if (lastPoint && isContinuous(lastPoint, point, pauses)) {
    return { state: extendSegment(state, point, pauses), outcome: 'continues_segment', acceptedPoints: [point] };
  }
  return startSegment(state, [point], pauses);
}

function isUsable(state: TrackState, point: TrackPoint, pauses: readonly Pause[]): boolean {
  const latestPoint = state.candidates.at(-1) ?? state.lastPoint;
  const isInOrder = latestPoint ? point.timeMs > latestPoint.timeMs : point.timeMs >= 0;
  const isAccurate = point.accuracyM === null || (point.accuracyM >= 0 && point.accuracyM <= MAX_ACCURACY_M);
  return isInOrder && isAccurate && !isPausedAt(pauses, point.timeMs);
}

function isReachable(start: TrackPoint, end: TrackPoint): boolean {
  return calculateDistanceM(start, end) <= (MAX_SPEED_MPS * (end.timeMs - start.timeMs)) / 1000;
}

function isContinuous(start: TrackPoint, end: TrackPoint, pauses: readonly Pause[]): boolean {
  return end.timeMs - start.timeMs <= MAX_GAP_MS && !hasPauseBetween(pauses, start.timeMs, end.timeMs);
}

function rejectPoint(state: TrackState): TrackStep {
  return { state, outcome: 'rejected', acceptedPoints: [] };
}

/** Holds an unreachable point, and moves the track to the candidates once they outnumber the segment's points. */
function addCandidate(
  state: TrackState,
  lastPoint: TrackPoint,
  point: TrackPoint,
  pauses: readonly Pause[],
): TrackStep {
  const previous = state.candidates.at(-1);
  const isConsistent = previous && isReachable(previous, point) && isContinuous(previous, point, pauses);
  const candidates = isConsistent ? [...state.candidates, point].slice(-MAX_CANDIDATE_COUNT) : [point];
  if (candidates.length < Math.min(state.segmentPointCount + 1, MAX_CANDIDATE_COUNT)) {
    return rejectPoint({ ...state, candidates });
  }
  if (state.segmentDistanceM < CONFIRMED_SEGMENT_DISTANCE_M) {
    return { ...startSegment(retractSegment(state), candidates, pauses), outcome: 'replaces_segment' };
  }
  if (point.timeMs - lastPoint.timeMs <= MAX_GAP_MS) {
    return rejectPoint({ ...state, candidates });
  }
  return startSegment(state, candidates, pauses);
}

function retractSegment(state: TrackState): TrackState {
  const distanceM = Math.max(0, state.distanceM - state.segmentDistanceM);
  return {
    ...state,
    distanceM,
    kmTimesMs: state.kmTimesMs.slice(0, Math.floor(distanceM / METERS_PER_UNIT.km)),
    mileTimesMs: state.mileTimesMs.slice(0, Math.floor(distanceM / METERS_PER_UNIT.mi)),
  };
}

function startSegment(previousState: TrackState, points: TrackPoint[], pauses: readonly Pause[]): TrackStep {
  let state: TrackState = { ...previousState, lastPoint: null, segmentDistanceM: 0, segmentPointCount: 0 };
  for (const point of points) {
    state = extendSegment(state, point, pauses);
  }
  return { state, outcome: 'starts_segment', acceptedPoints: points };
}

function extendSegment(state: TrackState, point: TrackPoint, pauses: readonly Pause[]): TrackState {
  const start = state.lastPoint ?? point;
  const stepM = calculateDistanceM(start, point);
  const distanceM = state.distanceM + stepM;

  function appendSplit(timesMs: number[], unitM: number): number[] {
    const excessM = distanceM - (timesMs.length + 1) * unitM;
    if (excessM < 0) {
      return timesMs;
    }
    const excessMs = stepM > 0 ? ((point.timeMs - start.timeMs) * excessM) / stepM : 0;
    return [...timesMs, Math.round(calculateMovingTimeMs(pauses, point.timeMs) - excessMs)];
  }

  return {
    distanceM,
    kmTimesMs: appendSplit(state.kmTimesMs, METERS_PER_UNIT.km),
    mileTimesMs: appendSplit(state.mileTimesMs, METERS_PER_UNIT.mi),
    lastPoint: point,
    segmentDistanceM: state.segmentDistanceM + stepM,
    segmentPointCount: state.segmentPointCount + 1,
    candidates: [],
  };
}
