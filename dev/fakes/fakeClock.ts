import type { ClockAdapter } from '../../src/adapters/clock/types';

export interface FakeClockAdapter extends ClockAdapter {
  /** Runs the callbacks that become due. As with a real timer, setting the clock back does not delay one. */
  setTimeMs(timeMs: number): void;
}

/** Returns a clock that moves only when it is set. */
export function createFakeClockAdapter(initialTimeMs: number): FakeClockAdapter {
  const timers = new Set<{ callback: () => void; remainingMs: number }>();
  let currentTimeMs = initialTimeMs;
  return {
    getTimeMs: () => currentTimeMs,
    scheduleCallback(callback, delayMs) {
      const timer = { callback, remainingMs: delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    setTimeMs(timeMs) {
      const elapsedMs = Math.max(0, timeMs - currentTimeMs);
      currentTimeMs = timeMs;
      for (const timer of [...timers]) {
        timer.remainingMs -= elapsedMs;
        if (timer.remainingMs <= 0 && timers.delete(timer)) timer.callback();
      }
    },
  };
}
