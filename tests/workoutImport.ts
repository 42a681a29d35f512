import { addProgressRoutes } from '../dev/inMemoryApi/activityRoutes';
import { ApiRefusal } from '../dev/inMemoryApi/inMemoryApi';
import {
  getRun,
  type ImportWorkoutData,
  type RaceDetail,
  type RunDetail,
  type RunListItem,
} from '../src/api/generated';
import { zRunPause, zRunPoint } from '../src/api/generated/zod.gen';
import type { Workout, WorkoutPoint } from '../src/domain/workout';
import { buildProfile, locateOnCourse } from './builders';
import { buildRegisteredRace, buildRunRace, createRunEnvironment } from './runScreens';

export const WORKOUT_START_MS = Date.parse('2026-10-09T07:00:00Z');

/** Returns the Unix time `offsetS` after the start of buildWorkout. */
export function getWorkoutTimeMs(offsetS: number) {
  return WORKOUT_START_MS + offsetS * 1000;
}

/** Returns a point every 5 s from `startS` to `endS`, at 4 m/s. */
export function buildWorkoutPoints(startS: number, endS: number): WorkoutPoint[] {
  return Array.from({ length: (endS - startS) / 5 + 1 }, (_, index) => {
    const offsetS = startS + index * 5;
    return { ...locateOnCourse(offsetS * 4), timestampMs: getWorkoutTimeMs(offsetS), accuracyM: 5 };
  });
}

/** An outdoor run of 2.4 km in 10:00. */
export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    id: 'workout-1',
    activity: 'outdoorRun',
    startedAtMs: WORKOUT_START_MS,
    endedAtMs: getWorkoutTimeMs(600),
    utcOffsetMinutes: null,
    reportedDistanceM: null,
    pauses: [],
    points: buildWorkoutPoints(0, 600),
    ...overrides,
  };
}

export function buildWorkoutPause(startS: number, endS: number) {
  return { startMs: getWorkoutTimeMs(startS), endMs: getWorkoutTimeMs(endS) };
}

/** A registered virtual 10K whose window opened at midnight three days before the test time. */
export function buildVirtualRace(overrides: Partial<RaceDetail> = {}) {
  return buildRegisteredRace({
    name: 'Anywhere 10K',
    mode: 'virtual',
    courseDistanceM: 10_000,
    windowStart: '2026-10-07T00:00:00Z',
    windowEnd: '2026-10-13T23:59:00Z',
    ...overrides,
  });
}

/** Builds an environment that accepts imports. `uploads` collects their bodies. */
export async function createImportEnvironment({
  races = [buildVirtualRace()],
  runs = [] as RunListItem[],
  profile = buildProfile(),
} = {}) {
  const { server, ...environment } = await createRunEnvironment({ races, profile });
  const uploads: ImportWorkoutData['body'][] = [];
  server.raceDetail = buildRunRace({ name: 'Anywhere 10K' });
  addProgressRoutes(environment.api, [], runs);

  environment.api.addRoute<ImportWorkoutData, RunDetail>('POST', '/runs/import', async ({ body, token }) => {
    zRunPoint.array().parse(body.points);
    zRunPause.array().parse(body.pauseIntervals);
    const raceTimeS = races.find(({ id }) => id === body.raceId)?.registration?.raceTimeS;
    if (raceTimeS && !body.replaceFinish) throw new ApiRefusal(422, 'finish_exists', { raceTimeS, newRaceTimeS: 3279 });

    uploads.push(body);
    server.runs.push({ ...body, id: body.workoutId, token, kind: body.raceId ? 'race' : 'free', state: 'submitted' });
    return (await getRun({ path: { run_id: body.workoutId } })).data;
  });
  return { ...environment, uploads };
}
