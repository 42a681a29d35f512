import type { RunTarget } from '../../src/domain/runTarget';

// The server refuses a race run that starts more than 10 minutes after its own time.
const MAX_RACE_LEAD_MS = 9 * 60_000;
// Slower than the simulated runner, to leave room for pauses.
const RESERVED_MS_PER_M = 360;

/** The time that simulated runs have taken up. Fast-forward puts its end in the future. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/**
 * Returns when the next simulated run starts on the clock of its fixes. Overlapping runs count once in totals, so it
 * starts after the earlier runs. A race that cannot start that late goes before them, as far as its window allows.
 */
export function chooseStartTimeMs(target: RunTarget, usedSpan: TimeSpan | null, nowMs: number): number {
  if (!usedSpan || usedSpan.endMs <= nowMs) return nowMs;
  if (target.kind !== 'race') return usedSpan.endMs;

  const { windowStart, windowEnd, checkpoints } = target.race;
  if (usedSpan.endMs <= Math.min(nowMs + MAX_RACE_LEAD_MS, Date.parse(windowEnd))) return usedSpan.endMs;
  const durationMs = Math.round((checkpoints.at(-1)?.distanceFromStartM ?? 0) * RESERVED_MS_PER_M);
  return Math.max(Date.parse(windowStart), usedSpan.startMs - durationMs);
}

/** Adds `run` to `usedSpan`. A span that real time has passed no longer matters, and is dropped. */
export function extendTimeSpan(usedSpan: TimeSpan | null, run: TimeSpan, nowMs: number): TimeSpan {
  if (!usedSpan || usedSpan.endMs <= nowMs) return run;
  return { startMs: Math.min(usedSpan.startMs, run.startMs), endMs: Math.max(usedSpan.endMs, run.endMs) };
}
