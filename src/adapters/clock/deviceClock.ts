import type { ClockAdapter } from './types';

export function createClockAdapter(): ClockAdapter {
  return { getTimeMs: () => Date.now() };
}
