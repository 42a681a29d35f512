import { moveCoordinate } from '../../dev/simulator/simulatedRoute';
import type { RaceCourse } from '../../src/api/generated';
import { calculateDistanceM, type Coordinate } from '../../src/domain/geo';
import { measurePolyline } from '../../src/domain/polyline';

const POINT_INTERVAL_S = 3;
const LOOP_ORIGIN = { lat: 45.5152, lon: -122.6784 };
const RADIUS_SEARCH_STEP_M = 0.1;

export interface TrackSample extends Coordinate {
  timeS: number;
  distanceM: number;
}

/** Returns a winding loop of `distanceM`, rounded up to a whole interval, at a constant speed. */
export function buildLoopTrack(distanceM: number, speedMps: number): TrackSample[] {
  const stepM = speedMps * POINT_INTERVAL_S;
  const stepCount = Math.ceil(distanceM / stepM);
  let position = LOOP_ORIGIN;
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const sample = { ...position, timeS: index * POINT_INTERVAL_S, distanceM: index * stepM };
    const angle = (2 * Math.PI * index) / stepCount;
    const heading = angle + 0.9 * Math.sin(3 * angle + distanceM) + 0.5 * Math.sin(7 * angle);
    position = moveCoordinate(position, stepM * Math.cos(heading), stepM * Math.sin(heading));
    return sample;
  });
}

/** Returns a track along every lap of `course` that enters the finish radius at exactly `finishTimeS`. */
export function buildCourseTrack(course: RaceCourse, finishRadiusM: number, finishTimeS: number): TrackSample[] {
  const { lengthM, findPosition } = measurePolyline(
    Array.from({ length: course.lapCount }, () => course.outline).flat(),
  );
  const finish = findPosition(lengthM);
  let outsideDistanceM = lengthM;
  while (outsideDistanceM > 0 && calculateDistanceM(findPosition(outsideDistanceM), finish) <= finishRadiusM) {
    outsideDistanceM -= RADIUS_SEARCH_STEP_M;
  }
  const speedMps = (outsideDistanceM + 2 * RADIUS_SEARCH_STEP_M) / finishTimeS;

  const pointCount = Math.ceil(lengthM / speedMps / POINT_INTERVAL_S) + 1;
  const timesS = new Set([finishTimeS, ...Array.from({ length: pointCount }, (_, index) => index * POINT_INTERVAL_S)]);
  return [...timesS]
    .sort((first, second) => first - second)
    .map((timeS) => ({ ...findPosition(timeS * speedMps), timeS, distanceM: timeS * speedMps }));
}
