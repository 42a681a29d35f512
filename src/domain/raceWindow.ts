import type { RaceSummary } from '../api/generated';

export type StartWindow = Pick<RaceSummary, 'windowStart' | 'windowEnd'>;

export type RacePhase = 'draft' | 'beforeWindow' | 'inWindow' | 'afterWindow' | 'closed';

/** Tells whether the window, widened by `toleranceMs` at each end, holds `instantMs`. Both ends are inclusive. */
export function isInStartWindow(race: StartWindow, instantMs: number, toleranceMs = 0): boolean {
  return (
    instantMs >= Date.parse(race.windowStart) - toleranceMs && instantMs <= Date.parse(race.windowEnd) + toleranceMs
  );
}

/** Derives the phase from the clock, because a race that was stored as `open` can have started since. */
export function getRacePhase(race: StartWindow & Pick<RaceSummary, 'status'>, nowMs: number): RacePhase {
  if (race.status === 'draft' || race.status === 'closed') return race.status;
  if (isInStartWindow(race, nowMs)) return 'inWindow';
  return nowMs < Date.parse(race.windowStart) ? 'beforeWindow' : 'afterWindow';
}
