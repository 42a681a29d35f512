import { PHONE_WINDOW_TOLERANCE_MS } from './raceChoices';
import { isInStartWindow } from './raceWindow';
import type { RunTarget } from './runTarget';

export const START_ANYWAY_DELAY_S = 60;

/** `ready` enables Start, and `weak` offers Start anyway. */
export type AcquisitionState = 'searching' | 'weak' | 'ready' | 'beforeWindow' | 'afterWindow';

interface AcquisitionProgress {
  target: RunTarget;
  startedAtMs: number;
  clockOffsetMs: number | null;
  isReady: boolean;
}

/** Returns the seconds until Start anyway is offered. */
export function calculateCountdownS({ startedAtMs }: AcquisitionProgress, nowMs: number): number {
  return Math.max(0, START_ANYWAY_DELAY_S - Math.floor((nowMs - startedAtMs) / 1000));
}

/** The window comes first, so that nobody runs a race that the server will refuse. */
export function getAcquisitionState(progress: AcquisitionProgress, nowMs: number): AcquisitionState {
  const { target, clockOffsetMs, isReady } = progress;
  // The server checks the run's start, which is on the clock of the fixes.
  const runStartMs = nowMs + (clockOffsetMs ?? 0);
  if (target.kind === 'race' && !isInStartWindow(target.race, runStartMs, PHONE_WINDOW_TOLERANCE_MS)) {
    return runStartMs < Date.parse(target.race.windowStart) ? 'beforeWindow' : 'afterWindow';
  }
  if (isReady) return 'ready';
  return calculateCountdownS(progress, nowMs) > 0 ? 'searching' : 'weak';
}
