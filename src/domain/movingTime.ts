/** Offsets from the run's start. `endMs` is null while the pause is open. */
export interface Pause {
  startMs: number;
  endMs: number | null;
}

/** Returns whether `timeMs` is strictly inside a pause. */
export function isPausedAt(pauses: readonly Pause[], timeMs: number): boolean {
  return pauses.some((pause) => pause.startMs < timeMs && timeMs < (pause.endMs ?? Infinity));
}

/** Returns whether a pause begins at or after `startMs` and before `endMs`. */
export function hasPauseBetween(pauses: readonly Pause[], startMs: number, endMs: number): boolean {
  return pauses.some((pause) => startMs <= pause.startMs && pause.startMs < endMs);
}

/** Returns the unpaused time from the run's start to the offset `timeMs`. Pauses may overlap and come in any order. */
export function calculateMovingTimeMs(pauses: readonly Pause[], timeMs: number): number {
  let movingTimeMs = 0;
  let resumedAtMs = 0;
  for (const pause of [...pauses].sort((first, second) => first.startMs - second.startMs)) {
    movingTimeMs += Math.max(0, Math.min(pause.startMs, timeMs) - resumedAtMs);
    resumedAtMs = Math.max(resumedAtMs, pause.startMs, pause.endMs ?? Infinity);
  }
  return movingTimeMs + Math.max(0, timeMs - resumedAtMs);
}
