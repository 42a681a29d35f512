import type { ClockAdapter } from '../../src/adapters/clock/types';

export interface FakeClockAdapter extends ClockAdapter {
  setTimeMs(timeMs: number): void;
}

/** Returns a clock that moves only when it is set. */
export function createFakeClockAdapter(initialTimeMs: number): FakeClockAdapter {
  let currentTimeMs = initialTimeMs;
  return {
    getTimeMs: () => currentTimeMs,
    setTimeMs(timeMs) {
      currentTimeMs = timeMs;
    },
  };
}
