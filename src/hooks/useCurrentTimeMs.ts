import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns the clock adapter's time, refreshed every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number): number {
  const { clock } = useServices().adapters;
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    const timer = setInterval(() => setTimeMs(clock.getTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return timeMs;
}
