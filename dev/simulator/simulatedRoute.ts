import { convertToRadians, type Coordinate } from '../../src/domain/geo';
import { measurePolyline } from '../../src/domain/polyline';
import type { RunTarget } from '../../src/domain/runTarget';

const METERS_PER_DEGREE = 111_194.9266;
const SAMPLE_CENTER = { lat: 52.358, lon: 4.868 };
const SAMPLE_RADIUS_M = 620;
const SAMPLE_POINT_COUNT = 240;
const NOISE_M = 1.5;

export interface SimulatedRoute {
  /** The distance to the finish line of a live race. Any other route is an endless loop. */
  lengthM: number;
  /** Includes GPS noise, which depends only on `distanceM`, so that a standing runner gains no distance. */
  findPosition(distanceM: number): Coordinate;
}

export function moveCoordinate({ lat, lon }: Coordinate, northM: number, eastM: number): Coordinate {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lon: lon + eastM / METERS_PER_DEGREE / Math.cos(convertToRadians(lat)),
  };
}

function buildSampleLoop(): Coordinate[] {
  return Array.from({ length: SAMPLE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_POINT_COUNT;
    const radiusM = SAMPLE_RADIUS_M * (1 + 0.22 * Math.sin(3 * angle) + 0.1 * Math.cos(5 * angle));
    return moveCoordinate(SAMPLE_CENTER, 0.8 * radiusM * Math.sin(angle), 1.3 * radiusM * Math.cos(angle));
  });
}

/** Returns the course of a live race with all its laps, and the sample loop for any other target. */
export function buildSimulatedRoute(target: RunTarget): SimulatedRoute {
  const race = target.kind === 'race' && target.race.mode === 'live' ? target.race : null;
  const points = race?.outline ?? buildSampleLoop();
  // A lap leads back to the start, for the next one.
  const lap = measurePolyline([...points, ...points.slice(0, 1)]);
  const lapCount = Math.max(1, Math.round((race?.checkpoints.at(-1)?.distanceFromStartM ?? Infinity) / lap.lengthM));

  return {
    lengthM: (lapCount - 1) * lap.lengthM + measurePolyline(points).lengthM,
    findPosition: (distanceM) =>
      moveCoordinate(
        lap.findPosition(distanceM % lap.lengthM),
        NOISE_M * Math.sin(distanceM / 11),
        NOISE_M * Math.sin(distanceM / 17),
      ),
  };
}
