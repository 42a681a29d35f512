/** Converts a workout of the health store to an upload that the server accepts, and measures it as the server will. */

import type { ImportWorkoutData } from '../api/generated';
import { isValidCoordinate, roundAccuracyM, roundCoordinate } from './fix';
import type { Coordinate } from './geo';
import { replayLiveTrack } from './liveTrack';
import type { Pause } from './movingTime';
import { MAX_ACCURACY_M } from './trackFilter';
import { summarizeTrack } from './trackSummary';

// The limits of the server's import route.
const MAX_POINT_COUNT = 200_000;
const MAX_PAUSE_COUNT = 1000;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export type WorkoutActivity = 'outdoorRun' | 'indoorRun' | 'walk' | 'hike' | 'wheelchair';

export interface WorkoutPoint extends Coordinate {
  /** Integer Unix time. */
  timestampMs: number;
  /** Null when the watch reported none. */
  accuracyM: number | null;
}

/** Both ends are integer Unix times. */
export interface WorkoutPause {
  startMs: number;
  endMs: number;
}

export interface Workout {
  id: string;
  activity: WorkoutActivity;
  startedAtMs: number;
  endedAtMs: number;
  /** Null when the health store has none. */
  utcOffsetMinutes: number | null;
  /** The watch's own total, which can come from steps. Null when the health store has none. */
  reportedDistanceM: number | null;
  /** In any order, and possibly overlapping. */
  pauses: WorkoutPause[];
  /** In any order. Null while the health store withholds the route until the user consents. */
  points: WorkoutPoint[] | null;
}

type WorkoutUpload = Omit<ImportWorkoutData['body'], 'raceId' | 'replaceFinish'>;

export interface MeasuredWorkout extends Pick<Workout, 'id' | 'activity' | 'startedAtMs'> {
  routeStatus: 'available' | 'missing' | 'consentRequired';
  /** What the server counts for an available route, and otherwise the watch's own total. */
  distanceM: number | null;
  movingTimeS: number;
  segments: Coordinate[][];
  upload: WorkoutUpload;
}

export function convertToRelativePauses(pauses: WorkoutPause[], startedAtMs: number): Pause[] {
  return pauses.map(({ startMs, endMs }) => ({ startMs: startMs - startedAtMs, endMs: endMs - startedAtMs }));
}

/** Returns the pauses clipped to the workout and in order, with overlapping ones merged. */
function mergePauses({ pauses, startedAtMs, endedAtMs }: Workout): WorkoutPause[] {
  const clippedPauses = pauses
    .map(({ startMs, endMs }) => ({ startMs: Math.max(startMs, startedAtMs), endMs: Math.min(endMs, endedAtMs) }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);

  const mergedPauses: WorkoutPause[] = [];
  for (const pause of clippedPauses) {
    const previous = mergedPauses.at(-1);
    if (previous && pause.startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, pause.endMs);
    else mergedPauses.push(pause);
  }
  return mergedPauses;
}

/** Drops the shortest pauses beyond MAX_PAUSE_COUNT, which then count as moving time. */
function limitPauses(pauses: WorkoutPause[]): WorkoutPause[] {
  return [...pauses]
    .sort((first, second) => second.endMs - second.startMs - (first.endMs - first.startMs))
    .slice(0, MAX_PAUSE_COUNT)
    .sort((first, second) => first.startMs - second.startMs);
}

function isUsablePoint({ timestampMs, lat, lon, accuracyM }: WorkoutPoint, workout: Workout): boolean {
  const isDuringWorkout = timestampMs >= workout.startedAtMs && timestampMs <= workout.endedAtMs;
  const isAccurate = accuracyM === null || accuracyM <= MAX_ACCURACY_M;
  return isDuringWorkout && isAccurate && isValidCoordinate({ lat, lon });
}

function roundPoint({ timestampMs, lat, lon, accuracyM }: WorkoutPoint): WorkoutPoint {
  return {
    timestampMs,
    ...roundCoordinate({ lat, lon }),
    accuracyM: accuracyM === null ? null : roundAccuracyM(accuracyM),
  };
}

/** Returns the usable points in order, sampled evenly when they exceed MAX_POINT_COUNT. */
function normalizePoints(workout: Workout): WorkoutPoint[] {
  const points = (workout.points ?? [])
    .filter((point) => isUsablePoint(point, workout))
    .sort((first, second) => first.timestampMs - second.timestampMs);
  const stride = Math.ceil(points.length / MAX_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0).map(roundPoint);
}

/** Falls back to the offset that the phone's time zone had at the workout's start. */
function getUtcOffsetMinutes({ utcOffsetMinutes, startedAtMs }: Workout): number {
  if (utcOffsetMinutes !== null && Math.abs(utcOffsetMinutes) <= MAX_UTC_OFFSET_MINUTES) return utcOffsetMinutes;
  return -new Date(startedAtMs).getTimezoneOffset();
}

function getRouteStatus(workout: Workout, segments: Coordinate[][]): MeasuredWorkout['routeStatus'] {
  if (workout.points === null) return 'consentRequired';
  return segments.length > 0 ? 'available' : 'missing';
}

export function measureWorkout(workout: Workout): MeasuredWorkout {
  const { id, activity, startedAtMs, endedAtMs } = workout;
  const points = normalizePoints(workout);
  const pauses = limitPauses(mergePauses(workout));

  const relativePoints = points.map((point) => ({ ...point, timeMs: point.timestampMs - startedAtMs }));
  const relativePauses = convertToRelativePauses(pauses, startedAtMs);
  const track = replayLiveTrack(relativePoints, relativePauses);
  const { distanceM, movingTimeS, segments } = summarizeTrack(track, relativePauses, endedAtMs - startedAtMs);
  const routeStatus = getRouteStatus(workout, segments);

  return {
    id,
    activity,
    startedAtMs,
    routeStatus,
    distanceM: routeStatus === 'available' ? distanceM : workout.reportedDistanceM,
    movingTimeS,
    segments,
    upload: {
      workoutId: id,
      startedAt: new Date(startedAtMs).toISOString(),
      endedAt: new Date(endedAtMs).toISOString(),
      utcOffsetMinutes: getUtcOffsetMinutes(workout),
      pauseIntervals: pauses,
      points: points.map(({ timestampMs, lat, lon, accuracyM }) => ({ t: timestampMs, lat, lon, accuracyM })),
    },
  };
}
