import type { ClockAdapter } from './types';

export function createClockAdapter(): ClockAdapter {
  return {
    getTimeMs: () => Date.now(),
    scheduleCallback(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
