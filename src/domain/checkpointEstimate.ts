/** Estimates for display and for timing uploads. Only the server decides a passage. */

import type { RaceCheckpoint, RaceProgress } from '../api/generated';
import type { Coordinate } from './geo';
import { calculateCheckpointDistanceM, type RaceFacts } from './runTarget';
import type { TrackState } from './trackFilter';

/** The server's latest answer for a race run. */
export interface RaceStanding extends RaceProgress {
  /** The run's distance at the last point that the answer covers. */
  runDistanceM: number;
  /** Positions gained at the latest change of position; negative when positions were lost. */
  positionGain: number;
}

export interface NextCheckpoint {
  order: number;
  remainingM: number;
  /** The covered share of the leg to this checkpoint, from 0 to 1. */
  legFraction: number;
}

/** Adds the distance covered since `standing` to its progress. Returns null after the finish passage. */
export function estimateNextCheckpoint(
  checkpoints: RaceCheckpoint[],
  standing: RaceStanding | null,
  runDistanceM: number,
): NextCheckpoint | null {
  if (standing?.nextCheckpointOrder === null) return null;
  const progressM = standing ? standing.progressM + runDistanceM - standing.runDistanceM : runDistanceM;
  const candidates = checkpoints.slice(Math.max(1, standing?.nextCheckpointOrder ?? 1));
  const next =
    candidates.find((checkpoint) => progressM < checkpoint.distanceFromStartM + checkpoint.radiusM) ??
    candidates.at(-1);
  if (!next) return null;

  const legDistanceM = next.distanceFromStartM - (checkpoints[next.order - 1]?.distanceFromStartM ?? 0);
  const remainingM = Math.max(0, next.distanceFromStartM - progressM);
  return { order: next.order, remainingM, legFraction: Math.max(0, 1 - remainingM / legDistanceM) };
}

function isWithinRadius(checkpoint: RaceCheckpoint, position: Coordinate | null): boolean {
  return position !== null && (calculateCheckpointDistanceM(checkpoint, position) ?? Infinity) <= checkpoint.radiusM;
}

/** Tells whether a step enters any checkpoint's radius or, in a virtual race, reaches a checkpoint's distance. */
export function hasReachedCheckpoint(race: RaceFacts, before: TrackState, after: TrackState): boolean {
  return race.checkpoints.some((checkpoint) =>
    race.mode === 'virtual'
      ? before.distanceM < checkpoint.distanceFromStartM && checkpoint.distanceFromStartM <= after.distanceM
      : isWithinRadius(checkpoint, after.lastPoint) && !isWithinRadius(checkpoint, before.lastPoint),
  );
}
