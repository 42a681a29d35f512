/** What the race editor shows before the server has answered. The server enforces each of these rules. */

import type { RaceCheckpoint, RaceDetail, Units } from '../api/generated';
import { formatDistanceValue } from './format';
import type { Coordinate } from './geo';
import { SMALL_UNITS } from './nearDistance';
import { parseDecimal } from './parseInput';
import { measurePolyline } from './polyline';
import { METERS_PER_UNIT } from './units';

export const FREE_ATHLETE_LIMIT = 50;
export const MAX_GPX_SIZE_MB = 20;
export const MAX_GPX_SIZE_BYTES = MAX_GPX_SIZE_MB * 1024 * 1024;

export type CourseLockReason = 'closed' | 'started';

/** Returns why the course, checkpoints and mode are fixed, or null while they can change. */
export function getCourseLockReason(race: RaceDetail): CourseLockReason | null {
  if (race.status === 'closed') return 'closed';
  return race.hasStartedAthlete ? 'started' : null;
}

export function isMovableCheckpoint(race: RaceDetail, { order }: RaceCheckpoint): boolean {
  return order > 0 && order < race.checkpoints.length - 1;
}

export function isPaymentRequired(race: RaceDetail, athleteLimit: number): boolean {
  return athleteLimit > FREE_ATHLETE_LIMIT && !race.paid && race.status !== 'closed';
}

/**
 * Parses a distance typed in `units`. The displayed value of one of `exactDistancesM` means that
 * distance, so saving an unedited "0.62" mi keeps 1,000 m.
 */
export function parseDistanceM(text: string, units: Units, exactDistancesM: number[]): number | null {
  const value = parseDecimal(text);
  if (value === null) return null;
  const exactDistanceM = exactDistancesM.find((distanceM) => Number(formatDistanceValue(distanceM, units)) === value);
  return exactDistanceM ?? Number((value * METERS_PER_UNIT[units]).toFixed(3));
}

/** Parses a radius typed in meters or feet, to the nearest meter. */
export function parseRadiusM(text: string, units: Units): number | null {
  const value = parseDecimal(text);
  return value === null ? null : Math.round(value * SMALL_UNITS[units].metersPerUnit);
}

/** Returns the point of `outline` after `lapProgress` laps, such as 2.5. */
export function locateOnOutline(outline: Coordinate[], lapProgress: number): Coordinate {
  const lap = measurePolyline(outline);
  return lap.findPosition((lapProgress % 1) * lap.lengthM);
}

/** Returns the middle of the longest leg, as the initial distance of a new checkpoint. */
export function suggestCheckpointDistanceM(checkpoints: { distanceFromStartM: number }[]): number {
  const legs = checkpoints.map(({ distanceFromStartM: endM }, index) => {
    const startM = checkpoints[index - 1]?.distanceFromStartM ?? 0;
    return { middleM: (startM + endM) / 2, lengthM: Math.round(endM - startM) };
  });
  return legs.reduce((longest, leg) => (leg.lengthM > longest.lengthM ? leg : longest)).middleM;
}
