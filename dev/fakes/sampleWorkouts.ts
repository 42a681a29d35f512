/** One workout for each case of Import workout, given a virtual 10K whose window opened three days ago. */

import { addHours, startOfDay, subDays } from 'date-fns';

import type { Workout, WorkoutActivity, WorkoutPause, WorkoutPoint } from '../../src/domain/workout';
import { moveCoordinate } from '../simulator/simulatedRoute';

const START_POSITION = { lat: 52.358, lon: 4.868 };
const STEP_COUNT = 600;

interface SampleDefinition {
  activity: WorkoutActivity;
  ageDays: number;
  startHour: number;
  distanceM: number;
  movingTimeS: number;
  /** The duration of a pause at the halfway point. */
  pauseS?: number;
  /** Gives each loop its own shape. A sample without it has no route. */
  curveCount?: number;
  isRouteWithheld?: boolean;
}

export interface SampleWorkout {
  workout: Workout;
  isRouteWithheld: boolean;
}

// prettier-ignore
const DEFINITIONS: SampleDefinition[] = [
  { activity: 'indoorRun', ageDays: 1, startHour: 19, distanceM: 4000, movingTimeS: 1360 },
  { activity: 'outdoorRun', ageDays: 1, startHour: 9, distanceM: 12_104, movingTimeS: 3969, curveCount: 3, pauseS: 120 },
  { activity: 'outdoorRun', ageDays: 2, startHour: 19, distanceM: 9754, movingTimeS: 3219, curveCount: 4 },
  { activity: 'outdoorRun', ageDays: 2, startHour: 9, distanceM: 10_304, movingTimeS: 3090, curveCount: 5, isRouteWithheld: true },
  { activity: 'outdoorRun', ageDays: 6, startHour: 12, distanceM: 5504, movingTimeS: 1815, curveCount: 2 },
  { activity: 'walk', ageDays: 9, startHour: 14, distanceM: 3204, movingTimeS: 2110, curveCount: 3.4 },
];

/** Takes equal steps while the heading makes one full turn, so that the route measures `distanceM`. */
function buildRoute(definition: SampleDefinition, startedAtMs: number): WorkoutPoint[] {
  const { distanceM, movingTimeS, curveCount } = definition;
  if (curveCount === undefined) return [];

  const stepM = distanceM / STEP_COUNT;
  const points: WorkoutPoint[] = [];
  let position = START_POSITION;
  for (let index = 0; index <= STEP_COUNT; index++) {
    const fraction = index / STEP_COUNT;
    points.push({ ...position, timestampMs: startedAtMs + Math.round(fraction * movingTimeS * 1000), accuracyM: 4 });
    const angle = 2 * Math.PI * fraction;
    const heading = angle + 0.9 * Math.sin(curveCount * angle) + 0.45 * Math.sin(2 * angle + curveCount);
    position = moveCoordinate(position, stepM * Math.cos(heading), stepM * Math.sin(heading));
  }
  return points;
}

/** Delays the points from the pause on. The point at its start is repeated at its end, so no distance is lost. */
function insertPause(points: WorkoutPoint[], { startMs, endMs }: WorkoutPause): WorkoutPoint[] {
  const delayedPoints = points
    .filter(({ timestampMs }) => timestampMs >= startMs)
    .map((point) => ({ ...point, timestampMs: point.timestampMs + endMs - startMs }));
  return [...points.filter(({ timestampMs }) => timestampMs <= startMs), ...delayedPoints];
}

function buildWorkout(definition: SampleDefinition, nowMs: number): Workout {
  const { activity, ageDays, startHour, distanceM, movingTimeS, pauseS = 0 } = definition;
  const startedAtMs = addHours(startOfDay(subDays(nowMs, ageDays)), startHour).getTime();
  const halfwayMs = startedAtMs + (movingTimeS * 1000) / 2;
  const pauses = pauseS > 0 ? [{ startMs: halfwayMs, endMs: halfwayMs + pauseS * 1000 }] : [];
  return {
    id: `sample-${distanceM}-${startedAtMs}`,
    activity,
    startedAtMs,
    endedAtMs: startedAtMs + (movingTimeS + pauseS) * 1000,
    utcOffsetMinutes: null,
    reportedDistanceM: definition.isRouteWithheld ? null : distanceM,
    pauses,
    points: pauses.reduce(insertPause, buildRoute(definition, startedAtMs)),
  };
}

/** The samples keep their ids and times for the whole day of `nowMs`. */
export function buildSampleWorkouts(nowMs: number): SampleWorkout[] {
  return DEFINITIONS.map((definition) => ({
    workout: buildWorkout(definition, nowMs),
    isRouteWithheld: definition.isRouteWithheld ?? false,
  }));
}
