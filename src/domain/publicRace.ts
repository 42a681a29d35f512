/** What the public page derives from a race and its ranking summary. The summary is pushed, so its status is the newer one. */
import type { PublicRace, RankingSummary } from '../api/generated';
import { getRacePhase, type StartWindow } from './raceWindow';

// Above this count, checkpoints without athletes are omitted.
const MAX_LISTED_CHECKPOINT_COUNT = 8;

export interface CheckpointCount {
  order: number;
  athleteCount: number;
}

export function isRegistrationPossible(
  race: StartWindow & Pick<PublicRace, 'athleteLimit'>,
  summary: RankingSummary,
  nowMs: number,
): boolean {
  const phase = getRacePhase({ ...race, status: summary.status }, nowMs);
  return (phase === 'beforeWindow' || phase === 'inWindow') && summary.athleteCount < race.athleteLimit;
}

/** Lists the number of athletes by last checkpoint passed, from the finish back to the start. */
export function listCheckpointCounts(lastCheckpointCounts: number[]): CheckpointCount[] {
  const counts = lastCheckpointCounts.map((athleteCount, order) => ({ order, athleteCount })).reverse();
  return counts.length > MAX_LISTED_CHECKPOINT_COUNT ? counts.filter(({ athleteCount }) => athleteCount > 0) : counts;
}
