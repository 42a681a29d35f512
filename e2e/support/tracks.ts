import type { RaceCourse } from '../../src/api/generated';
import { calculateDistanceM, convertToRadians, type Coordinate } from '../../src/domain/geo';

const POINT_INTERVAL_S = 3;
const METERS_PER_DEGREE = 111_194.9266;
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
    position = {
      lat: position.lat + (stepM * Math.cos(heading)) / METERS_PER_DEGREE,
      lon: position.lon + (stepM * Math.sin(heading)) / METERS_PER_DEGREE / Math.cos(convertToRadians(position.lat)),
    };
    return sample;
  });
}

/** Returns a track along every lap of `course` that enters the finish radius at exactly `finishTimeS`. */
export function buildCourseTrack(course: RaceCourse, finishRadiusM: number, finishTimeS: number): TrackSample[] {
  const legs = listLegs(Array.from({ length: course.lapCount }, () => course.outline).flat());
  const lengthM = legs.reduce((sum, leg) => sum + leg.lengthM, 0);
  const finish = findPosition(legs, lengthM);
  let outsideDistanceM = lengthM;
  while (outsideDistanceM > 0 && calculateDistanceM(findPosition(legs, outsideDistanceM), finish) <= finishRadiusM) {
    outsideDistanceM -= RADIUS_SEARCH_STEP_M;
  }
  const speedMps = (outsideDistanceM + 2 * RADIUS_SEARCH_STEP_M) / finishTimeS;

  const pointCount = Math.ceil(lengthM / speedMps / POINT_INTERVAL_S) + 1;
  const timesS = new Set([finishTimeS, ...Array.from({ length: pointCount }, (_, index) => index * POINT_INTERVAL_S)]);
  return [...timesS]
    .sort((first, second) => first - second)
    .map((timeS) => ({ ...findPosition(legs, timeS * speedMps), timeS, distanceM: timeS * speedMps }));
}

interface Leg {
  from: Coordinate;
  to: Coordinate;
  lengthM: number;
}

function listLegs(path: Coordinate[]): Leg[] {
  return path.slice(1).map((to, index) => {
    const from = path[index] ?? to;
    return { from, to, lengthM: calculateDistanceM(from, to) };
  });
}

function findPosition(legs: Leg[], distanceM: number): Coordinate {
  let remainingM = distanceM;
  for (const { from, to, lengthM } of legs) {
    if (remainingM < lengthM) {
      const fraction = remainingM / lengthM;
      return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
    }
    remainingM -= lengthM;
  }
  const lastLeg = legs.at(-1);
  if (!lastLeg) throw new Error('course.outline has fewer than 2 points');
  return lastLeg.to;
}
