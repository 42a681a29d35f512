import { randomUUID } from 'node:crypto';

import { clamp, subSeconds } from 'date-fns';

import { createRun, finishRun, type RaceDetail, uploadPoints } from '../../src/api/generated';
import type { TestUser } from './fixtures';
import { buildCourseTrack, buildLoopTrack, type TrackSample } from './tracks';

const MAX_BATCH_POINT_COUNT = 1000;
const DEFAULT_PACE_S_PER_KM = 300;

export interface TestRun {
  id: string;
  /** Uploads the points up to `distanceM`. The run stays open. */
  advanceTo(distanceM: number): Promise<void>;
  /** Ends the run at its last uploaded point, which is a dnf before the finish. */
  endRun(): Promise<void>;
  /** Uploads the remaining points and ends the run. */
  completeRun(): Promise<void>;
}

interface RaceRunOptions {
  paceSPerKm?: number;
  /** The exact race time. It overrides `paceSPerKm`. */
  finishTimeS?: number;
  /** Leaves the athlete on the course at this distance. */
  distanceM?: number;
  /** Defaults to the time in the race's window that is nearest to a finish now. */
  startedAt?: Date;
  /** Marks every point as mocked, so that the finish is held for review. */
  isMocked?: boolean;
}

interface FreeRunOptions {
  distanceM?: number;
  paceSPerKm?: number;
  /** Defaults to a run that ends now. */
  startedAt?: Date;
}

interface StartOptions {
  startedAt: Date;
  raceId?: string;
  isMocked?: boolean;
}

/** Runs a registered athlete along the race's course, to the finish unless `distanceM` is given. */
export async function runRace(user: TestUser, race: RaceDetail, options: RaceRunOptions = {}): Promise<TestRun> {
  const finish = race.checkpoints.at(-1);
  if (!finish) throw new Error(`Race id=${race.id} has no checkpoints`);
  const { paceSPerKm = DEFAULT_PACE_S_PER_KM, distanceM, isMocked } = options;
  const finishTimeS = options.finishTimeS ?? Math.round((paceSPerKm * finish.distanceFromStartM) / 1000);
  const window = { start: race.windowStart, end: race.windowEnd };
  const startedAt = options.startedAt ?? clamp(subSeconds(new Date(), finishTimeS), window);
  const track =
    race.mode === 'live' && race.course
      ? buildCourseTrack(race.course, finish.radiusM, finishTimeS)
      : buildVirtualTrack(finish.distanceFromStartM, finishTimeS);

  const run = await startRun(user, track, { startedAt, raceId: race.id, isMocked });
  await (distanceM === undefined ? run.completeRun() : run.advanceTo(distanceM));
  return run;
}

/** Uploads a finished free run. The defaults give 5.00 km in 25:00. */
export async function createFreeRun(user: TestUser, options: FreeRunOptions = {}): Promise<TestRun> {
  const { distanceM = 5000, paceSPerKm = DEFAULT_PACE_S_PER_KM } = options;
  const durationS = (paceSPerKm * distanceM) / 1000;
  const startedAt = options.startedAt ?? subSeconds(new Date(), durationS);
  // Displayed distance is truncated, so the track is half a meter longer than distanceM.
  const track = buildLoopTrack(distanceM, (distanceM + 0.5) / durationS);

  const run = await startRun(user, track, { startedAt });
  await run.completeRun();
  return run;
}

function buildVirtualTrack(courseDistanceM: number, finishTimeS: number): TrackSample[] {
  // Race time is truncated to whole seconds, so the track reaches courseDistanceM in the middle of that second.
  return buildLoopTrack(courseDistanceM + 1, courseDistanceM / (finishTimeS + 0.5));
}

async function startRun({ client }: TestUser, track: TrackSample[], options: StartOptions): Promise<TestRun> {
  const { startedAt, raceId, isMocked } = options;
  const id = randomUUID();
  const path = { run_id: id };
  const points = track.map(({ timeS, lat, lon }) => {
    return { t: startedAt.getTime() + timeS * 1000, lat, lon, accuracyM: 5, mocked: isMocked };
  });
  let pointCount = 0;

  async function advanceTo(distanceM: number) {
    const endIndex = track.filter((sample) => sample.distanceM <= distanceM).length;
    while (pointCount < endIndex) {
      const batch = points.slice(pointCount, Math.min(endIndex, pointCount + MAX_BATCH_POINT_COUNT));
      await uploadPoints({ client, path, body: { firstPointIndex: pointCount, points: batch, pauseIntervals: [] } });
      pointCount += batch.length;
    }
  }

  async function endRun() {
    const endedAt = new Date(points[pointCount - 1]?.t ?? startedAt).toISOString();
    await finishRun({ client, path, body: { endedAt, pointCount, pauseIntervals: [] } });
  }

  async function completeRun() {
    await advanceTo(Infinity);
    await endRun();
  }

  const kind = raceId ? 'race' : 'free';
  const utcOffsetMinutes = -startedAt.getTimezoneOffset();
  await createRun({ client, body: { id, kind, raceId, startedAt: startedAt.toISOString(), utcOffsetMinutes } });
  return { id, advanceTo, endRun, completeRun };
}
