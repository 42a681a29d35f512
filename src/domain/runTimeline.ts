import { calculateMovingTimeMs, type Pause } from './movingTime';
import { MAX_GAP_MS } from './trackFilter';

/** The times of a run in progress. Pauses and points are offsets from `startedAtMs`. */
export interface RunTimeline {
  /** Unix time on the clock of the fixes. */
  startedAtMs: number;
  /** The clock of the fixes minus the device clock. Null until it has been measured. */
  clockOffsetMs: number | null;
  pauses: Pause[];
  /** 0 before the first point. */
  lastPointTimeMs: number;
}

export function hasOpenPause(pauses: Pause[]): boolean {
  return pauses.at(-1)?.endMs === null;
}

/** Converts a device time to an offset from the start. The result never precedes a recorded point or pause. */
export function calculateElapsedMs(timeline: RunTimeline, deviceTimeMs: number): number {
  const lastPause = timeline.pauses.at(-1);
  const elapsedMs = deviceTimeMs + (timeline.clockOffsetMs ?? 0) - timeline.startedAtMs;
  return Math.max(elapsedMs, timeline.lastPointTimeMs, lastPause?.endMs ?? lastPause?.startMs ?? 0);
}

/** Returns the moving time in whole seconds. */
export function calculateMovingTimeS(timeline: RunTimeline, deviceTimeMs: number): number {
  return Math.floor(calculateMovingTimeMs(timeline.pauses, calculateElapsedMs(timeline, deviceTimeMs)) / 1000);
}

export function calculateTimeSinceLastPointMs(timeline: RunTimeline, deviceTimeMs: number): number {
  return calculateElapsedMs(timeline, deviceTimeMs) - timeline.lastPointTimeMs;
}

/** Tells whether no accurate fix has arrived for more than MAX_GAP_MS. */
export function isGpsLost(timeline: RunTimeline, deviceTimeMs: number): boolean {
  return calculateTimeSinceLastPointMs(timeline, deviceTimeMs) > MAX_GAP_MS;
}

/** Returns `pauses` with none left open and none reaching past `timeMs`. */
export function closePauses(pauses: Pause[], timeMs: number): Pause[] {
  return pauses
    .filter((pause) => pause.startMs <= timeMs)
    .map((pause) => ({ startMs: pause.startMs, endMs: Math.min(pause.endMs ?? timeMs, timeMs) }));
}
