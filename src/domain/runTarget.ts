import type { RaceCheckpoint, RaceDetail } from '../api/generated';
import { calculateDistanceM, type Coordinate } from './geo';

/** What a run needs to know about its race while offline. */
export interface RaceFacts extends Pick<
  RaceDetail,
  'id' | 'name' | 'mode' | 'windowStart' | 'windowEnd' | 'checkpoints'
> {
  bib: number;
  /** One lap. Empty for a race without a course. */
  outline: Coordinate[];
}

/** What the runner chose on Run setup. */
export type RunTarget =
  { kind: 'free' } | { kind: 'challenge'; challenge: { id: string; name: string } } | { kind: 'race'; race: RaceFacts };

export function buildRaceTarget(race: RaceDetail, bib: number): RunTarget {
  const { id, name, mode, windowStart, windowEnd, checkpoints } = race;
  const outline = race.course?.outline ?? [];
  return { kind: 'race', race: { id, name, mode, windowStart, windowEnd, checkpoints, bib, outline } };
}

/** Returns null for a checkpoint without a position, as in a virtual race. */
export function calculateCheckpointDistanceM({ lat, lon }: RaceCheckpoint, position: Coordinate): number | null {
  return lat === null || lon === null ? null : calculateDistanceM(position, { lat, lon });
}

/** Returns null unless `target` is a live race. */
export function calculateStartLineDistanceM(target: RunTarget, position: Coordinate): number | null {
  const startLine = target.kind === 'race' && target.race.mode === 'live' ? target.race.checkpoints[0] : undefined;
  return startLine ? calculateCheckpointDistanceM(startLine, position) : null;
}
